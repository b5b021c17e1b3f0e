import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { withdrawInterest } from "@dish/domain/people/endpoints";
import type { Profile } from "@dish/domain/people/profile";
import { Banner } from "@dish/ui/src/elements/banner";
import { Button } from "@dish/ui/src/elements/button";
import { Check } from "@dish/ui/src/icons/check";
import { Heart } from "@dish/ui/src/icons/heart";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

export function InterestState({ person }: { person: Profile }): ReactNode {
  const { t } = useLingui();
  const { id, displayName } = person;
  const withdraw = useApiMutation(withdrawInterest);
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
  return person.mutualInterest ? (
    <Banner
      tone="rose"
      icon={Heart}
      title={t`Mutual interest`}
      message={t`Pick a dish and a time for the two of you.`}
      action={action}
    />
  ) : (
    <Banner
      icon={Check}
      title={t`You are interested`}
      message={t`If ${displayName} is too, you will both be told. With Premium, they can already see it.`}
      action={action}
    />
  );
}
