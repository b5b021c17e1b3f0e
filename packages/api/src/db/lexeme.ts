/** A word as PostgreSQL reads it inside a `tsvector` or a `tsquery`, with no parser in between. */
export function lexeme(word: string): string {
  return `'${word.replace(/['\\]/g, "$&$&")}'`;
}
