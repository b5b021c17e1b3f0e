import { isPremium } from "@dish/domain/coins/premium";
import { useAccount } from "../../provider/session/hooks";

/** Null unless Premium is running. */
export function usePremiumEnd(): Date | null {
  const { premiumUntil } = useAccount();
  return premiumUntil && isPremium(premiumUntil, new Date()) ? new Date(premiumUntil) : null;
}
