import { InviteButton, type InviteButtonProps } from "@dish/app/components/meets/invite-button";
import { InviteDialog } from "@dish/app/components/meets/invite-dialog";
import { QueryView } from "@dish/app/components/page/query-view";
import { PersonAvatar } from "@dish/app/components/people/avatar";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { listInvitees } from "@dish/domain/meets/endpoints";
import { Badge } from "@dish/ui/src/elements/badge";
import { EmptyState } from "@dish/ui/src/elements/empty-state";
import { ListItem } from "@dish/ui/src/elements/list-item";
import { Check } from "@dish/ui/src/icons/check";
import { Users } from "@dish/ui/src/icons/users";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";

export function InvitePicker(props: Pick<InviteButtonProps, "meetId" | "onClose">): ReactNode {
  const { t } = useLingui();
  const invitees = useApiQuery(listInvitees, { params: { id: props.meetId } });
  const tieNames = {
    friend: t`Your friend`,
    mutual_interest: t`Mutual interest`,
    reviewer: t`Reviewed this dish`,
  };
  const empty = (
    <EmptyState
      icon={Users}
      title={t`Nobody to suggest yet`}
      message={t`Friends, mutual interests and people who reviewed this dish show here. You can also invite someone from their profile.`}
    />
  );
  const invited = (
    <View>
      <Badge tone="teal" icon={Check} label={t({ message: "Invited", context: "to a meet" })} />
    </View>
  );
  return (
    <InviteDialog title={t`Invite someone`} onClose={props.onClose}>
      <QueryView query={invitees} empty={empty}>
        {({ items }) => (
          <View>
            {items.map((person) => (
              <ListItem
                key={person.id}
                leading={<PersonAvatar person={person} />}
                title={person.displayName}
                subtitle={tieNames[person.tie]}
                trailing={person.invited ? invited : <InviteButton person={person} {...props} />}
              />
            ))}
          </View>
        )}
      </QueryView>
    </InviteDialog>
  );
}
