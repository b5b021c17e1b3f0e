import type { Change } from "../support/compare";

export const changes: Change[] = [
  {
    why: "Saved dishes are exported in the order saved, where the release had none",
    path: /^\/account\/export$/,
    adjust({ released, today }) {
      for (const { body } of [released, today])
        body.wantToTry?.sort((one, other) => one.dishId.localeCompare(other.dishId));
    },
  },
];
