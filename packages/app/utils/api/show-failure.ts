import { toast } from "@dish/ui/src/elements/toast";
import { ApiError } from "./api-error";
import { problemWords } from "./problem-words";

/** These replace the whole screen, which says what happened. */
const SHOWN_BY_THE_GATE = ["unauthenticated", "update_required", "suspended"];

export function showFailure(error: unknown): void {
  if (error instanceof ApiError && SHOWN_BY_THE_GATE.includes(error.code)) return;
  toast.error(problemWords(error));
}
