import { accountAtom } from "@dish/app/provider/kv/atoms";
import type { Attempt } from "@dish/app/utils/api/attempt";
import { getDefaultStore } from "jotai";

/** A write that the server has not accepted yet. */
export interface Draft<Values = unknown> {
  key: string;
  values: Values;
  /** The last request sent. While it is here, the server may or may not have got it. */
  attempt?: Attempt;
}

/** The one outbox, oldest first. It survives a restart and an expired sign-in, but not signing out. */
export const draftsAtom = accountAtom<Record<string, Draft>>("outbox", {});

const store = getDefaultStore();

export function readDraft<Kind extends Draft>(key: string): Kind | undefined {
  return store.get(draftsAtom)[key] as Kind | undefined;
}

/** What is left out stays as it was. */
export function saveDraft<Kind extends Draft>(draft: Kind): void {
  store.set(draftsAtom, (drafts) => ({
    ...drafts,
    [draft.key]: { ...drafts[draft.key], ...draft },
  }));
}

/** Gives the draft as changed, or nothing if it has been sent or discarded meanwhile. */
export function updateDraft<Kind extends Draft>(
  key: string,
  change: (draft: Kind) => Partial<Kind>,
): Kind | undefined {
  store.set(draftsAtom, (drafts) => {
    const draft = drafts[key] as Kind | undefined;
    return draft ? { ...drafts, [key]: { ...draft, ...change(draft) } } : drafts;
  });
  return readDraft(key);
}

export function removeDraft(key: string): void {
  store.set(draftsAtom, ({ [key]: _removed, ...others }) => others);
}
