import { coinsInWords } from "@dish/app/components/coins/words";
import { useAccount } from "@dish/app/provider/session/hooks";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { type Spend, spendCoins } from "@dish/domain/coins/endpoints";
import { Banner } from "@dish/ui/src/elements/banner";
import { ConfirmDialog } from "@dish/ui/src/elements/confirm-dialog";
import { Dialog } from "@dish/ui/src/elements/dialog";
import { toast } from "@dish/ui/src/elements/toast";
import { Coins } from "@dish/ui/src/icons/coins";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { CoinPacks } from "./coin-packs";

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
    handles: ["offline"],
    onSuccess: () => {
      dialog.onClose();
      toast.success(done);
    },
  });
  const price = coinsInWords(coins);
  const difference = coinsInWords(Math.abs(left));

  // The balance may already show the spend whose answer was lost.
  const needsRetry = spend.error?.isTemporary ?? false;

  if (left < 0 && (spend.isIdle || (spend.isError && !needsRetry))) {
    return (
      <Dialog open {...dialog}>
        <Banner icon={Coins} tone="warning" message={t`You are ${difference} short.`} />
        <CoinPacks />
      </Dialog>
    );
  }
  return (
    <ConfirmDialog
      open
      confirmLabel={needsRetry ? t`Retry` : t`Spend ${price}`}
      loading={spend.isPending}
      onConfirm={() => spend.mutate({ body: order })}
      {...dialog}
    >
      <Banner
        icon={Coins}
        tone={needsRetry ? "warning" : "gold"}
        message={
          needsRetry
            ? t`No answer came, so this may have gone through. Retrying never charges twice.`
            : spend.isPending
              ? t`Spending ${price}…`
              : t`You will have ${difference} left.`
        }
      />
    </ConfirmDialog>
  );
}
