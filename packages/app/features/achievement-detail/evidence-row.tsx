import { cuisineName } from "@dish/app/components/cuisines/names";
import { joinFacts } from "@dish/app/components/dishes/words";
import { formatDay } from "@dish/app/utils/format";
import type { Evidence, Verdict } from "@dish/domain/achievements/progress";
import { meetTypeRules } from "@dish/domain/meets/types";
import { IconDisc } from "@dish/ui/src/elements/icon-disc";
import { ListItem } from "@dish/ui/src/elements/list-item";
import { Check } from "@dish/ui/src/icons/check";
import { CircleMinus } from "@dish/ui/src/icons/circle-minus";
import { Hourglass } from "@dish/ui/src/icons/hourglass";
import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { match } from "ts-pattern";

const verdictWords: Record<Verdict, MessageDescriptor> = {
  counted: msg`Counted`,
  being_checked: msg`Counts once approved`,
  upcoming: msg`Counts once the meal is over`,
  rejected: msg`Not counted: it was not approved`,
  same_dish: msg`Not counted: the same dish again`,
  same_photo: msg`Not counted: a photo used before`,
  same_cuisine: msg`Not counted: a cuisine already tried`,
  same_neighbourhood: msg`Not counted: a neighbourhood already visited`,
  no_cuisine: msg`Not counted: “Other” has no stamp`,
  not_followed: msg`Counts once someone else rates it`,
  missed_meal: msg`Not counted: you did not come, or ate alone`,
  same_day: msg`Not counted: a second meal that day`,
  same_type: msg`Not counted: a type already hosted`,
  already_listed: msg`Not counted: someone listed it first`,
  uncounted_type: msg`Not counted: not one of the three types`,
  no_guest: msg`Not counted: no guest came`,
  cancelled: msg`Not counted: it was cancelled`,
};

function hrefOf({ source, id, dishId, verdict, hidden }: Evidence): Href {
  if (source === "meet" && !hidden) return `/meet/${id}`;
  if (source === "profile_photo") return "/profile";
  return dishId && verdict !== "rejected" ? `/dish/${dishId}` : "/my-reviews";
}

export function EvidenceRow({
  evidence,
  byCuisine,
}: {
  evidence: Evidence;
  byCuisine: boolean;
}): ReactNode {
  const { t, i18n } = useLingui();
  const { verdict, dishName, cuisine, meetType, day } = evidence;
  const neverCounts = verdict === "uncounted_type" && meetType && !meetTypeRules[meetType].counts;
  const why = neverCounts ? t`Not counted: a romantic meet` : i18n._(verdictWords[verdict]);
  const disc = match(verdict)
    .with("counted", () => <IconDisc icon={Check} tone="green" size={36} />)
    .with("being_checked", "upcoming", "not_followed", () => (
      <IconDisc icon={Hourglass} tone="teal" size={36} />
    ))
    .otherwise(() => <IconDisc icon={CircleMinus} tone="grey" size={36} />);
  return (
    <ListItem
      leading={disc}
      title={joinFacts(
        byCuisine && cuisine && cuisineName(cuisine),
        dishName ?? t`Your profile photo`,
      )}
      subtitle={joinFacts(why, day && formatDay(day))}
      onPress={() => router.navigate(hrefOf(evidence))}
    />
  );
}
