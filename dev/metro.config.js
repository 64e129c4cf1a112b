const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const rootDirectory = path.join(__dirname, '..');
const config = getDefaultConfig(__dirname);

// Expo watches the workspaces only, and the app's source is not one of them.
config.watchFolders.push(path.join(rootDirectory, 'src'));

// The same resolution and import transform as in the release build.
config.resolver.resolverMainFields = ['react-native', 'browser', 'module', 'main'];
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = withNativeWind(config, {
  input: path.join(rootDirectory, 'global.css'),
  configPath: path.join(rootDirectory, 'tailwind.config.js'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
