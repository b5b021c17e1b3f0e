import { asSentence, tagWord } from "@dish/app/components/dishes/facts";
import { joinFacts } from "@dish/app/components/dishes/words";
import { formatDay, formatMoney } from "@dish/app/utils/format";
import type { Review } from "@dish/domain/reviews/review";
import { t } from "@lingui/core/macro";

/** Empty where the review gives neither. */
export function priceAndTags({
  price,
  currency,
  tags = [],
}: Partial<Pick<Review, "price" | "currency" | "tags">>): string {
  const paid = price && currency ? formatMoney(price, currency) : null;
  return asSentence(joinFacts(paid, tags.map(tagWord).join(", ")));
}

/** What the day of the meal does not already say. */
export function publicationWords({ status, eatenOn, publishedOn, editedOn }: Review): string {
  if (status !== "approved") return "";
  const published = formatDay(publishedOn);
  const edited = editedOn && formatDay(editedOn);
  return asSentence(
    joinFacts(
      publishedOn === eatenOn ? null : t`Published ${published}`,
      edited && t`edited ${edited}`,
    ),
  );
}
