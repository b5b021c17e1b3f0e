// Node has all of Intl. Removing what Hermes lacks makes a test fail where a phone would crash.
const MISSING = [
  "DisplayNames",
  "DurationFormat",
  "ListFormat",
  "Locale",
  "PluralRules",
  "RelativeTimeFormat",
  "Segmenter",
  "supportedValuesOf",
];

for (const name of MISSING) Reflect.deleteProperty(Intl, name);
Reflect.deleteProperty(Intl.NumberFormat.prototype, "formatToParts");
Reflect.deleteProperty(Intl.DateTimeFormat.prototype, "formatRange");
