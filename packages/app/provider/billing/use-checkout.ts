import { hasCode } from "@dish/app/utils/api/api-error";
import { showFailure } from "@dish/app/utils/api/show-failure";
import type { ProductId } from "@dish/domain/coins/products";
import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import type { Purchase } from "./billing";
import { useBilling } from "./use-billing";

interface CheckoutOptions<Id extends ProductId> {
  productIds: readonly Id[];
  /** Sends the receipt to the server. */
  deliver: (purchase: Purchase & { productId: Id }) => Promise<unknown>;
}

interface Checkout<Id extends ProductId> {
  /** Resolves to whether the buyer went through with it. */
  buy: UseMutationResult<boolean, unknown, Id>;
  /** Resolves to how many interrupted purchases it completed. */
  restore: UseMutationResult<number, unknown, void>;
}

/** A purchase stays with the store until the server has delivered it, so none is lost on the way. */
export function useCheckout<Id extends ProductId>({
  productIds,
  deliver,
}: CheckoutOptions<Id>): Checkout<Id> {
  const billing = useBilling();

  async function complete(purchase: Purchase): Promise<boolean> {
    const productId = productIds.find((id) => id === purchase.productId);
    if (!productId) return false;
    await deliver({ ...purchase, productId }).catch((error: unknown) => {
      // An earlier try got through, and only its answer was lost.
      if (!hasCode(error, "receipt_used")) throw error;
    });
    await billing?.finish(purchase);
    return true;
  }

  const buy = useMutation({
    mutationFn: async (productId: Id) => {
      const purchase = await billing?.purchase(productId);
      return purchase ? complete(purchase) : false;
    },
    onError: showFailure,
  });
  const restore = useMutation({
    mutationFn: async () => {
      const completed = await Promise.all(((await billing?.restore()) ?? []).map(complete));
      return completed.filter(Boolean).length;
    },
    onError: showFailure,
  });
  return { buy, restore };
}
