import { reconnections } from "@dish/app/provider/live/events";
import { useAccount } from "@dish/app/provider/session/hooks";
import { ApiError } from "@dish/app/utils/api/api-error";
import { apiFailures } from "@dish/app/utils/api/call";
import { showFailure } from "@dish/app/utils/api/show-failure";
import { useSingleMutation } from "@dish/app/utils/api/use-single-mutation";
import type { ProductId } from "@dish/domain/coins/products";
import { SECOND_MS } from "@dish/domain/time/durations";
import { toast } from "@dish/ui/src/elements/toast";
import { t } from "@lingui/core/macro";
import type { UseMutationResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { completeInterrupted, completePurchase } from "./complete-purchase";
import { useBilling } from "./use-billing";

interface Checkout<Id extends ProductId> {
  buy: UseMutationResult<boolean, unknown, Id>;
  restore: UseMutationResult<number, unknown, void>;
}

const TRY_AGAIN_MS = 20 * SECOND_MS;

const announceArrival = () => toast.success(t`Your purchase has arrived.`);

function explainFailure(error: unknown): void {
  if (error instanceof ApiError && error.isTemporary) {
    toast.error(
      t`Your payment is safe, but the server did not answer. Trying again costs nothing.`,
    );
  } else {
    showFailure(error);
  }
}

export function useCheckout<Id extends ProductId>(onBought: (id: Id) => void): Checkout<Id> {
  const billing = useBilling();
  const buyerId = useAccount().id;
  const buy = useSingleMutation<boolean, unknown, Id>({
    mutationFn: async (productId) => {
      if (!billing) return false;
      const paid = (await billing.restore()).find((earlier) => earlier.productId === productId);
      const purchase = paid ?? (await billing.purchase(productId, buyerId));
      if (purchase) await completePurchase(billing, purchase);
      return purchase !== null;
    },
    onSuccess: (isBought, productId) => isBought && onBought(productId),
    onError: explainFailure,
  });
  const restore = useSingleMutation<number, unknown, void>({
    mutationFn: async () => (billing ? completeInterrupted(billing) : 0),
    onSuccess: (count) =>
      count > 0 ? announceArrival() : toast.info(t`There was nothing to restore.`),
    onError: explainFailure,
  });
  return { buy, restore };
}

/** Delivers what was paid for and interrupted, whenever the server is reached again. */
export function useInterruptedPurchases(): void {
  const billing = useBilling();
  useEffect(() => {
    if (!billing) return;
    const complete = () =>
      void completeInterrupted(billing).then(
        (count) => count > 0 && announceArrival(),
        () => undefined,
      );
    complete();
    let later: ReturnType<typeof setTimeout> | undefined;
    const stopReconnections = reconnections.listen(complete);
    // One dropped answer leaves the socket open, and so brings no reconnection.
    const stopFailures = apiFailures.listen(({ isTemporary }) => {
      if (!isTemporary) return;
      clearTimeout(later);
      later = setTimeout(complete, TRY_AGAIN_MS);
    });
    return () => {
      clearTimeout(later);
      stopReconnections();
      stopFailures();
    };
  }, [billing]);
}
