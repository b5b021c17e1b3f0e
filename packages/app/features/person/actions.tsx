import { coinsInWords } from "@dish/app/components/coins/words";
import { InviteToMeet } from "@dish/app/components/meets/invite-to-meet";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { spendCoins } from "@dish/domain/coins/endpoints";
import { coinPrices } from "@dish/domain/coins/prices";
import { markInterest, withdrawInterest } from "@dish/domain/people/endpoints";
import type { Profile } from "@dish/domain/people/profile";
import { Banner } from "@dish/ui/src/elements/banner";
import { Button } from "@dish/ui/src/elements/button";
import { CalendarPlus } from "@dish/ui/src/icons/calendar-plus";
import { Check } from "@dish/ui/src/icons/check";
import { Heart } from "@dish/ui/src/icons/heart";
import { LockOpen } from "@dish/ui/src/icons/lock-open";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

function Interest({ person }: { person: Profile }) {
  const { t } = useLingui();
  const { id, displayName } = person;
  const mark = useApiMutation(markInterest);
  const withdraw = useApiMutation(withdrawInterest);

  if (!person.interested) {
    return (
      <Button
        icon={Heart}
        loading={mark.isPending}
        onPress={() => mark.mutate({ body: { toId: id } })}
      >
        {t`I’m interested`}
      </Button>
    );
  }
  const action = (
    <Button
      variant="ghost"
      size="sm"
      loading={withdraw.isPending}
      onPress={() => withdraw.mutate({ params: { id } })}
    >
      {t({ message: "Withdraw", context: "interest" })}
    </Button>
  );
  if (!person.mutualInterest) {
    return (
      <Banner
        icon={Check}
        title={t`You are interested`}
        message={t`If ${displayName} is too, you will both be told.`}
        action={action}
      />
    );
  }
  return (
    <>
      <Banner
        tone="rose"
        icon={Heart}
        title={t`Mutual interest`}
        message={t`Pick a dish and a time for the two of you.`}
        action={action}
      />
      <Button icon={CalendarPlus} onPress={() => router.push(`/meet/new?withUserId=${id}`)}>
        {t`Plan a meet`}
      </Button>
    </>
  );
}

function UnlockPhoto({ personId }: { personId: string }) {
  const { t } = useLingui();
  const unlock = useApiMutation(spendCoins);
  const price = coinsInWords(coinPrices.unlock);
  return (
    <Button
      variant="outline"
      icon={LockOpen}
      loading={unlock.isPending}
      onPress={() => unlock.mutate({ body: { kind: "unlock", refId: personId } })}
    >
      {t`Unlock photo · ${price}`}
    </Button>
  );
}

export function ProfileActions({ person }: { person: Profile }): ReactNode {
  return (
    <View className="gap-2">
      <Interest person={person} />
      {person.photoUrl && person.photoBlurred ? <UnlockPhoto personId={person.id} /> : null}
      <InviteToMeet person={person} />
    </View>
  );
}
