import { expect, test } from "vitest";
import { displayNameSchema } from "./display-name";

const accepts = (name: string) => displayNameSchema.safeParse(name).success;

test.each([
  "\u034F\u034F",
  "A\u034F\u034F",
  "\u17B4\u17B5",
  "\u0301\u0301\u0301",
  "Moderator",
  "Paul (modérateur)",
  "M0derat0r",
  "Mo\u034Fderator",
  "\u0430dmin",
  "A d m i n",
  "admin1",
  "Équipe Dish Rating",
  "Support",
  "Former member",
])("%j is refused", (name) => expect(accepts(name)).toBe(false));

test.each([
  "Léa",
  "Stafford",
  "Badminton Ben",
  "Team couscous",
  "Modou",
  "李明",
  "घी",
  "Мария",
  "🍜🍜",
])("%j is accepted", (name) => expect(accepts(name)).toBe(true));
