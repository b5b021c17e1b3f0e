import { Page } from "@dish/app/components/page/page";
import { PagedList } from "@dish/app/components/page/paged-list";
import { PersonRow } from "@dish/app/components/people/row";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { usePagedQuery } from "@dish/app/utils/api/use-paged-query";
import { listFriends, removeFriend } from "@dish/domain/people/endpoints";
import type { Person } from "@dish/domain/people/person";
import { ConfirmDialog } from "@dish/ui/src/elements/confirm-dialog";
import { EmptyState } from "@dish/ui/src/elements/empty-state";
import { IconButton } from "@dish/ui/src/elements/icon-button";
import { Heading } from "@dish/ui/src/elements/text";
import { UserX } from "@dish/ui/src/icons/user-x";
import { Users } from "@dish/ui/src/icons/users";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { FriendLinkCard } from "./link-card";
import { RecentMeals } from "./recent-meals";

function RemoveFriend({ friend: { id, displayName } }: { friend: Person }) {
  const { t } = useLingui();
  const [asking, setAsking] = useState(false);
  const remove = useApiMutation(removeFriend, { onSuccess: () => setAsking(false) });
  return (
    <>
      <IconButton
        icon={UserX}
        iconClassName="text-muted-foreground"
        label={t`Remove ${displayName} from your friends`}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        open={asking}
        onClose={() => setAsking(false)}
        title={t`Remove ${displayName}?`}
        description={t`They are not told. Your friend link stops working for them.`}
        confirmLabel={t`Remove friend`}
        destructive
        loading={remove.isPending}
        onConfirm={() => remove.mutate({ params: { id } })}
      />
    </>
  );
}

export function FriendsScreen(): ReactNode {
  const { t } = useLingui();
  const friends = usePagedQuery(listFriends);
  return (
    <Page title={t`Friends`} backTo="/profile" scroll={false}>
      <PagedList
        query={friends}
        gap={0}
        ListHeaderComponent={
          <View className="gap-5 pb-1">
            <RecentMeals />
            <FriendLinkCard />
            {friends.items.length > 0 && <Heading>{t`Your friends`}</Heading>}
          </View>
        }
        renderItem={(friend) => (
          <PersonRow person={friend} action={<RemoveFriend friend={friend} />} />
        )}
        empty={
          <EmptyState
            icon={Users}
            title={t`No friends yet`}
            message={t`Send your link to someone you know. Friends see each other’s photo and can host private meets together.`}
          />
        }
      />
    </Page>
  );
}
