const preset = require('jest-expo/android/jest-preset');

const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@shopify',
  '@noble',
  'uuid',
];

module.exports = {
  preset: 'jest-expo/android',
  testMatch: ['<rootDir>/__tests__/**/*.test.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')}))`,
    ...preset.transformIgnorePatterns.slice(1),
  ],
  testTimeout: 180_000,
};
