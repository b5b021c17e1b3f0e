module.exports = (api) => {
  api.cache(true);
  return {
    presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
    // The English stays in the code, in place of a catalog.
    plugins: [["@lingui/babel-plugin-lingui-macro", { stripMessageField: false }]],
  };
};
