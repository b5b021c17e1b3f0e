import { withPlatform } from "@dish/api/cli/with-platform";
import { readSettings } from "@dish/api/platform/settings";
import { startServer } from "@dish/api/server/start-server";
import { createAccount } from "@dish/api/services/auth/sign-in";
import { contextOf } from "@dish/api/services/core/context";
import { startSession } from "@dish/api/services/core/sessions";
import { expect, test } from "vitest";
import { createClient } from "../support/client";
import { createPostgresDatabase, onPostgres } from "../support/database";
import { tempPaths } from "../support/temp-folder";

const tempPath = tempPaths();

test("a made-up receipt buys nothing on the platform that `serve` opens", async () => {
  const settings = readSettings({
    DATA_DIR: tempPath("data"),
    DATABASE_URL: onPostgres ? await createPostgresDatabase() : undefined,
    SECRET: "a secret for tests alone, long enough",
    LOG_LEVEL: "error",
  });

  await withPlatform({ settings }, async (platform) => {
    const context = contextOf(platform);
    const signUp = { birthDate: "1990-05-17", displayName: "Ana", usageStats: false };
    const token = await startSession(context, await createAccount(context, "ana", signUp));
    const server = await startServer(platform, { sweepEveryMs: null });
    try {
      const ana = createClient(server.origin, token);
      const answer = await ana.post("/coins/purchases", { productId: "coins-20", receipt: "any" });
      expect(answer.body).toMatchObject({ status: 403, code: "nothing_for_sale" });
      expect((await ana.ok("GET", "/account")).coins).toBe(0);
      expect(await ana.ok("GET", "/server-info")).toMatchObject({ billing: "none", demo: null });
    } finally {
      await server.stop();
    }
  });
});
