const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const lingui = require('eslint-plugin-lingui');

const forbidImports = (target, from) => ({ target, from });

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'test-results/', 'playwright-report/'] },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      // axios, bignumber.js and papaparse document their default export.
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // Imports point inwards, and shipped code never reaches dev/, test/ or bench/.
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            { ...forbidImports('./src/domain', './src'), except: ['./domain'] },
            forbidImports('./src/application', [
              './src/infrastructure',
              './src/di',
              './src/presentation',
            ]),
            forbidImports('./src/infrastructure', ['./src/di', './src/presentation']),
            forbidImports('./src/presentation', ['./src/infrastructure', './src/di']),
            forbidImports('./src/di', './src/presentation'),
            forbidImports(
              ['./src/application', './src/infrastructure', './src/di', './src/presentation'],
              './src/entry',
            ),
            forbidImports('./src', './server'),
            { ...forbidImports('./server', './src'), except: ['./domain'] },
            forbidImports(
              ['./src', './server', './App.tsx', './index.ts'],
              ['./dev', './test', './bench'],
            ),
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'server/src/**/*.ts'],
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/presentation/**/*.{ts,tsx}'],
    ignores: [
      'src/presentation/components/theme/**',
      'src/presentation/i18n/languages.ts',
      'src/presentation/presenters/Common/areaSearch.ts',
    ],
    plugins: { lingui },
    rules: {
      'lingui/no-expression-in-message': 'error',
      'lingui/t-call-in-function': 'error',
      'lingui/no-unlocalized-strings': [
        'error',
        {
          ignore: [
            // Codes, keys, file extensions and icon names: one token that starts in lower case.
            '^[a-z/:.-][\\w/:.-]*$',
            // Range and half-year codes, URLs with their parameters, and SVG path commands.
            '^(\\d+[hdmy]|S[12])$',
            '^(https://|&\\w+=)',
            '^M[HLVQZ\\d, ]+$',
            // Option values of Intl.
            '^(2-digit|UTC)$',
            // Unit symbols, which every language shares.
            '^[^a-zA-Z]*(([kMGT]Wh?|[KM]B|CSV|EUR|L|g)(/(d|L|[kM]Wh))?[^a-zA-Z]*)*$',
          ],
          ignoreNames: [
            'name',
            'path',
            'pattern',
            'testID',
            'neighbour',
            'transform',
            'clipPath',
            'columns',
            'initialRouteName',
            {
              regex: { pattern: '^CSV_|^APP_NAME$|_CODES?$' },
            },
          ],
          ignoreFunctions: ['Set', 'Error', 'openScreen', 'navigation.*', 'StyleSheet.create'],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXText[value=/[a-z]{2}/], JSXAttribute[name.name=/^(aria-label|label|title|text|detail|caption|message|placeholder|unit)$/] > Literal[value=/^[a-z]{2,}$/]',
          message: 'Displayed text must be a message. Use the t macro.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'node:*', 'axios'] }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Pass the time in as a parameter.' },
      ],
    },
  },
]);
