import { useAchievements } from "@dish/app/components/achievements/queries";
import { achievementTitle } from "@dish/app/components/achievements/words";
import { Page } from "@dish/app/components/page/page";
import { PagedList } from "@dish/app/components/page/paged-list";
import { usePagedQuery } from "@dish/app/utils/api/use-paged-query";
import {
  type AchievementCode,
  achievementCodeSchema,
  achievementRules,
} from "@dish/domain/achievements/catalogue";
import { listEvidence } from "@dish/domain/achievements/endpoints";
import { Heading, Text } from "@dish/ui/src/elements/text";
import { useLingui } from "@lingui/react/macro";
import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { EvidenceRow } from "./evidence-row";
import { NextStep } from "./next-step";
import { PublicSwitch } from "./public-switch";
import { Summary } from "./summary";

function Explanation({ code }: { code: AchievementCode }) {
  const { t } = useLingui();
  const { counter } = achievementRules[code];
  const all = useAchievements().data?.items ?? [];
  const evidence = usePagedQuery(listEvidence, { params: { code } });
  const achievement = all.find((candidate) => candidate.code === code);
  return (
    <Page title={achievementTitle(code)} backTo="/achievements" scroll={false}>
      <PagedList
        query={evidence}
        gap={0}
        ListHeaderComponent={
          achievement && (
            <View className="gap-4 pb-1">
              <Summary achievement={achievement} />
              {achievement.unlockedAt ? (
                <PublicSwitch code={code} all={all} />
              ) : (
                <NextStep counter={counter} />
              )}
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
