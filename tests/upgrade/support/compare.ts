import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, inject, test } from "vitest";
import { type Answer, readWhole } from "./fixture";
import { person, recording } from "./world";

/** One way in which today's answers are meant to differ. Each file in `changes/` lists some. */
export interface Change {
  why: string;
  /** The addresses that it concerns, query included. A repeated write is `POST /reviews`. */
  path: RegExp;
  /** Edits `released` into what is expected now, or takes out of `today` what is rightly new. */
  adjust(answers: { released: Answer; today: Answer; as: string; path: string }): void;
}

const changes = Object.values(
  import.meta.glob<Change[]>("../changes/*.ts", { eager: true, import: "changes" }),
).flat();

export const readsOf = (area: string) => recording.reads.filter((read) => read.area === area);

/** Every object in an answer, at any depth. */
export function objectsIn(value) {
  if (typeof value !== "object" || value === null) return [];
  return [...(Array.isArray(value) ? [] : [value]), ...Object.values(value).flatMap(objectsIn)];
}

/** Today's answer may have more fields. A list has the same items, in the same order. */
export function expectKept(as: string, path: string, recorded: Answer, today: Answer) {
  const released = structuredClone({ status: recorded.status, body: recorded.body });
  for (const change of changes) {
    if (change.path.test(path)) change.adjust({ released, today, as, path });
  }
  expect.soft(today, `${as}: ${path}`).toMatchObject(released);
}

/** Today's answers to an area's recorded reads, asked once in a run. */
export async function answersOn(form: string, area: string): Promise<Answer[]> {
  const file = join(inject("scratch"), `${form}-${area}.json`);
  if (!existsSync(file)) {
    const answers: Answer[] = [];
    for (const { as, path } of readsOf(area)) answers.push(await readWhole(person(as, form), path));
    writeFileSync(file, JSON.stringify(answers));
  }
  return JSON.parse(readFileSync(file, "utf8"));
}

export function testRecordedReads(area: string) {
  test(`${area}: everyone reads what the release answered`, async () => {
    const answers = await answersOn(inject("form"), area);
    expect(answers).not.toEqual([]);
    for (const [index, read] of readsOf(area).entries()) {
      expectKept(read.as, read.path, read, answers[index]);
    }
  });
}
