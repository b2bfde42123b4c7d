const { getDefaultConfig } = require('expo/metro-config');

/** The Metro configuration of the app and of its dev entries. It resolves every module as is. */
module.exports = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  // The dev entries import from outside their own directory.
  config.watchFolders = [__dirname];
  config.resolver.sourceExts.push('po');
  config.transformer.babelTransformerPath = require.resolve('./metroTransformer');
  // Inline requires evaluate a module when it is first used, not at start-up.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
