import { refetchScreens } from "@dish/app/provider/query/client";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { haptics } from "@dish/app/utils/haptics";
import { declineInvitation, joinMeet } from "@dish/domain/meets/endpoints";
import type { Invitation, Meet } from "@dish/domain/meets/meet";
import { meetTypeRules } from "@dish/domain/meets/types";
import { Button } from "@dish/ui/src/elements/button";
import { toast } from "@dish/ui/src/elements/toast";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { LimitDialog } from "./limit-dialog";
import { SafetySheet } from "./safety-sheet";

interface JoinButtonsProps {
  meet: Meet;
  invitation: Omit<Invitation, "meet"> | null;
  size?: "sm" | "md";
  onJoined?: () => void;
}

/** Join, with the safety sheet before it and the limit after it, and the way to decline. */
export function JoinButtons({ meet, invitation, size, onJoined }: JoinButtonsProps): ReactNode {
  const { t } = useLingui();
  const [showsSafety, setShowsSafety] = useState(false);
  const decline = useApiMutation(declineInvitation);
  const join = useApiMutation(joinMeet, {
    handles: ["join_limit"],
    onSuccess: () => {
      haptics.success();
      toast.success(t`You have a seat`);
      onJoined?.();
    },
    onError: (error) => {
      if (!error.isTemporary) refetchScreens();
    },
  });
  const takeSeat = () => join.mutate({ params: { id: meet.id } });
  const nextFreeJoinAt = join.error?.problem?.nextFreeJoinAt;
  const isFull = meet.state === "full";
  const joinWords = invitation?.reason === "co_host" ? t`Co-host it` : t`Join`;

  return (
    <View className="flex-row flex-wrap gap-2.5">
      <Button
        size={size}
        className="min-w-[45%] grow"
        disabled={isFull}
        loading={join.isPending}
        onPress={meetTypeRules[meet.type].optIn ? () => setShowsSafety(true) : takeSeat}
      >
        {isFull ? t`No seat left` : joinWords}
      </Button>
      {invitation && (
        <Button
          size={size}
          variant="outline"
          className="min-w-[45%] grow"
          loading={decline.isPending}
          onPress={() => decline.mutate({ params: { id: invitation.id } })}
        >
          {t`Not this time`}
        </Button>
      )}
      <SafetySheet
        open={showsSafety}
        onClose={() => setShowsSafety(false)}
        confirmLabel={t`Understood, join`}
        onConfirm={takeSeat}
      />
      {typeof nextFreeJoinAt === "string" && (
        <LimitDialog nextFreeJoinAt={nextFreeJoinAt} onClose={join.reset} />
      )}
    </View>
  );
}
