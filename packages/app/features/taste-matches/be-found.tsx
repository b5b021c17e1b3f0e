import { useAccount } from "@dish/app/provider/session/hooks";
import { rememberAccount } from "@dish/app/provider/session/session";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { updateAccount } from "@dish/domain/account/endpoints";
import { Button } from "@dish/ui/src/elements/button";
import { Card, ListCard } from "@dish/ui/src/elements/card";
import { Heading, Text } from "@dish/ui/src/elements/text";
import { Switch } from "@dish/ui/src/elements/toggles";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";

/** A question the first time, and a switch ever after. */
export function BeFound(): ReactNode {
  const { t } = useLingui();
  const { discoverable, discoverableChosen } = useAccount();
  const update = useApiMutation(updateAccount, { onSuccess: (saved) => rememberAccount(saved) });
  const choose = (chosen: boolean) => update.mutate({ body: { discoverable: chosen } });

  if (discoverableChosen) {
    return (
      <ListCard>
        <Switch
          label={t`Let them find me`}
          hint={discoverable ? t`You appear in their list too` : t`You appear in nobody’s list`}
          checked={discoverable}
          disabled={update.isPending}
          onCheckedChange={choose}
        />
      </ListCard>
    );
  }
  return (
    <Card>
      <Heading className="text-base">{t`May they find you too?`}</Heading>
      <Text variant="muted">
        {t`People who rate dishes as you do would see your name and a dish that you agree on. Your photo stays blurred as it is elsewhere, and nobody sees where you live.`}
      </Text>
      <View className="flex-row flex-wrap gap-2 pt-1">
        <Button className="grow" disabled={update.isPending} onPress={() => choose(true)}>
          {t`Let them find me`}
        </Button>
        <Button
          variant="outline"
          className="grow"
          disabled={update.isPending}
          onPress={() => choose(false)}
        >
          {t`No thanks`}
        </Button>
      </View>
    </Card>
  );
}
