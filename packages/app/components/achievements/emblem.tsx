import {
  type AchievementCode,
  achievementRules,
  type Counter,
  rungsOf,
} from "@dish/domain/achievements/catalogue";
import { Armchair } from "@dish/ui/src/icons/armchair";
import { Camera } from "@dish/ui/src/icons/camera";
import { ChefHat } from "@dish/ui/src/icons/chef-hat";
import { Compass } from "@dish/ui/src/icons/compass";
import { Flame } from "@dish/ui/src/icons/flame";
import { Footprints } from "@dish/ui/src/icons/footprints";
import { Globe } from "@dish/ui/src/icons/globe";
import { Shapes } from "@dish/ui/src/icons/shapes";
import { Star } from "@dish/ui/src/icons/star";
import type { Icon } from "@dish/ui/src/utils/create-icon";
import type { ReactNode } from "react";
import { Medal } from "./medal";

const icons: Record<Counter, Icon> = {
  reviews: Star,
  photos: Camera,
  discoveries: Compass,
  cuisines: Globe,
  neighbourhoods: Footprints,
  followed: Flame,
  hosted: ChefHat,
  guest: Armchair,
  hostedTypes: Shapes,
};

interface EmblemProps {
  code: AchievementCode;
  earned: boolean;
  size?: number;
}

export function Emblem({ code, earned, size = 48 }: EmblemProps): ReactNode {
  const { counter } = achievementRules[code];
  const rank = rungsOf(counter).indexOf(code) + 1;
  return <Medal icon={icons[counter]} size={size} rank={rank} locked={!earned} />;
}
