import { useCurrentSession } from "@dish/app/provider/session/hooks";
import { call } from "@dish/app/utils/api/call";
import { haptics } from "@dish/app/utils/haptics";
import {
  type AchievementCode,
  achievementRules,
  highestRungs,
} from "@dish/domain/achievements/catalogue";
import { claimCelebration } from "@dish/domain/achievements/endpoints";
import type { Achievement } from "@dish/domain/achievements/progress";
import { Button } from "@dish/ui/src/elements/button";
import { Dialog } from "@dish/ui/src/elements/dialog";
import { Heading, Text } from "@dish/ui/src/elements/text";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { BadgeRow } from "./badge-row";
import { Burst } from "./burst";
import { Emblem } from "./emblem";
import { useAchievements } from "./queries";
import { rewardUse } from "./reward-use";
import { achievementTitle } from "./words";

type News = Pick<Achievement, "code" | "rewardWaits">[];

function worthOf(code: AchievementCode): number {
  const { coins = 0, premiumDays = 0 } = achievementRules[code].reward;
  return coins + premiumDays * 100;
}

function Celebration({ news, onClose }: { news: News; onClose: () => void }) {
  const { t } = useLingui();
  const [best, ...others] = highestRungs(news.map(({ code }) => code)).sort(
    (one, other) => worthOf(other) - worthOf(one),
  );
  if (!best) return null;
  const paid = news.filter(({ rewardWaits }) => !rewardWaits).map(({ code }) => code);
  const { sentence, action, href } = rewardUse(best, paid);

  function leadOn() {
    onClose();
    router.navigate(href);
  }

  return (
    <Dialog
      open
      onClose={onClose}
      title={others.length > 0 ? t`Achievements unlocked` : t`Achievement unlocked`}
      footer={
        <>
          <Button onPress={leadOn}>{action}</Button>
          <Button variant="ghost" onPress={onClose}>{t`Carry on`}</Button>
        </>
      }
    >
      <Burst>
        <Emblem code={best} earned size={112} />
      </Burst>
      <Heading level={3} className="text-center font-bold text-2xl">
        {achievementTitle(best)}
      </Heading>
      <BadgeRow codes={others} className="justify-center" />
      <Text className="text-center">{sentence}</Text>
      {paid.length < news.length && (
        <Text variant="muted" className="text-center">
          {t`You have reached this month’s most. The remaining coins follow in the months ahead.`}
        </Text>
      )}
    </Dialog>
  );
}

function OwnCelebrations() {
  const { data, isFetchedAfterMount } = useAchievements();
  const [news, setNews] = useState<News>([]);
  const unseen = (isFetchedAfterMount && data ? data.items : [])
    .filter(({ unlockedAt, celebrated }) => unlockedAt && !celebrated)
    .map(({ code }) => code)
    .join();

  useEffect(() => {
    if (!unseen) return;
    // The server gives each to one device. If the call fails, the next start asks again.
    call(claimCelebration).then(
      ({ items }) => {
        const known = items.filter(({ code }) => code in achievementRules);
        if (known.length === 0) return;
        haptics.success();
        setNews((shown) => [...shown, ...known]);
      },
      () => undefined,
    );
  }, [unseen]);

  return news.length > 0 ? <Celebration news={news} onClose={() => setNews([])} /> : null;
}

/** One celebration for all that was earned since the last, on one device. */
export function Celebrations(): ReactNode {
  const account = useCurrentSession()?.account;
  return account && !account.suspensionReason ? <OwnCelebrations key={account.id} /> : null;
}
