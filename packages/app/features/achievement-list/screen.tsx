import { useAchievements } from "@dish/app/components/achievements/queries";
import { Page } from "@dish/app/components/page/page";
import { QueryView } from "@dish/app/components/page/query-view";
import { ladders } from "@dish/domain/achievements/catalogue";
import { ladderOf } from "@dish/domain/achievements/progress";
import { IconButton } from "@dish/ui/src/elements/icon-button";
import { Section } from "@dish/ui/src/elements/section";
import { Wallet } from "@dish/ui/src/icons/wallet";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { BalanceGoal } from "./balance-goal";
import { Challenges } from "./challenges";
import { LadderRow } from "./ladder-row";
import { LatestStamps } from "./latest-stamps";

export function AchievementsScreen(): ReactNode {
  const { t } = useLingui();
  const achievements = useAchievements();
  const history = (
    <IconButton
      icon={Wallet}
      label={t`Coin history`}
      className="-mr-2"
      onPress={() => router.push("/coin-history")}
    />
  );
  return (
    <Page title={t`Achievements`} backTo="/profile" actions={history}>
      <Challenges />
      <BalanceGoal />
      <LatestStamps />
      <QueryView query={achievements}>
        {({ items }) => (
          <Section title={t`Your ladders`} className="gap-1">
            {ladders.map((counter) => (
              <LadderRow key={counter} counter={counter} ladder={ladderOf(items, counter)} />
            ))}
          </Section>
        )}
      </QueryView>
    </Page>
  );
}
