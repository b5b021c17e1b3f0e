import type { Account } from "@dish/domain/account/account";
import { useAtomValue } from "jotai";
import { useRef } from "react";
import { currentSessionAtom, type Session } from "./state";

/** Null when signed out, and undefined for the first render, before the stored one is read. */
export function useCurrentSession(): Session | null | undefined {
  return useAtomValue(currentSessionAtom);
}

/** For screens behind the sign-in. */
export function useAccount(): Account {
  const account = useCurrentSession()?.account;
  // A dialog in a portal renders once more after signing out, before it is removed.
  const latest = useRef(account);
  latest.current = account ?? latest.current;
  if (!latest.current) throw new Error("useAccount needs a signed-in person");
  return latest.current;
}
