import { type Atom, atom, type SetStateAction, type WritableAtom } from "jotai";
import { readStored, writeStored } from "./storage";

export type StoredAtom<Value> = WritableAtom<Value, [SetStateAction<Value>], void>;

interface Scope {
  prefix: string;
}

/** Where the signed-in account's values are kept. Each session sets a new one. */
export const accountScopeAtom = atom<Scope | null>(null);
const deviceScopeAtom = atom<Scope>({ prefix: "device/" });

function storedAtom<Value>(
  scopeAtom: Atom<Scope | null>,
  key: string,
  initial: Value,
): StoredAtom<Value> {
  const read = (scope: Scope | null) => (scope && readStored<Value>(scope.prefix + key)) ?? initial;
  const holderAtom = atom((get) => atom(read(get(scopeAtom))));

  return atom(
    (get) => get(get(holderAtom)),
    (get, set, update) => {
      const scope = get(scopeAtom);
      if (!scope) return;
      // Updates start from the storage, which another browser tab may have changed.
      const value = update instanceof Function ? update(read(scope)) : update;
      writeStored(scope.prefix + key, value);
      set(get(holderAtom), value);
    },
  );
}

/** A JSON value that belongs to the signed-in account, and is erased when they sign out. */
export function accountAtom<Value>(key: string, initial: Value): StoredAtom<Value> {
  return storedAtom(accountScopeAtom, key, initial);
}

/** A JSON value that belongs to the device, whoever is signed in. */
export function deviceAtom<Value>(key: string, initial: Value): StoredAtom<Value> {
  return storedAtom(deviceScopeAtom, key, initial);
}
