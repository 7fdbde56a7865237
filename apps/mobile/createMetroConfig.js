const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** The Metro configuration of both Expo projects: this one and `dev/`. */
module.exports = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  // Escaping Arabic as \uXXXX would triple the size of the text in the web bundle.
  config.transformer.minifierConfig.output.ascii_only = false;
  return withNativeWind(config, {
    input: require.resolve('./src/theme/global.css'),
    // NativeWind defaults to 14 on phones, which would make every spacing class smaller there.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
