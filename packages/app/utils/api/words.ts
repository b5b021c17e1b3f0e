import type { ProblemBody } from "@dish/domain/http/problems";

/** One sentence for each error code of an area. Functions, so the language is the current one. */
export type ProblemWords<Problems> = Record<keyof Problems, (problem: ProblemBody) => string>;
