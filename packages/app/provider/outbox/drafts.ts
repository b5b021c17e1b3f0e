import { getDefaultStore } from "jotai";
import type { Attempt } from "../../utils/api/attempt";
import { accountAtom } from "../kv/atoms";

/** A write that the server has not accepted yet. */
export interface Draft<Values = unknown> {
  key: string;
  values: Values;
  /** The last request sent. While it is here, the server may or may not have got it. */
  attempt?: Attempt;
  savedAt: number;
}

/** The one outbox. It survives a restart and an expired sign-in, and goes with signing out. */
export const draftsAtom = accountAtom<Record<string, Draft>>("outbox", {});

const store = getDefaultStore();

export function readDraft<Values>(key: string): Draft<Values> | undefined {
  return store.get(draftsAtom)[key] as Draft<Values> | undefined;
}

export function saveDraft<Values>(
  key: string,
  change: Pick<Draft<Values>, "values" | "attempt">,
): void {
  store.set(draftsAtom, (drafts) => ({
    ...drafts,
    [key]: { ...drafts[key], ...change, key, savedAt: Date.now() },
  }));
}

export function removeDraft(key: string): void {
  store.set(draftsAtom, ({ [key]: _removed, ...others }) => others);
}
