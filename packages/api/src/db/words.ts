import { type SQL, sql } from "drizzle-orm";
import { customType } from "drizzle-orm/pg-core";

// These character ranges read the same in JavaScript and in PostgreSQL, whatever its locale.
const SIGNS = String.raw`\u0021-\u002F\u003A-\u0040\u005B-\u0060\u007B-\u007E\u00A1-\u00BF\u2010-\u2027`;
const SCRIPTS_WITHOUT_SPACES = String.raw`\u0E00-\u0E7F\u3040-\u9FFF`;
const WORD_BY_ITSELF = `([${SIGNS}${SCRIPTS_WITHOUT_SPACES}])`;

export const wordList = customType<{ data: string }>({ dataType: () => "tsvector" });

/** A word as PostgreSQL reads it inside a `tsvector` or a `tsquery`, with no parser in between. */
export function lexeme(word: string): string {
  return `'${word.replace(/['\\]/g, "$&$&")}'`;
}

/** The words of a name key, then again without apostrophes, so that "leons" finds "Leon's". */
export function wordsOf(key: SQL): SQL {
  return sql`array_to_tsvector(array_remove(string_to_array(regexp_replace(
    ${key} || ' ' || replace(${key}, '''', ''), '${sql.raw(WORD_BY_ITSELF)}', ' \\1 ', 'g'
  ), ' '), ''))`;
}

/** Matches `wordsOf` where each word of this key starts one. Signs count only in a key without words. */
export function wordQuery(key: string): SQL {
  const split = (text: string) =>
    text.replace(new RegExp(WORD_BY_ITSELF, "g"), " $1 ").split(" ").filter(Boolean);
  const words = split(key.replace(new RegExp(`[${SIGNS}]`, "g"), " "));
  const terms = (words.length > 0 ? words : split(key)).map((word) => `${lexeme(word)}:*`);
  return sql`${terms.join(" & ")}::tsquery`;
}
