import { goBack } from "@dish/app/components/page/back-button";
import { Page } from "@dish/app/components/page/page";
import { QueryView } from "@dish/app/components/page/query-view";
import { PersonAvatar } from "@dish/app/components/people/avatar";
import { useAccount } from "@dish/app/provider/session/hooks";
import { hasCode } from "@dish/app/utils/api/api-error";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { acceptFriendLink, previewFriendLink } from "@dish/domain/people/endpoints";
import type { Person } from "@dish/domain/people/person";
import { Button } from "@dish/ui/src/elements/button";
import { EmptyState } from "@dish/ui/src/elements/empty-state";
import { Heading, Text } from "@dish/ui/src/elements/text";
import { LinkIcon } from "@dish/ui/src/icons/link";
import { UserPlus } from "@dish/ui/src/icons/user-plus";
import { useLingui } from "@lingui/react/macro";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

function Offer({ token, owner, friend }: { token: string; owner: Person; friend: boolean }) {
  const { t } = useLingui();
  const accept = useApiMutation(acceptFriendLink);
  const { id, displayName } = owner;
  return (
    <View className="w-full max-w-sm gap-6 self-center pt-8">
      <View className="items-center gap-3">
        <PersonAvatar person={owner} size="xl" />
        <Heading className="max-w-full text-center font-bold text-2xl">
          {friend ? t`You and ${displayName} are friends` : t`Become friends with ${displayName}?`}
        </Heading>
        <Text className="text-center text-muted-foreground">
          {t`Friends see each other’s photo and can host private meets together.`}
        </Text>
      </View>
      {friend ? (
        <Button onPress={() => router.replace(`/person/${id}`)}>{t`See their profile`}</Button>
      ) : (
        <View className="gap-2">
          <Button
            icon={UserPlus}
            loading={accept.isPending}
            onPress={() => accept.mutate({ params: { token } })}
          >
            {t`Become friends`}
          </Button>
          <Button variant="ghost" onPress={() => goBack()}>{t`Not now`}</Button>
        </View>
      )}
    </View>
  );
}

function DeadEnd(words: { title: string; message: string }) {
  const { t } = useLingui();
  return (
    <EmptyState icon={LinkIcon} {...words}>
      <Button variant="outline" onPress={() => router.replace("/friends")}>
        {t`See your friends`}
      </Button>
    </EmptyState>
  );
}

export function FriendLinkScreen(): ReactNode {
  const { t } = useLingui();
  const { token } = useLocalSearchParams<{ token: string }>();
  const account = useAccount();
  const preview = useApiQuery(previewFriendLink, { params: { token } });

  return (
    <Page title={t`Friend link`}>
      {hasCode(preview.error, "not_found") ? (
        <DeadEnd
          title={t`This link no longer works`}
          message={t`It has expired or was replaced. Ask your friend for a new one.`}
        />
      ) : (
        <QueryView query={preview}>
          {({ owner, friend }) =>
            owner.id === account.id ? (
              <DeadEnd
                title={t`This is your own link`}
                message={t`Send it to someone you would like to add.`}
              />
            ) : (
              <Offer token={token} owner={owner} friend={friend} />
            )
          }
        </QueryView>
      )}
    </Page>
  );
}
