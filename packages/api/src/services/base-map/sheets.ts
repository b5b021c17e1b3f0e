import { Problem } from "@dish/api/problem";
import type { Context } from "@dish/api/services/core/context";
import type { BaseMapFeature } from "@dish/domain/base-map/endpoints";
import { drawParis } from "./paris/schematic";
import { drawWorld } from "./world";

const painters = { world: drawWorld, paris: async () => drawParis() };
type Sheet = keyof typeof painters;

const drawn: Partial<Record<Sheet, Promise<BaseMapFeature[]>>> = {};

/** Each sheet is drawn when first asked for, and kept. */
export async function getBaseMap(
  { platform }: Context,
  sheet: Sheet,
): Promise<{ type: "FeatureCollection"; features: BaseMapFeature[] }> {
  if (sheet === "paris" && !platform.site.demo)
    throw new Problem("not_found", "The schematic is made up, so only the demo has it.");
  drawn[sheet] ??= painters[sheet]();
  return { type: "FeatureCollection", features: await drawn[sheet] };
}
