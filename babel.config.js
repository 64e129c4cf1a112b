// The assumptions and the plugin reduce the size of the Hermes bundle. See docs/performance.md.
module.exports = (api) => {
  api.cache(true);
  return {
    assumptions: {
      // A re-export is an assignment, not a getter, so it must not be part of an import cycle.
      constantReexports: true,
      enumerableModuleMeta: true,
    },
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    plugins: [
      // Both presets add this plugin without options. This instance runs before theirs.
      [
        'react-native-worklets/plugin',
        { extraPlugins: [require.resolve('./scripts/babel/shortenLocalNames')] },
      ],
    ],
  };
};
