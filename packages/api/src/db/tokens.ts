import { customType } from "drizzle-orm/pg-core";

export const tokenList = customType<{ data: string }>({ dataType: () => "tsvector" });

/** A token as PostgreSQL reads it inside a `tsvector` or a `tsquery`, with no parser in between. */
export function lexeme(token: string): string {
  return `'${token.replace(/['\\]/g, "$&$&")}'`;
}

/** A `tsquery` that every one of these must meet. */
export function allOf(queries: string[]): string {
  return queries.map((query) => `(${query})`).join(" & ");
}

export function anyOf(queries: string[]): string {
  return [...new Set(queries)].join(" | ");
}
