export { ensureWebBuild as default } from '../lib/webBuild.js';
