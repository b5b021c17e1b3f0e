import { type Change, objectsIn } from "../support/compare";
import { meets } from "../support/world";

export const changes: Change[] = [
  {
    why: "The ladders have more rungs, listed among the released twelve",
    path: /^\/account\/(achievements|export)$/,
    adjust({ released, today }) {
      const member = "achievements" in released.body ? "achievements" : "items";
      const listed = today.body[member];
      if (!listed) return;
      today.body[member] = released.body[member].map(({ code }) =>
        listed.find((one) => one.code === code),
      );
    },
  },
  {
    why: "Ana is paid for a new rung that she had already reached",
    path: /^\/account(\/export|\/coin-transactions)?$/,
    adjust({ released, today, as }) {
      if (as !== "ana") return;
      for (const holder of objectsIn(released.body))
        if ("premiumUntil" in holder && "coins" in holder) holder.coins += 10;
      for (const member of ["items", "coinTransactions"]) {
        today.body[member] &&= today.body[member].filter(({ refId }) => refId !== "tastemaker-3");
      }
    },
  },
  {
    why: "Of two meals to come on one day, only the first promises a type",
    path: /^\/account\/(achievements|export|achievements\/host-of-all\/evidence)$/,
    adjust({ released, as }) {
      for (const item of objectsIn(released.body)) {
        if (as === "ben" && item.code === "host-of-all" && "pending" in item) item.pending = 2;
        if (as === "ana" && item.id === meets.askedCoHost && item.verdict)
          item.verdict = "same_day";
      }
    },
  },
  {
    why: "A profile photo that waits to replace another promises no further picture",
    path: /^\/account\/(achievements|export)$/,
    adjust({ released, as }) {
      for (const item of objectsIn(released.body)) {
        if (as === "ben" && item.code === "photos-10" && "pending" in item) item.pending -= 1;
      }
    },
  },
  {
    why: "“Other” has no stamp",
    path: /^\/account\/passport/,
    adjust({ released }) {
      for (const list of objectsIn(released.body)) {
        list.items &&= list.items.filter(({ cuisine }) => cuisine !== "other");
      }
    },
  },
];
