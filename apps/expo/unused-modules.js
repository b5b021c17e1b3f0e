const path = require("node:path");

// Metro bundles all that a library exports. The browser's build, which tests run whole, leaves
// these out to load sooner. Phones get every library as it was published.
const UNUSED = [
  // zod's messages in other languages (the app words its own errors), and its schema compilers.
  { from: "zod", name: /\/(locales\/index|compile|(de)?serialize|from-json-schema)\.c?js$/ },
  // Android's native toolbar, and the icon font of native tabs: every bar here is the kit's.
  { from: "expo-router", name: /^(@expo\/ui\/jetpack-compose|expo-symbols)$/ },
  // It takes Reanimated only if that is there, and the browser's gestures run without it.
  { from: "react-native-gesture-handler", name: /^react-native-reanimated$/ },
];

/** Whether the code at `importer` gets an empty module for `name`. */
function isUnused(importer, name) {
  return UNUSED.some(
    (unused) => unused.name.test(name) && importer.split(path.sep).includes(unused.from),
  );
}

module.exports = { isUnused };
