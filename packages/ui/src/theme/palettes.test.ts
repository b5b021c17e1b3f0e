import { describe, expect, it } from "vitest";
import { type ColorName, palettes } from "./palettes";

function luminance(hex: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5]
    .map((at) => Number.parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(ink: string, ground: string) {
  const ratio = (luminance(ink) + 0.05) / (luminance(ground) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const tones = ["teal", "rose", "indigo", "green", "grey", "gold", "destructive"] as const;
const pages = ["background", "card"] as const;
const softGrounds = tones.map((tone) => `${tone}-soft` as const);

const text: [ink: ColorName, grounds: readonly ColorName[]][] = [
  ["foreground", [...pages, "muted", "secondary", ...softGrounds]],
  ["muted-foreground", [...pages, "muted", ...softGrounds]],
  ["primary", pages],
  ["primary-foreground", ["primary", "teal"]],
  ["destructive-foreground", ["destructive"]],
  ["medal-foreground", ["medal"]],
  ...tones.map((tone): [ColorName, ColorName[]] => [tone, [...pages, "muted", `${tone}-soft`]]),
];

describe.each(Object.entries(palettes))("the %s palette", (_, palette) => {
  const below = (least: number, ink: ColorName, grounds: readonly ColorName[]) =>
    grounds.filter((ground) => contrast(palette[ink], palette[ground]) < least);

  it.each(text)("keeps %s text at WCAG AA", (ink, grounds) => {
    expect(below(4.5, ink, grounds)).toEqual([]);
  });

  it("tells waiting progress from done progress, and from its track", () => {
    expect(below(1.5, "accent", ["primary", "muted"])).toEqual([]);
  });

  it("keeps the edge of a control visible", () => {
    expect(below(3, "input", pages)).toEqual([]);
  });
});
