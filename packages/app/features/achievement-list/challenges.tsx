import { challengeTitle } from "@dish/app/components/achievements/challenge-words";
import { ProgressLine } from "@dish/app/components/achievements/progress-line";
import { coinsInWords } from "@dish/app/components/coins/words";
import { joinFacts } from "@dish/app/components/dishes/words";
import { useOrigin } from "@dish/app/components/location/use-origin";
import { QueryView } from "@dish/app/components/page/query-view";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { formatDate, formatInstant } from "@dish/app/utils/format";
import {
  type Challenge,
  type ChallengeCode,
  challengeRules,
} from "@dish/domain/achievements/challenges";
import { listChallenges } from "@dish/domain/achievements/endpoints";
import type { Position } from "@dish/domain/geo/position";
import { Badge } from "@dish/ui/src/elements/badge";
import { Section } from "@dish/ui/src/elements/section";
import { Skeleton } from "@dish/ui/src/elements/skeleton";
import { Text } from "@dish/ui/src/elements/text";
import { Bookmark } from "@dish/ui/src/icons/bookmark";
import { CircleCheck } from "@dish/ui/src/icons/circle-check";
import { Footprints } from "@dish/ui/src/icons/footprints";
import { Globe } from "@dish/ui/src/icons/globe";
import { MapPin } from "@dish/ui/src/icons/map-pin";
import { Star } from "@dish/ui/src/icons/star";
import { Users } from "@dish/ui/src/icons/users";
import type { Icon } from "@dish/ui/src/utils/create-icon";
import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { leadOf } from "./challenge-steps";

const icons: Record<ChallengeCode, Icon> = {
  "first-at-places": MapPin,
  "new-cuisines": Globe,
  "shared-meal": Users,
  "second-opinions": Star,
  "new-places": Footprints,
  "want-to-try": Bookmark,
};

function ChallengeRow({ challenge, from }: { challenge: Challenge; from: Position }) {
  const { t } = useLingui();
  const { code, progress, target, reward, completedAt } = challenge;
  const title = challengeTitle(code);
  const day = completedAt && formatDate(completedAt);
  const RowIcon = day ? CircleCheck : icons[code];
  const { words, href } = leadOf(challenge, from);
  return (
    <Pressable
      role="link"
      className="flex-row items-center gap-3 active:opacity-70"
      onPress={() => {
        if (day) router.push("/coin-history");
        // The map is the first screen, so going there unwinds the stack.
        else if (href === "/" || String(href).startsWith("/?")) router.dismissTo(href);
        else router.navigate(href);
      }}
    >
      <RowIcon size={24} className={day ? "text-green" : "text-gold"} />
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="strong" className="shrink">
            {title}
          </Text>
          <Badge tone={day ? "green" : "gold"} label={coinsInWords(reward.coins)} />
        </View>
        {!day && <ProgressLine label={title} of={challenge} className="bg-foreground/15" />}
        <Text variant="muted">
          {day ? t`Earned ${day}` : joinFacts(target > 1 && t`${progress} of ${target}`, words)}
        </Text>
      </View>
    </Pressable>
  );
}

export function Challenges(): ReactNode {
  const { t } = useLingui();
  const { position, isSettled } = useOrigin();
  const challenges = useApiQuery(
    listChallenges,
    { query: position },
    { enabled: isSettled, keepOffline: true, keepPrevious: true },
  );
  return (
    <QueryView query={challenges} skeleton={<Skeleton className="h-72 rounded-xl" />}>
      {({ items, daysLeft, endsOn }) => {
        const month = formatInstant(`${endsOn}T12:00:00Z`, { month: "long", timeZone: "UTC" });
        const left = plural(daysLeft, { one: "Last day", other: "# days left" });
        return (
          <Section
            title={t`${month}’s challenges`}
            aside={<Text variant="muted">{left}</Text>}
            className="rounded-xl border border-medal bg-medal/10 p-3"
          >
            {items
              .filter(({ code }) => code in challengeRules)
              .map((challenge) => (
                <ChallengeRow key={challenge.code} challenge={challenge} from={position} />
              ))}
          </Section>
        );
      }}
    </QueryView>
  );
}
