import { abilitiesIn } from "@dish/app/components/meets/abilities";
import { JoinButtons } from "@dish/app/components/meets/join-buttons";
import type { MeetDetail } from "@dish/domain/meets/meet";
import { Button } from "@dish/ui/src/elements/button";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { CancelButton } from "./cancel-button";
import { InvitePicker } from "./invite-picker";
import { LeaveButton } from "./leave-button";

export function hasFooter(meet: MeetDetail): boolean {
  const { canJoin, canInvite, canLeave, canManage } = abilitiesIn(meet);
  return canJoin || canInvite || canLeave || canManage;
}

export function MeetFooter({ meet }: { meet: MeetDetail }): ReactNode {
  const { t } = useLingui();
  const [isInviting, setInviting] = useState(false);
  const { canJoin, canInvite, canLeave, canManage } = abilitiesIn(meet);
  if (canJoin) return <JoinButtons meet={meet} invitation={meet.invitation} />;
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {canInvite && (
        <Button
          variant={meet.requests.length > 0 ? "outline" : undefined}
          className="grow px-2.5"
          onPress={() => setInviting(true)}
        >
          {t`Invite someone`}
        </Button>
      )}
      {canLeave && <LeaveButton meet={meet} className="grow px-2.5" />}
      {canManage && <CancelButton meetId={meet.id} />}
      {isInviting && <InvitePicker meetId={meet.id} onClose={() => setInviting(false)} />}
    </View>
  );
}
