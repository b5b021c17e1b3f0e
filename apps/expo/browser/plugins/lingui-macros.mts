import { transformAsync } from "@babel/core";
import type { Plugin } from "vite";

/** Babel is slow, so it reads only the files that hold words, and does nothing else to them. */
export const linguiMacros: Plugin = {
  name: "lingui-macros",
  enforce: "pre",
  transform: {
    filter: { id: /\.tsx?$/, code: /@lingui\/\w+\/macro/ },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        browserslistConfigFile: false,
        parserOpts: { plugins: ["typescript", "jsx"] },
        plugins: [["@lingui/babel-plugin-lingui-macro", { stripMessageField: false }]],
      });
      return result?.code;
    },
  },
};
