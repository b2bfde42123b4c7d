const { getDefaultConfig } = require('expo/metro-config');

/** victory's packages ask for two builds of victory-core and of d3. Each start would evaluate both. */
function resolveVictoryOnce(context, moduleName, platform) {
  return moduleName.startsWith('victory-')
    ? context.resolveRequest(
        { ...context, isESMImport: true },
        moduleName.replace(/\/es$/, ''),
        platform,
      )
    : context.resolveRequest(context, moduleName, platform);
}

/** The Metro configuration of the app and of its dev entries. It swaps in no stand-in. */
module.exports = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  // The dev entries import from outside their own directory.
  config.watchFolders = [__dirname];
  config.resolver.sourceExts.push('po');
  config.resolver.resolveRequest = resolveVictoryOnce;
  config.transformer.babelTransformerPath = require.resolve('./metroTransformer');
  // Inline requires evaluate a module when it is first used, not at start-up.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
