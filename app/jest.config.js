const preset = require('jest-expo/android/jest-preset');

const [uncompiledPackages, ...neverCompiled] = preset.transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo/android',
  testMatch: ['<rootDir>/__tests__/**/*.test.js'],
  transform: { '\\.ttf$': '<rootDir>/__tests__/support/fileAsPath.js' },
  transformIgnorePatterns: [
    uncompiledPackages.replace(
      '(?!(',
      '(?!(@shopify|@noble|uuid|fontkit|restructure|unicode-|dfa|brotli|fflate|',
    ),
    ...neverCompiled,
  ],
  // Node has no XMLHttpRequest, so requests to the real server go through axios's Node build.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
  // The first test compiles the whole app.
  testTimeout: 300_000,
};
