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

// A browser's large text would otherwise grow margins and photos too, which a phone's does not.
const spacing = Object.fromEntries(
  Object.entries(defaultTheme.spacing).map(([step, size]) => [
    step,
    size.endsWith("rem") ? `${Number.parseFloat(size) * 16}px` : size,
  ]),
);

export const themePreset = {
  darkMode: "media",
  theme: {
    extend: {
      spacing,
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
