import type { AchievementCode } from "@dish/domain/achievements/catalogue";
import { IconDisc } from "@dish/ui/src/elements/icon-disc";
import { Armchair } from "@dish/ui/src/icons/armchair";
import { Camera } from "@dish/ui/src/icons/camera";
import { ChefHat } from "@dish/ui/src/icons/chef-hat";
import { Compass } from "@dish/ui/src/icons/compass";
import { Earth } from "@dish/ui/src/icons/earth";
import { Globe } from "@dish/ui/src/icons/globe";
import { ImageIcon } from "@dish/ui/src/icons/image";
import { Shapes } from "@dish/ui/src/icons/shapes";
import { Star } from "@dish/ui/src/icons/star";
import { Telescope } from "@dish/ui/src/icons/telescope";
import { Trophy } from "@dish/ui/src/icons/trophy";
import { Utensils } from "@dish/ui/src/icons/utensils";
import type { Icon } from "@dish/ui/src/utils/create-icon";
import type { ReactNode } from "react";
import { Medal } from "./medal";

const emblems: Record<AchievementCode, Icon> = {
  "reviews-1": Camera,
  "reviews-10": Star,
  "reviews-50": Trophy,
  "photos-10": ImageIcon,
  "hosted-1": ChefHat,
  "hosted-5": Utensils,
  "discoverer-1": Compass,
  "discoverer-10": Telescope,
  "cuisines-5": Globe,
  "cuisines-10": Earth,
  "guest-3": Armchair,
  "host-of-all": Shapes,
};

interface EmblemProps {
  code: AchievementCode;
  earned: boolean;
  size?: number;
}

export function Emblem({ code, earned, size = 48 }: EmblemProps): ReactNode {
  const Disc = earned ? Medal : IconDisc;
  return <Disc icon={emblems[code]} size={size} />;
}
