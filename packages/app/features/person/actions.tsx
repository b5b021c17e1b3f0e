import { coinsInWords } from "@dish/app/components/coins/words";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { spendCoins } from "@dish/domain/coins/endpoints";
import { coinPrices } from "@dish/domain/coins/prices";
import { markInterest } from "@dish/domain/people/endpoints";
import type { Profile } from "@dish/domain/people/profile";
import { Button } from "@dish/ui/src/elements/button";
import { Text } from "@dish/ui/src/elements/text";
import { CalendarPlus } from "@dish/ui/src/icons/calendar-plus";
import { Heart } from "@dish/ui/src/icons/heart";
import { Utensils } from "@dish/ui/src/icons/utensils";
import { useIsLargeText } from "@dish/ui/src/utils/large-text";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

const IN_A_ROW = { size: "sm", className: "min-h-12 shrink grow" } as const;

function Plan({ person: { id, mutualInterest } }: { person: Profile }) {
  const { t } = useLingui();
  return (
    <Button
      icon={mutualInterest ? CalendarPlus : Utensils}
      {...IN_A_ROW}
      onPress={() => router.push(`/meet/new?withUserId=${id}`)}
    >
      {mutualInterest ? t`Plan a meet` : t`Eat together`}
    </Button>
  );
}

function MarkInterest({ person }: { person: Profile }) {
  const { t } = useLingui();
  const mark = useApiMutation(markInterest);
  return (
    <Button
      variant={person.friend ? "outline" : "primary"}
      icon={Heart}
      {...IN_A_ROW}
      loading={mark.isPending}
      onPress={() => mark.mutate({ body: { toId: person.id } })}
    >
      {t`I’m interested`}
    </Button>
  );
}

function UnlockPhoto({ personId }: { personId: string }) {
  const { t } = useLingui();
  const unlock = useApiMutation(spendCoins);
  const price = coinsInWords(coinPrices.unlock);
  return (
    <Button
      variant="outline"
      {...IN_A_ROW}
      loading={unlock.isPending}
      onPress={() => unlock.mutate({ body: { kind: "unlock", refId: personId } })}
    >
      {t`Unlock photo · ${price}`}
    </Button>
  );
}

function offersOn({ friend, mutualInterest, interested, photoUrl, photoBlurred }: Profile) {
  return {
    plan: friend || mutualInterest,
    interest: !interested,
    unlock: photoUrl !== null && photoBlurred,
  };
}

export function hasActions(person: Profile): boolean {
  return Object.values(offersOn(person)).includes(true);
}

export function ProfileActions({ person }: { person: Profile }): ReactNode {
  const { t } = useLingui();
  const offers = offersOn(person);
  return (
    <>
      <View className={useIsLargeText() ? "gap-2" : "flex-row gap-2"}>
        {offers.plan && <Plan person={person} />}
        {offers.interest && <MarkInterest person={person} />}
        {offers.unlock && <UnlockPhoto personId={person.id} />}
      </View>
      {offers.interest && (
        <Text variant="caption" className="text-center">
          {t`Premium members see your interest at once.`}
        </Text>
      )}
    </>
  );
}
