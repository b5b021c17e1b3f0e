module.exports = (api) => {
  const hasUiThread = api.caller((caller) => caller?.bundler !== "jest");
  return {
    presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
    plugins: [
      // The English stays in the code, in place of a catalog.
      ["@lingui/babel-plugin-lingui-macro", { stripMessageField: false }],
      // The presets would add each worklet's source as a string, which only a phone runs.
      ...(hasUiThread ? [] : [["react-native-worklets/plugin", { omitNativeOnlyData: true }]]),
    ],
  };
};
