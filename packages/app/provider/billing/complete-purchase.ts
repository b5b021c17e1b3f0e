import { hasCode } from "@dish/app/utils/api/api-error";
import { call } from "@dish/app/utils/api/call";
import { subscribe } from "@dish/domain/business/endpoints";
import { purchaseCoins } from "@dish/domain/coins/endpoints";
import { coinPackIds, subscriptionProductIds } from "@dish/domain/coins/products";
import type { Billing, Purchase } from "./billing";

async function deliver({ productId, receipt }: Purchase): Promise<void> {
  const pack = coinPackIds.find((id) => id === productId);
  const plan = subscriptionProductIds.find((id) => id === productId);
  if (pack) await call(purchaseCoins, { body: { productId: pack, receipt } });
  if (plan) await call(subscribe, { body: { productId: plan, receipt } });
}

/** A purchase stays with the store until the server has delivered it, so none is lost on the way. */
export async function completePurchase(billing: Billing, purchase: Purchase): Promise<void> {
  await deliver(purchase).catch((error: unknown) => {
    // An earlier try got through, and only its answer was lost.
    if (!hasCode(error, "receipt_used")) throw error;
  });
  await billing.finish(purchase);
}

/** Gives how many were paid for and not yet delivered. */
export async function completeInterrupted(billing: Billing): Promise<number> {
  const interrupted = await billing.restore();
  await Promise.all(interrupted.map((purchase) => completePurchase(billing, purchase)));
  return interrupted.length;
}
