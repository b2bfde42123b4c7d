// Compiles a .po catalog for Jest, as @lingui/metro-transformer does for Metro.
const path = require('node:path');
const { createCompiledCatalog } = require('@lingui/cli/api');
const mapValues = require('lodash/mapValues');
const { format } = require('../../lingui.config');

exports.process = (source, fileName) => {
  const locale = path.basename(fileName, '.po');
  const messages = mapValues(format.parse(source, { locale }), 'translation');
  return { code: createCompiledCatalog(locale, messages, { namespace: 'cjs' }).source };
};
