import { addMs, DAY_MS } from "@dish/domain/time/durations";

export function isPremium(premiumUntil: Date | string | null, now: Date): boolean {
  return premiumUntil !== null && new Date(premiumUntil) > now;
}

export function extendedPremium(premiumUntil: Date | null, days: number, now: Date): Date {
  return addMs(premiumUntil && premiumUntil > now ? premiumUntil : now, days * DAY_MS);
}
