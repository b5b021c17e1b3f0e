import type { Db } from "@dish/api/db/database";
import { prepared } from "@dish/api/db/prepared";
import { vocabulary } from "@dish/api/db/schema/search";
import { glossary, isFood } from "@dish/domain/search/glossary";
import { parseQuery, type Reading, type TypedToken } from "@dish/domain/search/query";
import { correctionsOf, type KnownToken, lookupKeys } from "@dish/domain/search/spelling";
import { distinct, singularOf, withPlurals } from "@dish/domain/search/tokens";
import { sql } from "drizzle-orm";
import { either, every, isListed, type Scope, type Term, tokenTerm } from "./term";

const countBeginnings = prepared("count_beginnings", (db) =>
  db
    .select({
      token: sql<string>`typed`,
      listingCount: sql<number>`coalesce(listing_count, 0)::int`,
      foodCount: sql<number>`coalesce(food_count, 0)::int`,
    })
    .from(
      sql`unnest(${sql.placeholder("tokens")}::text[]) typed, lateral (
        select sum(listing_count) as listing_count, sum(food_count) as food_count
        from ${vocabulary} where ${vocabulary.token} between typed and typed || chr(1114111)
      ) counts`,
    ),
);

const findKnownTokens = prepared("find_known_tokens", (db) =>
  db
    .select({
      token: vocabulary.token,
      listingCount: vocabulary.listingCount,
      foodCount: vocabulary.foodCount,
    })
    .from(vocabulary)
    .where(
      sql`${vocabulary.token} = any(${sql.placeholder("tokens")}::text[])
        or ${vocabulary.spellingKeys} && ${sql.placeholder("keys")}::text[]`,
    ),
);

/** What the catalogue has of a search: the counts of its beginnings, and the whole tokens near it. */
interface Counts {
  begun: KnownToken[];
  known: KnownToken[];
}

const countOf = (token: string, counts: KnownToken[]): KnownToken =>
  counts.find((each) => each.token === token) ?? { token, listingCount: 0, foodCount: 0 };

function termOfToken({ text, isJoined, foods }: TypedToken, { begun, known }: Counts): Term {
  const whole = (token: string, scope: Scope) => tokenTerm(countOf(token, known), scope);
  const typed = countOf(text, begun);
  const isTrusted = foods?.how !== "guessed" || typed.listingCount === 0;
  const meanings = (isTrusted && foods ? foods.phrases : []).map((phrase) =>
    every(phrase.map((token) => either(withPlurals(token).map((form) => whole(form, "food"))))),
  );
  // The singular of a food may be another food, as "pâté" is of "pâtes".
  const singular = isFood(text) ? [] : [whole(singularOf(text), "anywhere")];
  // A food's name may be misspelt on a menu, but it is no slip for another food, nor for a place.
  const mayBeMeant = ({ token, foodCount }: KnownToken) =>
    !foods || (foodCount > 0 && !(foods.how === "named" && isFood(token)));
  const corrections = isJoined ? [] : correctionsOf(typed, known.filter(mayBeMeant));
  return either([
    tokenTerm(typed, "anywhere", true),
    ...singular,
    ...meanings,
    ...corrections.map((token) => whole(token, "anywhere")),
  ]);
}

/** Beside a food, a token that is no food and that no dish has is one too many: "cheap ramen". */
function termOfReading(reading: Reading, counts: Counts): Term {
  const asksForFood = reading.some(({ foods }) => foods?.how === "named");
  const terms = reading.flatMap((typed) => {
    const term = termOfToken(typed, counts);
    const isSpare =
      asksForFood && !typed.isJoined && typed.foods?.how !== "named" && !isListed(term);
    return isSpare ? [] : term;
  });
  return every(terms);
}

/** Each token may be unfinished, misspelt, split, or in the other language. A blank text has no term. */
export async function termsOfSearch(db: Db, text: string): Promise<Term[]> {
  const { readings } = parseQuery(text, glossary);
  if (readings.length === 0) return [];
  const typed = readings.flat();
  const texts = distinct(typed.map((token) => token.text));
  const foods = typed.flatMap((token) => token.foods?.phrases.flat() ?? []);
  const [begun, known] = await Promise.all([
    countBeginnings(db, { tokens: texts }),
    findKnownTokens(db, {
      tokens: distinct([...texts.map(singularOf), ...foods.flatMap(withPlurals)]),
      keys: distinct(typed.flatMap((token) => (token.isJoined ? [] : lookupKeys(token.text)))),
    }),
  ]);
  return [either(readings.map((reading) => termOfReading(reading, { begun, known })))];
}

/** Each token as it stands. */
export async function exactTerms(db: Db, tokens: string[], scope: Scope): Promise<Term[]> {
  const known = await findKnownTokens(db, { tokens, keys: [] });
  return tokens.map((token) => tokenTerm(countOf(token, known), scope));
}
