import { joinFacts, reviewCountWords } from "@dish/app/components/dishes/words";
import { formatInstant } from "@dish/app/utils/format";
import type { PersonRecord } from "@dish/domain/people/record";
import { plural, t } from "@lingui/core/macro";

const unbroken = (words: string) => words.replaceAll(" ", "\u00A0");

export function memberSinceWords({
  memberSince,
  newcomer,
}: Pick<PersonRecord, "memberSince" | "newcomer">): string {
  if (newcomer) return t`New this week`;
  const start = new Date(memberSince);
  const year = start.getUTCFullYear() === new Date().getFullYear() ? undefined : "numeric";
  const month = formatInstant(start, { month: year ? "short" : "long", year, timeZone: "UTC" });
  return t`Since ${month}`;
}

/** "Since March · 48 reviews · 6 meals". */
export function recordWords(record: PersonRecord): string {
  const { reviewCount, meals } = record;
  return joinFacts(
    memberSinceWords(record),
    reviewCount > 0 ? unbroken(reviewCountWords(reviewCount)) : t`no reviews yet`,
    meals > 0 && unbroken(plural(meals, { one: "# meal", other: "# meals" })),
  );
}
