import type { StampedCuisine } from "@dish/domain/achievements/stamps";
import { Amphora } from "@dish/ui/src/icons/amphora";
import { Bean } from "@dish/ui/src/icons/bean";
import { CakeSlice } from "@dish/ui/src/icons/cake-slice";
import { Citrus } from "@dish/ui/src/icons/citrus";
import { Coffee } from "@dish/ui/src/icons/coffee";
import { CookingPot } from "@dish/ui/src/icons/cooking-pot";
import { Croissant } from "@dish/ui/src/icons/croissant";
import { Fish } from "@dish/ui/src/icons/fish";
import { Flame } from "@dish/ui/src/icons/flame";
import { Grape } from "@dish/ui/src/icons/grape";
import { Ham } from "@dish/ui/src/icons/ham";
import { Hamburger } from "@dish/ui/src/icons/hamburger";
import { LeafyGreen } from "@dish/ui/src/icons/leafy-green";
import { Pizza } from "@dish/ui/src/icons/pizza";
import { Salad } from "@dish/ui/src/icons/salad";
import { Sandwich } from "@dish/ui/src/icons/sandwich";
import { Shell } from "@dish/ui/src/icons/shell";
import { Shrimp } from "@dish/ui/src/icons/shrimp";
import { Soup } from "@dish/ui/src/icons/soup";
import { Wheat } from "@dish/ui/src/icons/wheat";
import type { Icon } from "@dish/ui/src/utils/create-icon";
import { scalloped } from "./scalloped";

/** Outlines in a square of 100. */
export const frames = {
  round: "M50 2a48 48 0 1 0 0 96a48 48 0 1 0 0-96z",
  square: "M20 6h60q14 0 14 14v60q0 14-14 14H20Q6 94 6 80V20Q6 6 20 6z",
  octagon: "M27 4h46l23 23v46L73 96H27L4 73V27z",
  arch: "M5 88V40Q5 4 50 4t45 36v48q0 6-6 6H11q-6 0-6-6z",
  scalloped: scalloped(20, 46),
};

// What the icon set lacks, on its grid of 24.
const DUMPLING =
  "M12 4c-1.5 2.5-9 5-9 11 0 3.5 4 5 9 5s9-1.5 9-5c0-6-7.5-8.5-9-11zM12 9v4M9 9.5l-2 3M15 9.5l2 3";
const TAGINE = "M10 3h4l-.8 3c1 4 3.8 7.5 6.8 10H4c3-2.5 5.8-6 6.8-10zM2 16h20M4 16l2 4h12l2-4";
const TACO =
  "M3 19a9 9 0 0 1 18 0zM2.5 14a2.5 2.5 0 0 1 1.5-4.5 2.5 2.5 0 0 1 3.5-3 2.7 2.7 0 0 1 4.5-1 2.7 2.7 0 0 1 4.5 1 2.5 2.5 0 0 1 3.5 3 2.5 2.5 0 0 1 1.5 4.5M10 15h.01M14 16h.01";
const TEA_GLASS =
  "M7 2h10c0 3.5-2 5-2 8 0 2.5 2 3.5 2 6 0 1.2-.8 2-2 2H9c-1.2 0-2-.8-2-2 0-2.5 2-3.5 2-6 0-3-2-4.5-2-8zM8.5 7h7M4 21.5h16";

export interface StampDesign {
  /** Always something from the table: never a flag, a monument or a person. */
  motif: Icon | string;
  frame: keyof typeof frames;
  ink: "rose" | "green" | "indigo" | "teal" | "gold";
}

export const stampDesigns: Record<StampedCuisine, StampDesign> = {
  french: { motif: Croissant, frame: "round", ink: "indigo" },
  italian: { motif: Pizza, frame: "square", ink: "green" },
  japanese: { motif: Fish, frame: "round", ink: "rose" },
  chinese: { motif: DUMPLING, frame: "octagon", ink: "gold" },
  vietnamese: { motif: Soup, frame: "arch", ink: "teal" },
  indian: { motif: CookingPot, frame: "scalloped", ink: "gold" },
  thai: { motif: Shrimp, frame: "octagon", ink: "indigo" },
  korean: { motif: Flame, frame: "square", ink: "rose" },
  lebanese: { motif: Salad, frame: "round", ink: "green" },
  moroccan: { motif: TAGINE, frame: "arch", ink: "gold" },
  mexican: { motif: TACO, frame: "scalloped", ink: "rose" },
  american: { motif: Hamburger, frame: "square", ink: "teal" },
  spanish: { motif: Ham, frame: "octagon", ink: "rose" },
  greek: { motif: Amphora, frame: "arch", ink: "indigo" },
  turkish: { motif: TEA_GLASS, frame: "round", ink: "teal" },
  portuguese: { motif: Grape, frame: "square", ink: "indigo" },
  african: { motif: LeafyGreen, frame: "round", ink: "gold" },
  ethiopian: { motif: Coffee, frame: "octagon", ink: "green" },
  peruvian: { motif: Citrus, frame: "arch", ink: "green" },
  brazilian: { motif: Bean, frame: "scalloped", ink: "teal" },
  caribbean: { motif: Shell, frame: "scalloped", ink: "green" },
  german: { motif: CakeSlice, frame: "arch", ink: "rose" },
  british: { motif: Sandwich, frame: "octagon", ink: "teal" },
  ukrainian: { motif: Wheat, frame: "square", ink: "gold" },
};
