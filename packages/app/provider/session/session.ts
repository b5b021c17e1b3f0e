import { accountScopeAtom } from "@dish/app/provider/kv/atoms";
import { readStored, removeStoredUnder, writeStored } from "@dish/app/provider/kv/storage";
import { queryClient } from "@dish/app/provider/query/client";
import { openOfflineCache } from "@dish/app/provider/query/offline-cache";
import { call } from "@dish/app/utils/api/call";
import { createChannel } from "@dish/app/utils/channel";
import type { Account } from "@dish/domain/account/account";
import { endSession } from "@dish/domain/auth/endpoints";
import { getDefaultStore } from "jotai";
import { currentSession, currentSessionAtom, type Session } from "./state";
import { deleteToken, readToken, writeToken } from "./token-store";

/** Each keeps its own session, so one browser can be diner and moderator at once. */
export type Client = "app" | "website";

/** An expired session keeps its drafts for the next sign-in. Signing out erases them. */
type Reason = "signed_out" | "expired";

const store = getDefaultStore();
const sessionEnds = createChannel<{ reason: Reason; accountId: string }>();
let client: Client = "app";
let lastAccount: Account | undefined;
let eraseOfflineCache: (() => void) | undefined;

const tokenKey = () => `${client}.token`;
const accountKey = () => `${client}/account`;
const prefixOf = (account: Account) => `${client}/${account.id}/`;

/** Runs while the ending session's stored values can still be read. */
export const onSessionEnd = sessionEnds.listen;

function enter(session: Session): void {
  lastAccount = session.account;
  const prefix = prefixOf(session.account);
  store.set(accountScopeAtom, { prefix });
  eraseOfflineCache = openOfflineCache(queryClient, `${prefix}cache`);
  store.set(currentSessionAtom, session);
}

export function restoreSession(as: Client): void {
  if (store.get(currentSessionAtom) !== undefined) return;
  client = as;
  const account = readStored<Account>(accountKey());
  // A token can outlive a reinstall in the iOS keychain. The stored account cannot.
  const token = account && readToken(tokenKey());
  if (account && token) enter({ token, account });
  else store.set(currentSessionAtom, null);
}

export function startSession(session: Session): void {
  forgetSession("expired");
  writeToken(tokenKey(), session.token);
  writeStored(accountKey(), session.account);
  enter(session);
}

export function rememberAccount(account: Account): void {
  const session = currentSession();
  if (session?.account.id !== account.id) return;
  writeStored(accountKey(), account);
  store.set(currentSessionAtom, { ...session, account });
}

/**
 * Ends the session on this device, when the server has already ended it. Closing an account can
 * expire its session before its own answer arrives, so `signed_out` also follows `expired`.
 */
export function forgetSession(reason: Reason): void {
  const account = reason === "signed_out" ? lastAccount : currentSession()?.account;
  if (!account) return;
  sessionEnds.emit({ reason, accountId: account.id });
  store.set(currentSessionAtom, null);
  store.set(accountScopeAtom, null);
  eraseOfflineCache?.();
  queryClient.clear();
  writeStored(accountKey(), undefined);
  void deleteToken(tokenKey());
  if (reason === "signed_out") removeStoredUnder(prefixOf(account));
}

/** Works offline too: the token is erased here, and the server's side then ends by idling. */
export function signOut(): void {
  call(endSession).catch(() => undefined);
  forgetSession("signed_out");
}
