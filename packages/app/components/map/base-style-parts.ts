import type { LayerSpecification, SymbolLayerSpecification } from "maplibre-gl";

export const palettes = {
  light: {
    land: "#ece8ea",
    water: "#b5dbee",
    park: "#d7e9d3",
    lane: "#fdfcfc",
    road: "#ffffff",
    motorway: "#fbf3df",
    building: "#e3dee1",
    edge: "#ded7da",
    border: "#c4b9be",
    name: "#6f6268",
    parkName: "#46703f",
    waterName: "#2f6680",
  },
  dark: {
    land: "#24272c",
    water: "#1b3f50",
    park: "#243a2f",
    lane: "#30343a",
    road: "#40454d",
    motorway: "#55524a",
    building: "#2a2e34",
    edge: "#1e2125",
    border: "#5a6069",
    name: "#aeb2b9",
    parkName: "#8fb996",
    waterName: "#8dbfd4",
  },
};

export type Palette = (typeof palettes)["light"];

// With no `glyphs` address in the style, maplibre draws text with the device's own fonts.
const FONTS = ["Segoe UI", "Roboto", "Helvetica", "Arial", "sans-serif"];

export type LayerBase = Omit<SymbolLayerSpecification, "type" | "layout" | "paint">;

export function names(
  layer: LayerBase,
  [colour, halo]: [string, string],
  layout: SymbolLayerSpecification["layout"],
): LayerSpecification {
  return {
    ...layer,
    type: "symbol",
    layout: { "text-field": ["get", "name"], "text-font": FONTS, "text-size": 11, ...layout },
    paint: { "text-color": colour, "text-halo-color": halo, "text-halo-width": 1.4 },
  };
}
