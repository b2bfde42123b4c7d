const path = require('node:path');

/**
 * Metro's inline requires defer neither default imports nor re-exports, so every start would evaluate
 * all languages' place names and zod's translations. These files rely on no such import's side effect.
 * List no library with native code: gesture-handler, for one, registers its events as modules load.
 */
const LAZY_PATHS = [
  'src/domain/',
  'src/infrastructure/',
  'src/presentation/i18n/',
  'node_modules/@react-navigation/',
  'node_modules/zod/',
].map((relativePath) => path.join(__dirname, relativePath));

module.exports = {
  presets: ['babel-preset-expo'],
  plugins: ['@lingui/babel-plugin-lingui-macro'],
  overrides: [
    {
      test: (filename, { envName }) =>
        envName !== 'test' && LAZY_PATHS.some((lazyPath) => filename?.startsWith(lazyPath)),
      presets: [
        ['babel-preset-expo', { disableImportExportTransform: false, lazyImports: () => true }],
      ],
    },
  ],
};
