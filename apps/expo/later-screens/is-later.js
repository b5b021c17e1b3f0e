const path = require("node:path");

const ROUTES = path.join(__dirname, "../app");
const SCREEN = /^@dish\/app\/features\/(?!map\/|navigation\/|sign-in\/)[\w-]+\/[\w-]*screen$/;
/** They bring FlashList and react-hook-form, which the map does not need. */
const HEAVY_PARTS = ["@dish/ui/src/elements/list", "./onboarding"];

/** Whether the code at `importer` gets a stand-in for `name`, which `all.js` holds. */
function isLater(importer, name) {
  if (importer.startsWith(ROUTES)) return SCREEN.test(name);
  return HEAVY_PARTS.includes(name) && !importer.startsWith(__dirname);
}

module.exports = { isLater };
