import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { spendCoins } from "@dish/domain/coins/endpoints";
import { coinPrices } from "@dish/domain/coins/prices";
import type { Person } from "@dish/domain/people/person";
import { Button } from "@dish/ui/src/elements/button";
import { toast } from "@dish/ui/src/elements/toast";
import { Coins } from "@dish/ui/src/icons/coins";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

export interface InviteButtonProps {
  meetId: string;
  person: Pick<Person, "id" | "displayName">;
  /** Closes the dialog around the button, which must not cover the Shop when coins are short. */
  onClose: () => void;
  onSent?: () => void;
}

export function InviteButton({ meetId, person, onClose, onSent }: InviteButtonProps): ReactNode {
  const { t } = useLingui();
  const name = person.displayName;
  const price = coinPrices.invite;
  const invite = useApiMutation(spendCoins, {
    onSuccess: () => {
      toast.success(t`Invitation sent to ${name}`);
      onSent?.();
    },
    onError: ({ code }) => code === "insufficient_coins" && onClose(),
  });
  return (
    <Button
      variant="outline"
      size="sm"
      icon={Coins}
      aria-label={t`Invite ${name} for ${price} coins`}
      loading={invite.isPending}
      onPress={() => invite.mutate({ body: { kind: "invite", refId: person.id, meetId } })}
    >
      {t`Invite · ${price}`}
    </Button>
  );
}
