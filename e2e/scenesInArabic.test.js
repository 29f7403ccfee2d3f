import { checkScenes } from './support/checkScenes.js';

await checkScenes('ar');
