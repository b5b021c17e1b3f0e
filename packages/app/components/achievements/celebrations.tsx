import { useCurrentSession } from "@dish/app/provider/session/hooks";
import { call } from "@dish/app/utils/api/call";
import { haptics } from "@dish/app/utils/haptics";
import type { AchievementCode } from "@dish/domain/achievements/catalogue";
import { markCelebrated } from "@dish/domain/achievements/endpoints";
import { Button } from "@dish/ui/src/elements/button";
import { Dialog } from "@dish/ui/src/elements/dialog";
import { Heading, Text } from "@dish/ui/src/elements/text";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { Burst } from "./burst";
import { Emblem } from "./emblem";
import { useAchievements } from "./queries";
import { rewardUse } from "./reward-use";
import { achievementTitle } from "./words";

interface CelebrationProps {
  code: AchievementCode;
  moreWaiting: boolean;
  onClose: () => void;
}

function Celebration({ code, moreWaiting, onClose }: CelebrationProps) {
  const { t } = useLingui();
  const { sentence, action, href } = rewardUse(code);

  useEffect(() => {
    haptics.success();
    // If the server never hears of it, the worst that follows is a second showing.
    call(markCelebrated, { params: { code } }).catch(() => undefined);
  }, [code]);

  function leadOn() {
    onClose();
    router.navigate(href);
  }

  return (
    <Dialog
      open
      onClose={onClose}
      title={t`Achievement unlocked`}
      footer={
        <>
          <Button onPress={leadOn}>{action}</Button>
          <Button variant="ghost" onPress={onClose}>
            {moreWaiting ? t`Next achievement` : t`Carry on`}
          </Button>
        </>
      }
    >
      <Burst>
        <Emblem code={code} earned size={104} />
      </Burst>
      <Heading level={3} className="text-center font-bold text-2xl">
        {achievementTitle(code)}
      </Heading>
      <Text className="text-center">{sentence}</Text>
    </Dialog>
  );
}

function CelebrationQueue() {
  const { data, isFetchedAfterMount } = useAchievements();
  const [seen, setSeen] = useState<AchievementCode[]>([]);
  // Kept apart from the server's list, which drops an achievement as soon as it is on show.
  const [showing, setShowing] = useState<AchievementCode>();
  const waiting = (isFetchedAfterMount && data ? data.items : []).filter(
    ({ code, unlockedAt, celebrated }) => unlockedAt && !celebrated && !seen.includes(code),
  );
  const next = waiting[0]?.code;
  if (next && !showing) {
    setShowing(next);
    setSeen([...seen, next]);
  }
  if (!showing) return null;
  return (
    <Celebration
      key={showing}
      code={showing}
      moreWaiting={waiting.length > 0}
      onClose={() => setShowing(undefined)}
    />
  );
}

/** Shows each unlocked achievement once, one after another, whenever it was earned. */
export function Celebrations(): ReactNode {
  const account = useCurrentSession()?.account;
  return account && !account.suspensionReason ? <CelebrationQueue key={account.id} /> : null;
}
