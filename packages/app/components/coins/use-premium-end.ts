import { useAccount } from "@dish/app/provider/session/hooks";
import { isPremium } from "@dish/domain/coins/premium";

/** Null unless Premium is running. */
export function usePremiumEnd(): Date | null {
  const { premiumUntil } = useAccount();
  return premiumUntil && isPremium(premiumUntil, new Date()) ? new Date(premiumUntil) : null;
}
