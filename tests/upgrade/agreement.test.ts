import { expect, inject, test } from "vitest";
import { answersOn, readsOf } from "./support/compare";
import { recording } from "./support/world";

const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const forms = Object.keys(inject("serverUrls"));
const releasedIds = new Set(JSON.stringify(recording).match(UUID));

/** An upgrade draws them at random. */
const withoutNewIds = (answer) =>
  JSON.parse(JSON.stringify(answer).replace(UUID, (id) => (releasedIds.has(id) ? id : "a new id")));

test.runIf(forms.length > 1)("the forms give the same answers, new fields included", async () => {
  for (const area of new Set(recording.reads.map((read) => read.area))) {
    const [first, ...others] = await Promise.all(forms.map((form) => answersOn(form, area)));
    for (const [index, { as, path }] of readsOf(area).entries()) {
      for (const [other, answers] of others.entries()) {
        expect
          .soft(withoutNewIds(answers[index]), `${forms[other + 1]}, ${as}: ${path}`)
          .toEqual(withoutNewIds(first[index]));
      }
    }
  }
});
