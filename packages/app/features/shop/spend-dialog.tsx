import { coinsInWords } from "@dish/app/components/coins/words";
import { useAccount } from "@dish/app/provider/session/hooks";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { type Spend, spendCoins } from "@dish/domain/coins/endpoints";
import { Banner } from "@dish/ui/src/elements/banner";
import { ConfirmDialog } from "@dish/ui/src/elements/confirm-dialog";
import { toast } from "@dish/ui/src/elements/toast";
import { Coins } from "@dish/ui/src/icons/coins";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";

interface SpendDialogProps {
  order: Spend;
  coins: number;
  title: string;
  description: string;
  /** Toasted once it is paid for. */
  done: string;
  onClose: () => void;
}

export function SpendDialog({ order, coins, done, ...dialog }: SpendDialogProps): ReactNode {
  const { t } = useLingui();
  const left = useAccount().coins - coins;
  const spend = useApiMutation(spendCoins, {
    onSuccess: () => {
      dialog.onClose();
      toast.success(done);
    },
  });
  const price = coinsInWords(coins);
  const difference = coinsInWords(Math.abs(left));

  function showPacks() {
    dialog.onClose();
    router.replace("/shop");
  }

  return (
    <ConfirmDialog
      open
      confirmLabel={left < 0 ? t`Get coins` : t`Spend ${price}`}
      loading={spend.isPending}
      onConfirm={left < 0 ? showPacks : () => spend.mutate({ body: order })}
      {...dialog}
    >
      <Banner
        icon={Coins}
        tone={left < 0 ? "warning" : "gold"}
        message={left < 0 ? t`You are ${difference} short.` : t`You will have ${difference} left.`}
      />
    </ConfirmDialog>
  );
}
