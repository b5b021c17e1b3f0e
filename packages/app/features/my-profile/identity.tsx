import { PersonAvatar } from "@dish/app/components/people/avatar";
import { useAccount } from "@dish/app/provider/session/hooks";
import { checkedParts, foldedBio } from "@dish/domain/account/changes";
import { Button } from "@dish/ui/src/elements/button";
import { IconButton } from "@dish/ui/src/elements/icon-button";
import { Heading, Text } from "@dish/ui/src/elements/text";
import { Eye } from "@dish/ui/src/icons/eye";
import { Pencil } from "@dish/ui/src/icons/pencil";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { CheckState } from "./check-state";

export function Identity(): ReactNode {
  const { t } = useLingui();
  const account = useAccount();
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-4">
        <PersonAvatar person={account} size="lg" />
        <View className="flex-1 gap-0.5">
          <Heading className="text-xl">{account.displayName}</Heading>
          <Text variant="muted">
            {account.bio
              ? foldedBio(account.bio)
              : t`Add a bio and a photo, so people know who they would eat with.`}
          </Text>
        </View>
      </View>
      {checkedParts.map((part) => (
        <CheckState key={part} of={part} />
      ))}
      <View className="flex-row items-center gap-2">
        <Button
          variant="outline"
          icon={Pencil}
          className="flex-1"
          onPress={() => router.push("/edit-profile")}
        >
          {t`Edit profile`}
        </Button>
        <IconButton
          variant="outline"
          icon={Eye}
          label={t`See your public profile`}
          onPress={() => router.push(`/person/${account.id}`)}
        />
      </View>
    </View>
  );
}
