import { setImmediate as nextTurn } from "node:timers/promises";
import { expect, test } from "vitest";
import { turns } from "./turns";

test("a newcomer waits for one job of another's backlog, and a failure frees its turn", async () => {
  const takeTurn = turns({ atOnce: 1 });
  const order: string[] = [];
  await Promise.allSettled(
    ["many", "many", "many", "one"].map((who) =>
      takeTurn(who, async () => {
        order.push(who);
        await nextTurn();
        throw new Error("failed");
      }),
    ),
  );
  expect(order).toEqual(["many", "one", "many", "many"]);
});
