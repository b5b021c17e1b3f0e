import { abilitiesIn } from "@dish/app/components/meets/abilities";
import { JoinButtons } from "@dish/app/components/meets/join-buttons";
import { DirectionsButton } from "@dish/app/components/places/directions-button";
import type { MeetDetail } from "@dish/domain/meets/meet";
import type { ReactNode } from "react";
import { View } from "react-native";
import { CancelButton } from "./cancel-button";
import { InviteButton } from "./invite-button";
import { LeaveButton } from "./leave-button";

export function hasFooter(meet: MeetDetail): boolean {
  const { isOnTheWay, canJoin, canInvite, canLeave, canManage } = abilitiesIn(meet);
  return isOnTheWay || canJoin || canInvite || canLeave || canManage;
}

export function MeetFooter({ meet }: { meet: MeetDetail }): ReactNode {
  const { isOnTheWay, canJoin, canInvite, canLeave, canManage } = abilitiesIn(meet);
  if (canJoin) return <JoinButtons meet={meet} invitation={meet.invitation} />;
  const main = {
    variant: meet.requests.length > 0 ? "outline" : "primary",
    className: "grow px-2.5",
  } as const;
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {isOnTheWay && <DirectionsButton to={meet.place} placeName={meet.place.name} {...main} />}
      {canInvite && !isOnTheWay && <InviteButton meetId={meet.id} {...main} />}
      {canLeave && <LeaveButton meet={meet} className="grow px-2.5" />}
      {canManage && <CancelButton meetId={meet.id} />}
    </View>
  );
}
