const TESTS = '**/*.test.js';

export default {
  ignoreExportsUsedInFile: true,
  workspaces: {
    '.': {
      // Found by folder or file name when the program runs, rather than imported.
      entry: [
        'server/*/{routes,jobs,commands,effects,demo,snapshot}.js',
        'server/cli/commands/*.js',
        'server/db/migrations/*.js',
        'e2e/scenes/*.js',
        'bench/suites/*.js',
        TESTS,
      ],
      ignoreDependencies: ['patch-package'],
    },
    // These export every file by subpath, so an export counts as used only when something imports it.
    '{core,sync,printing}': { entry: [TESTS], includeEntryExports: true },
    app: { entry: ['index.js', 'src/**/*.{web,native}.js', '__tests__/**/*.test.js'] },
  },
};
