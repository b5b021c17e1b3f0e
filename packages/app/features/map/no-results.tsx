import { Banner } from "@dish/ui/src/elements/banner";
import { Button } from "@dish/ui/src/elements/button";
import { Bookmark } from "@dish/ui/src/icons/bookmark";
import { Search } from "@dish/ui/src/icons/search";
import { Users } from "@dish/ui/src/icons/users";
import { Utensils } from "@dish/ui/src/icons/utensils";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { match } from "ts-pattern";
import { type FilterControls, isFiltered } from "./filters";

/** Short enough for the resting sheet, and always with a way on. */
export function NoResults({ controls }: { controls: FilterControls }): ReactNode {
  const { t } = useLingui();
  const { saved, by, ...others } = controls.filters;
  const showAll = { children: t`Show all`, onPress: controls.clear };
  const rate = { children: t`Rate a dish`, onPress: () => router.push("/review/new") };
  const { button, ...words } = match({ saved, by, isNarrowed: isFiltered(others) })
    .with({ isNarrowed: false, saved: "true", by: undefined }, () => ({
      icon: Bookmark,
      title: t`Nothing saved yet`,
      message: t`Tap the bookmark on a dish.`,
      button: showAll,
    }))
    .with({ isNarrowed: false, saved: undefined, by: "friends" }, () => ({
      icon: Users,
      title: t`Nothing from friends yet`,
      message: t`What they give 4 or 5 stars shows here.`,
      button: { children: t`Add friends`, onPress: () => router.push("/friends") },
    }))
    .with({ isNarrowed: false, saved: undefined }, () => ({
      icon: Utensils,
      title: t`No dishes yet`,
      message: by ? t`Your published reviews show here.` : t`Be the first to rate one.`,
      button: rate,
    }))
    .otherwise(() => ({
      icon: Search,
      title: t`No dish matches`,
      message: t`Try another word, or fewer filters.`,
      button: showAll,
    }));
  return <Banner {...words} action={<Button variant="link" size="sm" {...button} />} />;
}
