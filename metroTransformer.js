const path = require('node:path');
const linguiTransformer = require('@lingui/metro-transformer/expo');

// Metro's `filename` is relative to the project root, but Lingui resolves it against the working
// directory. The two differ for the dev entries.
exports.transform = (parameters) => {
  const { filename, options } = parameters;
  return linguiTransformer.transform({
    ...parameters,
    filename: filename.endsWith('.po') ? path.resolve(options.projectRoot, filename) : filename,
  });
};
