import { refetchScreens } from "@dish/app/provider/query/client";
import { useAccount } from "@dish/app/provider/session/hooks";
import { isPremium } from "@dish/domain/coins/premium";
import { DAY_MS, SECOND_MS } from "@dish/domain/time/durations";
import { useEffect, useReducer } from "react";

/** Null unless Premium is running. When it ends, what it showed is read again. */
export function usePremiumEnd(): Date | null {
  const { premiumUntil } = useAccount();
  const [, lookAgain] = useReducer((looks: number) => looks + 1, 0);
  const end = premiumUntil && isPremium(premiumUntil, new Date()) ? new Date(premiumUntil) : null;

  useEffect(() => {
    if (!end) return;
    // A timer cannot wait for a month, and the server's clock may be a little behind.
    const waitMs = Math.min(end.getTime() - Date.now() + SECOND_MS, DAY_MS);
    const timer = setTimeout(() => {
      lookAgain();
      refetchScreens();
    }, waitMs);
    return () => clearTimeout(timer);
  });

  return end;
}
