import { Problem } from "@dish/api/problem";

export function storeFailed(cause: unknown): never {
  throw new Problem("storage_unavailable", "The photo store is down or full. Try again later.", {
    cause,
    retryAfterSeconds: 30,
  });
}
