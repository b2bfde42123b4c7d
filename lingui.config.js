const { formatter } = require('@lingui/format-po');

module.exports = {
  sourceLocale: 'en',
  locales: ['en'],
  catalogs: [
    {
      path: '<rootDir>/src/presentation/i18n/catalogs/{locale}',
      include: ['<rootDir>/src/presentation'],
    },
  ],
  format: formatter({ lineNumbers: false }),
  orderBy: 'origin',
};
