import type { Account } from "@dish/domain/account/account";
import { useAtomValue } from "jotai";
import { useRef } from "react";
import { type Session, sessionAtom } from "./state";

/** Null when signed out, and undefined for the first render, before the stored one is read. */
export function useSession(): Session | null | undefined {
  return useAtomValue(sessionAtom);
}

/** For screens behind the sign-in. */
export function useAccount(): Account {
  const account = useSession()?.account;
  // A dialog in a portal renders once more after signing out, before it is removed.
  const latest = useRef(account);
  latest.current = account ?? latest.current;
  if (!latest.current) throw new Error("useAccount needs a signed-in person");
  return latest.current;
}
