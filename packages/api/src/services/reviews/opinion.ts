import { opinionSchema } from "@dish/domain/reviews/submission";
import type { ReviewRecord } from "./versions";

export type OpinionField = keyof typeof opinionSchema.shape;

const opinionFields = opinionSchema.keyof().options satisfies (keyof ReviewRecord)[];

/**
 * What the author says of a dish, out of a request or a row. A field added to `opinionSchema` is so
 * saved, carried over by an edit and shown, and does not compile until it has a column.
 */
export function opinionOf<Source extends Partial<Record<OpinionField, unknown>>>(
  source: Source,
): Pick<Source, OpinionField> {
  return Object.fromEntries(opinionFields.map((field) => [field, source[field]])) as Pick<
    Source,
    OpinionField
  >;
}
