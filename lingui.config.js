const { formatter } = require('@lingui/format-po');
const { expo } = require('./app.json');

// The languages that the app declares to iOS and Android.
const [, { supportedLocales }] = expo.plugins.find(([name]) => name === 'expo-localization');

module.exports = {
  sourceLocale: 'en',
  locales: supportedLocales,
  catalogs: [
    {
      path: '<rootDir>/src/presentation/i18n/catalogs/{locale}',
      include: ['<rootDir>/src/presentation'],
    },
  ],
  format: formatter({ origins: false }),
};
