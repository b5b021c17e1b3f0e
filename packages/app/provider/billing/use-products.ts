import type { Product } from "@dish/domain/coins/products";
import { skipToken, type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useBilling } from "./use-billing";

/** Empty where nothing is for sale. */
export function useProducts(): UseQueryResult<Product[]> {
  const billing = useBilling();
  return useQuery({
    queryKey: ["billing-products", Boolean(billing)],
    queryFn: billing === undefined ? skipToken : async () => (await billing?.listProducts()) ?? [],
  });
}
