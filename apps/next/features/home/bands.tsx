import { typeLooks } from "@dish/app/components/meets/type-looks";
import { Camera } from "@dish/ui/src/icons/camera";
import { ChefHat } from "@dish/ui/src/icons/chef-hat";
import { Globe } from "@dish/ui/src/icons/globe";
import { Navigation } from "@dish/ui/src/icons/navigation";
import { Search } from "@dish/ui/src/icons/search";
import { Star } from "@dish/ui/src/icons/star";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { Band } from "./band";

export function Bands(): ReactNode {
  const { t } = useLingui();
  return (
    <>
      <Band
        title={t`From a craving to the right plate`}
        lead={t`A great kitchen has weak dishes, and a modest one may do one thing perfectly. So every rating here is for a single dish.`}
        tiles={[
          {
            icon: Search,
            tone: "teal",
            title: t`Say what you crave`,
            text: t`The best plates nearby appear on the map, each with its photo and its rating.`,
          },
          {
            icon: Navigation,
            tone: "teal",
            title: t`Get there`,
            text: t`On foot, by bike, by car, or by public transport in the Paris region.`,
          },
          {
            icon: Camera,
            tone: "teal",
            title: t`Rate it in seconds`,
            text: t`A photo and some stars are enough. With no signal, it is sent later.`,
          },
        ]}
      />
      <Band
        title={t`Meet over a meal`}
        lead={t`There is no chat. Pick a dish, join a table or host your own. Its type tells you what you are walking into.`}
        tiles={Object.values(typeLooks).map(({ icon, tone, name, tagline }) => ({
          icon,
          tone,
          title: t(name),
          text: t(tagline),
        }))}
      />
      <Band
        title={t`Get something back`}
        lead={t`Achievements bring badges, coins and days of Premium, whatever stars you give.`}
        tiles={[
          {
            icon: Star,
            tone: "gold",
            title: t`Review dishes`,
            text: t`Your very first published review earns coins.`,
          },
          {
            icon: ChefHat,
            tone: "gold",
            title: t`Host a table`,
            text: t`Bring people together, and earn coins, then Premium.`,
          },
          {
            icon: Globe,
            tone: "gold",
            title: t`Fill your passport`,
            text: t`Collect a stamp for each cuisine that you review.`,
          },
        ]}
      />
    </>
  );
}
