// Prints the app's classes as Metro compiles them for the platform in NATIVEWIND_OS.
import { readFileSync } from "node:fs";
import { createRequire } from "node:module";

const require = createRequire(import.meta.url);
const { cssToReactNativeRuntimeOptions } = require("nativewind/dist/metro/common");
const { cssToReactNativeRuntime } = require("react-native-css-interop/dist/css-to-rn");

const tailwind = require("postcss")([require("tailwindcss")("tailwind.config.js")]);
const { css } = await tailwind.process(readFileSync("global.css", "utf8"), { from: undefined });
const options = { ...cssToReactNativeRuntimeOptions, inlineRem: 16 };
process.stdout.write(JSON.stringify(cssToReactNativeRuntime(css, options)));
