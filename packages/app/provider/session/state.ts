import type { Account } from "@dish/domain/account/account";
import { atom, getDefaultStore } from "jotai";

export interface Session {
  token: string;
  account: Account;
}

/** Undefined until the stored session has been read. */
export const currentSessionAtom = atom<Session | null | undefined>(undefined);

/** Set once the server refuses this version of the app. */
export const updateRequiredAtom = atom(false);

export function currentSession(): Session | null {
  return getDefaultStore().get(currentSessionAtom) ?? null;
}
