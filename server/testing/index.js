export { createAccount, createRestaurant } from './restaurant.js';
export { startTestServer } from './server.js';
