import type { SubscriptionProductId } from "@dish/domain/coins/products";
import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";

export const planNames: Record<SubscriptionProductId, MessageDescriptor> = {
  "owner-monthly": msg`Monthly subscription`,
  "owner-yearly": msg`Yearly subscription`,
};
