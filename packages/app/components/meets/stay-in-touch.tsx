import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { stayInTouch } from "@dish/domain/meets/endpoints";
import type { Meet, MeetMember } from "@dish/domain/meets/meet";
import { getProfile } from "@dish/domain/people/endpoints";
import { Avatar } from "@dish/ui/src/elements/avatar";
import { Badge } from "@dish/ui/src/elements/badge";
import { Button } from "@dish/ui/src/elements/button";
import { ListItem } from "@dish/ui/src/elements/list-item";
import { Text } from "@dish/ui/src/elements/text";
import { toast } from "@dish/ui/src/elements/toast";
import { Check } from "@dish/ui/src/icons/check";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";

function Companion({ meet, userId, member }: { meet: Meet; userId: string; member: MeetMember }) {
  const { t } = useLingui();
  const name = member.displayName ?? "";
  const isFriend = useApiQuery(getProfile, { params: { id: userId } }).data?.friend;
  const isAsked = meet.afterwards?.staysInTouchWith.includes(userId) ?? false;
  const say = useApiMutation(stayInTouch, {
    onSuccess: ({ friend }) => friend && toast.success(t`You and ${name} are now friends`),
  });
  const action = isFriend ? (
    <View>
      <Badge tone="teal" icon={Check} label={t`Your friend`} />
    </View>
  ) : (
    <Button
      key={String(isAsked)}
      variant={isAsked ? "ghost" : "outline"}
      size="sm"
      aria-label={isAsked ? t`Undo: stay in touch with ${name}` : t`Stay in touch with ${name}`}
      loading={say.isPending}
      onPress={() => say.mutate({ params: { id: meet.id, userId }, body: { wanted: !isAsked } })}
    >
      {isAsked ? t`Undo` : t`Stay in touch`}
    </Button>
  );
  return (
    <ListItem
      leading={<Avatar url={member.photoUrl} />}
      title={name}
      subtitle={isAsked && !isFriend ? t`Friends, if they say so too` : undefined}
      trailing={action}
    />
  );
}

export function StayInTouch({ meet, others }: { meet: Meet; others: MeetMember[] }): ReactNode {
  const { t } = useLingui();
  return (
    <View>
      <Text variant="muted">{t`If you both want to stay in touch, you become friends. If not, they never know.`}</Text>
      {others.map((member) =>
        member.id ? (
          <Companion key={member.id} meet={meet} userId={member.id} member={member} />
        ) : null,
      )}
    </View>
  );
}
