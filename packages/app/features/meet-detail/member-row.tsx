import { joinFacts } from "@dish/app/components/dishes/words";
import { abilitiesIn } from "@dish/app/components/meets/abilities";
import { aimNames, optionNames } from "@dish/app/components/meets/choice-words";
import { memberSinceWords } from "@dish/app/components/people/record-words";
import { useAccount } from "@dish/app/provider/session/hooks";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { removeGuest } from "@dish/domain/meets/endpoints";
import type { MeetDetail, MeetMember } from "@dish/domain/meets/meet";
import { Avatar } from "@dish/ui/src/elements/avatar";
import { Badge } from "@dish/ui/src/elements/badge";
import { ConfirmDialog } from "@dish/ui/src/elements/confirm-dialog";
import { IconButton } from "@dish/ui/src/elements/icon-button";
import { ListItem } from "@dish/ui/src/elements/list-item";
import { UserX } from "@dish/ui/src/icons/user-x";
import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { attendanceNames } from "./attendance-names";
import { nameAndAgeWords } from "./words";

const attendanceTones = { confirmed: "teal", late: "gold", arrived: "green" } as const;

function RemoveButton({ meetId, userId, name }: { meetId: string; userId: string; name: string }) {
  const { t } = useLingui();
  const [isAsking, setAsking] = useState(false);
  const remove = useApiMutation(removeGuest, { onSuccess: () => setAsking(false) });
  return (
    <>
      <IconButton
        icon={UserX}
        label={t`Remove ${name}`}
        iconClassName="text-muted-foreground"
        className="-mr-2"
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        destructive
        open={isAsking}
        onClose={() => setAsking(false)}
        title={t`Remove ${name} from this meet?`}
        description={t`They are told that they no longer have a seat, and cannot come back.`}
        confirmLabel={t`Remove the guest`}
        loading={remove.isPending}
        onConfirm={() => remove.mutate({ params: { id: meetId, userId } })}
      />
    </>
  );
}

export function MemberRow({ meet, member }: { meet: MeetDetail; member: MeetMember }): ReactNode {
  const { t } = useLingui();
  const { id, role, attendance } = member;
  const isMe = id === useAccount().id;
  const { isOn, canManage } = abilitiesIn(meet);
  const name = member.displayName ?? t`Former member`;
  const roleNames = {
    host: t({ message: "Host", context: "noun" }),
    co_host: t`Co-host`,
    guest: t`Guest`,
  };
  const card = role === "host" ? meet.hostCard : null;
  const { field, aim, staysOn } = member;
  const about = joinFacts(
    roleNames[role],
    card && memberSinceWords(card.record),
    card &&
      card.mealsHosted > 0 &&
      plural(card.mealsHosted, { one: "# meal hosted", other: "# meals hosted" }),
    field && t(optionNames[field]),
    aim && t(aimNames[aim]),
    staysOn !== null && (staysOn ? t`Stays on` : t`Just the meal`),
  );
  const badge = isOn && attendance && (
    <View>
      <Badge tone={attendanceTones[attendance]} label={t(attendanceNames[attendance])} />
    </View>
  );
  return (
    <View className="flex-row items-center gap-1">
      <ListItem
        className="flex-1"
        leading={<Avatar url={member.photoUrl} />}
        title={isMe ? t`${name} (you)` : (card && nameAndAgeWords(card)) || name}
        subtitle={about}
        trailing={badge || (canManage ? null : undefined)}
        onPress={id && !isMe ? () => router.push(`/person/${id}`) : undefined}
      />
      {canManage && id && role === "guest" ? (
        <RemoveButton meetId={meet.id} userId={id} name={name} />
      ) : null}
    </View>
  );
}
