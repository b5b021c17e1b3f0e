import { DrizzleQueryError } from "drizzle-orm";
import { expect, it } from "vitest";
import { createLogger } from "./logger";

it("logs why a query failed, and none of its values or credentials", () => {
  const lines: string[] = [];
  const logger = createLogger("info", { write: (line) => lines.push(line) });
  const cause = Object.assign(new Error("duplicate key"), {
    code: "23505",
    detail: "Key (token)=(private-token) already exists.",
    client: { password: "private-password" },
  });
  const values = ["private-token", "a review\n    at private-line"];

  logger.error({ err: new DrizzleQueryError("insert into sessions", values, cause) }, "failed");

  expect(lines.join()).not.toContain("private-");
  expect(JSON.parse(lines.join())).toMatchObject({
    level: "error",
    err: {
      message: "Failed query: insert into sessions",
      stack: expect.arrayContaining([expect.stringContaining("logger.test.ts")]),
      cause: { message: "duplicate key", code: "23505" },
    },
  });
});
