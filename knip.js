import { transform } from 'sucrase';

// These export every file by subpath, so an export counts as used only when something imports it.
const SUBPATH_PACKAGE = { includeEntryExports: true };

export default {
  ignoreExportsUsedInFile: true,
  // knip reads .js without JSX, and would silently miss a screen's lazy imports.
  compilers: {
    js: (source) =>
      transform(source, { transforms: ['jsx'], disableESTransforms: true, production: true }).code,
  },
  workspaces: {
    '.': {
      // Found by folder or file name when the program runs, rather than imported.
      entry: [
        'server/*/{routes,jobs,commands,effects,demo,snapshot}.js',
        'server/cli/commands/*.js',
        'server/db/migrations/*.js',
        'e2e/scenes/*.js',
        'bench/suites/*.js',
        'bench/support/timeRendering.js',
        'simulation/worker.js',
        'server/reports/worker.js',
      ],
      ignoreDependencies: ['patch-package'],
    },
    core: SUBPATH_PACKAGE,
    sync: SUBPATH_PACKAGE,
    printing: SUBPATH_PACKAGE,
  },
};
