import { accountAtom } from "@dish/app/provider/kv/atoms";
import { randomKey } from "@dish/app/utils/random-key";
import type { Write } from "@dish/domain/http/endpoint";
import { shareTopic, type Topic } from "@dish/domain/http/topics";
import { HOUR_MS } from "@dish/domain/time/durations";
import { getDefaultStore } from "jotai";
import { ApiError, hasCode } from "./api-error";
import type { Attempt } from "./attempt";

interface Unanswered extends Attempt {
  changes: readonly Topic[];
  sentAt: number;
}

/** On the device, so that it outlives the dialog or the page that sent it. */
const unansweredAtom = accountAtom<Unanswered[]>("unanswered", []);
const store = getDefaultStore();

const isRecent = ({ sentAt }: Unanswered) => Date.now() - sentAt < HOUR_MS;

/** Sends a write so that repeating it after a lost answer has one effect, and reports that effect. */
export async function sendOnce<Answer>(
  { method, path, changes, response }: Write,
  input: object | undefined,
  send: (idempotencyKey: string) => Promise<Answer>,
): Promise<Answer> {
  const request = JSON.stringify([method, path, input]);
  const isThis = (other: Unanswered) => other.request === request;
  const earlier = store.get(unansweredAtom).filter(isRecent).find(isThis);
  const idempotencyKey = earlier?.idempotencyKey ?? randomKey();
  const forget = (isSettled: (other: Unanswered) => boolean) =>
    store.set(unansweredAtom, (all) => all.filter((other) => isRecent(other) && !isSettled(other)));

  forget(isThis);
  const attempt = { request, idempotencyKey, changes, sentAt: Date.now() };
  store.set(unansweredAtom, (all) => [...all, attempt]);
  try {
    const answer = await send(idempotencyKey);
    // This may have undone an earlier write, whose repeat would then be meant anew.
    forget((other) => isThis(other) || shareTopic(other.changes, changes));
    return answer;
  } catch (error) {
    if (error instanceof ApiError && !error.isTemporary) forget(isThis);
    const isDeleted = earlier && method === "delete" && !response && hasCode(error, "not_found");
    if (isDeleted) return undefined as Answer;
    throw error;
  }
}
