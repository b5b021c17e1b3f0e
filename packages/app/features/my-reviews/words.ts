import { joinFacts } from "@dish/app/components/dishes/words";
import { formatInstant } from "@dish/app/utils/format";
import type { DiarySummary, Visit } from "@dish/domain/reviews/visit";
import { plural, t } from "@lingui/core/macro";

/** With its year, unless that is this one. */
export function monthName(month: string): string {
  const year = month.startsWith(String(new Date().getFullYear())) ? undefined : "numeric";
  return formatInstant(`${month}-15T12:00:00Z`, { month: "long", year });
}

export function monthWords({ visits, newCuisines }: DiarySummary["months"][number]): string {
  return joinFacts(
    plural(visits, { one: "# plate", other: "# plates" }),
    newCuisines > 0 ? plural(newCuisines, { one: "# new cuisine", other: "# new cuisines" }) : null,
  );
}

export function timeWords({ time }: Visit): string | null {
  if (time < 2) return null;
  if (time === 2) return t`2nd time`;
  return time === 3 ? t`3rd time` : t`visit ${time}`;
}

/** Nothing for a visit that is simply approved. */
export function stateWords({ status, correction }: Visit): string | null {
  if (status === "pending") return t`Being checked`;
  if (status === "rejected") return t`Not published`;
  if (!correction) return null;
  return correction.status === "pending" ? t`Edit waiting` : t`Edit refused`;
}
