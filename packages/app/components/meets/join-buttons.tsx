import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { haptics } from "@dish/app/utils/haptics";
import { declineInvitation, joinMeet, joinWaitlist, leaveMeet } from "@dish/domain/meets/endpoints";
import type { Invitation, Meet } from "@dish/domain/meets/meet";
import { meetTypeRules } from "@dish/domain/meets/types";
import { Button } from "@dish/ui/src/elements/button";
import { toast } from "@dish/ui/src/elements/toast";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { useState } from "react";
import { View } from "react-native";
import { match } from "ts-pattern";
import { LimitDialog } from "./limit-dialog";
import { SafetySheet } from "./safety-sheet";

interface JoinButtonsProps {
  meet: Meet;
  invitation: Omit<Invitation, "meet"> | null;
  size?: "sm" | "md";
  onJoined?: () => void;
}

const HALF = "min-w-[45%] grow";

/** Every way to a seat: join, ask or wait, with the safety sheet before and the limit after, and the way out. */
export function JoinButtons({ meet, invitation, size, onJoined }: JoinButtonsProps): ReactNode {
  const { t } = useLingui();
  const [showsSafety, setShowsSafety] = useState(false);
  const decline = useApiMutation(declineInvitation);
  const withdraw = useApiMutation(leaveMeet);
  const wait = useApiMutation(joinWaitlist);
  const join = useApiMutation(joinMeet, {
    handles: ["join_limit"],
    onSuccess: ({ myRole }) => {
      haptics.success();
      toast.success(myRole ? t`You have a seat` : t`Your request is sent`);
      if (myRole) onJoined?.();
    },
  });
  const input = { params: { id: meet.id } };
  const nextFreeJoinAt = join.error?.problem?.nextFreeJoinAt;
  const wish = meet.myWish?.state;
  const step = match({ wish, state: meet.state, entry: meet.entry, reason: invitation?.reason })
    .with({ wish: "held" }, () => ({ send: join, label: t`Take my seat` }))
    .with({ wish: "waiting" }, { wish: "asking" }, () => null)
    .with({ state: "full" }, () => ({ send: wait, label: t`Join the waitlist` }))
    .with({ entry: "ask" }, () => ({ send: join, label: t`Ask to join` }))
    .with({ reason: "co_host" }, () => ({ send: join, label: t`Co-host it` }))
    .otherwise(() => ({ send: join, label: t`Join` }));
  const wayOut = match(wish)
    .with("held", () => t`Pass it on`)
    .with("waiting", () => t`Leave the waitlist`)
    .with("asking", () => t`Withdraw my request`)
    .otherwise(() => invitation && t`Not this time`);
  const goOn = () => step?.send.mutate(input);

  return (
    <View className="flex-row flex-wrap gap-2.5">
      {step && (
        <Button
          key={step.label}
          size={size}
          className={HALF}
          loading={step.send.isPending}
          onPress={meetTypeRules[meet.type].optIn ? () => setShowsSafety(true) : goOn}
        >
          {step.label}
        </Button>
      )}
      {wayOut ? (
        <Button
          key={wayOut}
          size={size}
          variant="outline"
          className={HALF}
          loading={decline.isPending || withdraw.isPending}
          onPress={() =>
            invitation && !wish
              ? decline.mutate({ params: { id: invitation.id } })
              : withdraw.mutate(input)
          }
        >
          {wayOut}
        </Button>
      ) : null}
      <SafetySheet
        open={showsSafety}
        onClose={() => setShowsSafety(false)}
        confirmLabel={t`Understood, go on`}
        onConfirm={goOn}
      />
      {typeof nextFreeJoinAt === "string" && (
        <LimitDialog nextFreeJoinAt={nextFreeJoinAt} onClose={join.reset} />
      )}
    </View>
  );
}
