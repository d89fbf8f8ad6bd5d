const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  '@reduxjs',
  'react-redux',
  'immer',
  '@exodus',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/bench'],
  testMatch: ['**/*.test.ts?(x)'],
  testTimeout: 30_000,
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/dev/jest/setup.js'],
  transform: {'\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js'},
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
  // The CommonJS build of the bottom sheet loads React Native's DevMenu, which throws under Jest.
  moduleNameMapper: {'^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src'},
};
