const resolveWorklets = require("react-native-worklets/jest/resolver");
const { isUnused } = require("../../unused-modules");

module.exports = (name, options) =>
  isUnused(options.basedir, name) ? `${__dirname}/empty.ts` : resolveWorklets(name, options);
