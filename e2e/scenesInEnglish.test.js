import { checkScenes } from './support/checkScenes.js';

await checkScenes('en');
