const iosPreset = require('jest-expo/ios/jest-preset');

const [untransformedModules, ...otherIgnorePatterns] = iosPreset.transformIgnorePatterns;

const createPhoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/app/**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  // victory-native and d3 import ES modules, which Jest has to compile.
  transformIgnorePatterns: [
    untransformedModules.replace('(?!(', '(?!(victory-|d3-|internmap|'),
    ...otherIgnorePatterns,
  ],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'unit',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
      transformIgnorePatterns: ['/node_modules/(?!(d3-|internmap))'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
