const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// An import from one of these directories fails the build, so their code cannot ship.
const rootPattern = __dirname.replace(/\W/g, '\\$&');
config.resolver.blockList.push(new RegExp(`^${rootPattern}[\\\\/](dev|functions|tests)[\\\\/]`));

// Expo's import transform adds a getter per export and copies its helpers into each module.
// Babel's transform, which Jest also uses, makes the Hermes bundle 0.2 MB smaller.
// Do not enable Expo's tree shaking: it empties NativeWind's style sheet on iOS and Android.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

// Without `module`, @hookform/resolvers/zod resolves to its CommonJS build, which requires a
// second copy of react-hook-form.
config.resolver.resolverMainFields = ['react-native', 'browser', 'module', 'main'];

module.exports = withNativeWind(config, {
  input: './global.css',
  // NativeWind's default of 14 renders every rem-based size 12.5% smaller than designed.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
