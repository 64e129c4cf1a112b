// Both presets add this plugin without options. This instance runs before theirs.
const WORKLETS_PLUGIN = [
  'react-native-worklets/plugin',
  { extraPlugins: [require.resolve('./scripts/babel/shortenLocalNames')] },
];

// The assumptions and the plugin reduce the size of the Hermes bundle. See docs/performance.md.
module.exports = (api) => {
  const isTest = api.env('test');
  return {
    assumptions: {
      // A re-export is an assignment, not a getter, so it must not be part of an import cycle.
      constantReexports: true,
      enumerableModuleMeta: true,
    },
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    // The plugin mutates its options, which are part of Jest's cache key, so no file would be reused.
    plugins: isTest ? [] : [WORKLETS_PLUGIN],
  };
};
