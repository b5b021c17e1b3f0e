import pg from "pg";
import { errorCodeOf } from "./errors";

const INSUFFICIENT_PRIVILEGE = "42501";

/** What to do about the refusals that are usual on a managed database. */
export function remedyFor(error: unknown, url: string): string | undefined {
  const code = errorCodeOf(error) ?? "";
  if (/CERT|UNABLE_TO_VERIFY/.test(code)) {
    return "Unlike psql, this checks the server's certificate whatever the sslmode. Add &sslrootcert=FILE with your provider's CA, or &uselibpqcompat=true to read sslmode as psql does.";
  }
  if (code !== INSUFFICIENT_PRIVILEGE) return undefined;
  const { user = "", database = "" } = new pg.Client(url);
  const [role, name] = [user, database].map(pg.escapeIdentifier);
  return `As the database's owner, connect to it and run: grant connect, create on database ${name} to ${role}; grant usage, create on schema public to ${role};`;
}
