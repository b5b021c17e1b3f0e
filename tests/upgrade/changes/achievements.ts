import { type Change, objectsIn } from "../support/compare";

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
    why: "“Other” has no stamp",
    path: /^\/account\/passport/,
    adjust({ released }) {
      for (const list of objectsIn(released.body)) {
        list.items &&= list.items.filter(({ cuisine }) => cuisine !== "other");
      }
    },
  },
];
