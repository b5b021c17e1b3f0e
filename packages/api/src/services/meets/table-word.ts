import { randomInt } from "node:crypto";

/** Each is spelt alike in English and French, and is easy to say across a room. */
const WORDS = `Paprika Wasabi Kiwi Risotto Nougat Caramel Olive Pesto Tapioca Quinoa Tofu Cacao
  Praline Sorbet Curry Melon Bagel Biscuit Brioche Fondue Harissa Kumquat Miso Muffin
  Nectar Polenta Ricotta Salsa Tapas Tiramisu Yuzu Meringue`.split(/\s+/);

export function newTableWord(): string {
  return `${WORDS[randomInt(WORDS.length)]} ${randomInt(10, 100)}`;
}
