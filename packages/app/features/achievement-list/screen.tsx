import { AchievementCard } from "@dish/app/components/achievements/achievement-card";
import { useAchievements } from "@dish/app/components/achievements/queries";
import { Page } from "@dish/app/components/page/page";
import { QueryView } from "@dish/app/components/page/query-view";
import { achievementRules } from "@dish/domain/achievements/catalogue";
import { type Achievement, earnedNewestFirst, nextUp } from "@dish/domain/achievements/progress";
import { DAY_MS } from "@dish/domain/time/durations";
import { Button } from "@dish/ui/src/elements/button";
import { Section } from "@dish/ui/src/elements/section";
import { Stamp } from "@dish/ui/src/icons/stamp";
import { Wallet } from "@dish/ui/src/icons/wallet";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { LatestEarned } from "./latest-earned";
import { useHints } from "./use-hints";

const NEWS_FOR_MS = 7 * DAY_MS;

function Overview({ achievements }: { achievements: Achievement[] }) {
  const { t } = useLingui();
  const hints = useHints();
  const locked = nextUp(achievements);
  const earned = earnedNewestFirst(achievements);
  const news = earned.find(
    ({ unlockedAt }) => Date.now() - Date.parse(unlockedAt ?? "") < NEWS_FOR_MS,
  );
  return (
    <>
      {news && <LatestEarned code={news.code} />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="outline"
          size="sm"
          icon={Stamp}
          className="grow"
          onPress={() => router.push("/passport")}
        >
          {t`Cuisine passport`}
        </Button>
        <Button
          variant="outline"
          size="sm"
          icon={Wallet}
          className="grow"
          onPress={() => router.push("/coin-history")}
        >
          {t`Coin history`}
        </Button>
      </View>
      {locked.length > 0 && (
        <Section title={t`Next up`}>
          {locked.map((achievement) => (
            <AchievementCard
              key={achievement.code}
              achievement={achievement}
              hint={hints[achievementRules[achievement.code].counter]}
            />
          ))}
        </Section>
      )}
      {earned.length > 0 && (
        <Section title={t`Earned`}>
          {earned.map((achievement) => (
            <AchievementCard key={achievement.code} achievement={achievement} />
          ))}
        </Section>
      )}
    </>
  );
}

export function AchievementsScreen(): ReactNode {
  const { t } = useLingui();
  const achievements = useAchievements();
  return (
    <Page title={t`Achievements`} backTo="/profile">
      <QueryView query={achievements}>{({ items }) => <Overview achievements={items} />}</QueryView>
    </Page>
  );
}
