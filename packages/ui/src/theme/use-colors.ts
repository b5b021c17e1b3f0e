import { useColorScheme } from "react-native";
import { type Palette, palettes } from "./palettes";

export function useIsDark(): boolean {
  return useColorScheme() === "dark";
}

/** Raw colours, for what takes no class: SVG, maps and native controls. */
export function useColors(): Palette {
  return useIsDark() ? palettes.dark : palettes.light;
}
