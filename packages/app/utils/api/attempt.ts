import { randomKey } from "@dish/app/utils/random-key";

/** One write, however many times it is sent. */
export interface Attempt {
  idempotencyKey: string;
  request: string;
}

/** Sending the same input again keeps its key, so a write whose answer was lost happens once. */
export function attemptFor(input: unknown, unanswered: Attempt | undefined): Attempt {
  const request = JSON.stringify(input ?? null);
  return unanswered?.request === request ? unanswered : { idempotencyKey: randomKey(), request };
}
