const iosPreset = require('jest-expo/ios/jest-preset');

const [untransformedModules, ...otherIgnorePatterns] = iosPreset.transformIgnorePatterns;

const HERMES_INTL = '<rootDir>/test/support/hermesIntl.js';
const CATALOG_TRANSFORM = { '\\.po$': '<rootDir>/test/support/catalogTransformer.js' };

const createPhoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/app/**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: [HERMES_INTL, 'react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.ts'],
  transform: { ...CATALOG_TRANSFORM, '\\.mjs$': 'babel-jest' },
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
      setupFiles: [HERMES_INTL, '<rootDir>/test/support/englishFormatter.ts'],
      transform: { ...CATALOG_TRANSFORM, '\\.(m?js|tsx?)$': 'babel-jest' },
      transformIgnorePatterns: ['/node_modules/(?!(d3-|internmap))'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
