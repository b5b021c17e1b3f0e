import { AchievementCard } from "@dish/app/components/achievements/achievement-card";
import { useAchievements } from "@dish/app/components/achievements/queries";
import { ladderName } from "@dish/app/components/achievements/words";
import { Page } from "@dish/app/components/page/page";
import { PagedList } from "@dish/app/components/page/paged-list";
import { usePagedQuery } from "@dish/app/utils/api/use-paged-query";
import {
  type AchievementCode,
  achievementCodeSchema,
  achievementRules,
} from "@dish/domain/achievements/catalogue";
import { listEvidence } from "@dish/domain/achievements/endpoints";
import { ladderOf } from "@dish/domain/achievements/progress";
import { Heading, Text } from "@dish/ui/src/elements/text";
import { useLingui } from "@lingui/react/macro";
import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { CreditSwitch } from "./credit-switch";
import { EvidenceRow } from "./evidence-row";
import { NextStep } from "./next-step";
import { PublicSwitch } from "./public-switch";
import { Rungs } from "./rungs";
import { Summary } from "./summary";

function Explanation({ code }: { code: AchievementCode }) {
  const { t } = useLingui();
  const { counter } = achievementRules[code];
  const all = useAchievements().data?.items ?? [];
  const evidence = usePagedQuery(listEvidence, { params: { code } });
  const achievement = all.find((candidate) => candidate.code === code);
  const { rungs, reached, next } = ladderOf(all, counter);
  const badge = achievement?.unlockedAt ? achievement : reached;
  const [ofEveryType] = counter === "hosted" ? ladderOf(all, "hostedTypes").rungs : [];
  return (
    <Page title={ladderName(counter)} backTo="/achievements" scroll={false}>
      <PagedList
        query={evidence}
        gap={0}
        ListHeaderComponent={
          achievement && (
            <View className="gap-4 pb-1">
              <Summary achievement={achievement} />
              <Rungs rungs={rungs} shown={code} />
              {badge && <PublicSwitch code={badge.code} all={all} />}
              {(counter === "discoveries" || counter === "followed") && <CreditSwitch />}
              {ofEveryType && <AchievementCard achievement={ofEveryType} />}
              {next && <NextStep counter={counter} />}
              <Heading>{t`What counted`}</Heading>
            </View>
          )
        }
        renderItem={(item) => <EvidenceRow evidence={item} byCuisine={counter === "cuisines"} />}
        empty={
          <Text variant="muted">{t`Nothing yet. What counts, and what does not and why, will be listed here.`}</Text>
        }
      />
    </Page>
  );
}

export function AchievementScreen(): ReactNode {
  const { data: code } = achievementCodeSchema.safeParse(useLocalSearchParams().code);
  return code ? <Explanation code={code} /> : <Redirect href="/achievements" />;
}
