import type { Config } from "tailwindcss";
import defaultTheme from "tailwindcss/defaultTheme";
import plugin from "tailwindcss/plugin";
import { type Palette, palettes } from "./palettes";

function channels(hex: string): string {
  return [1, 3, 5].map((at) => Number.parseInt(hex.slice(at, at + 2), 16)).join(" ");
}

function variables(palette: Palette): Record<string, string> {
  return Object.fromEntries(
    Object.entries(palette).map(([name, hex]) => [`--${name}`, channels(hex)]),
  );
}

const pixels = (rems: string) => Number.parseFloat(rems) * 16;

// A browser's large text would otherwise grow margins, photos and corners, which a phone's does not.
function inPixels(scale: [string, string][]): Record<string, string> {
  return Object.fromEntries(
    scale.map(([step, size]) => [step, size.endsWith("rem") ? `${pixels(size)}px` : size]),
  );
}

// As on a phone, large text adds to a title as much as to the body, instead of multiplying it.
const browserTitles = Object.fromEntries(
  Object.entries(defaultTheme.fontSize)
    .filter(([, [size]]) => pixels(size) > 16)
    .map(([step, [size, { lineHeight }]]) => [
      step,
      [
        `calc(1rem + ${pixels(size) - 16}px)`,
        lineHeight.endsWith("rem") ? `${pixels(lineHeight) / pixels(size)}em` : lineHeight,
      ] satisfies [string, string],
    ]),
);
const isForBrowser = (process.env.NATIVEWIND_OS ?? "web") === "web";

export const themePreset = {
  darkMode: "media",
  theme: {
    extend: {
      spacing: inPixels(Object.entries(defaultTheme.spacing)),
      borderRadius: inPixels(Object.entries(defaultTheme.borderRadius)),
      fontSize: isForBrowser ? browserTitles : {},
      colors: Object.fromEntries(
        Object.keys(palettes.light).map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
      ),
      boxShadow: { md: "0px 2px 8px rgba(0, 0, 0, 0.18)" },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ":root": variables(palettes.light),
        "@media (prefers-color-scheme: dark)": { ":root": variables(palettes.dark) },
      }),
    ),
  ],
} satisfies Partial<Config>;
