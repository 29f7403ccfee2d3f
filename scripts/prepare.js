// npm runs this after an install, before packing, and when installing from a git URL.
import { applyPatches, ensurePackages } from './lib/dependencies.js';
import { exitWith } from './lib/steps.js';
import { ensureWebBuild } from './lib/webBuild.js';

await ensurePackages().then(applyPatches).then(ensureWebBuild).catch(exitWith);
