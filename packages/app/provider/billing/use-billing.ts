import { useServerInfo } from "@dish/app/utils/api/use-server-info";
import type { ServerInfo } from "@dish/domain/server/endpoints";
import type { Billing } from "./billing";
import { localBilling } from "./local-billing";

/** An app store's version goes under `store`, once the server has a verifier for its receipts. */
const billingByKind: Partial<Record<ServerInfo["billing"], Billing>> = { local: localBilling };

/** Null where nothing is for sale, and undefined until the server has said. */
export function useBilling(): Billing | null | undefined {
  const kind = useServerInfo().data?.billing;
  return kind && (billingByKind[kind] ?? null);
}
