import type { ApiError } from "@dish/app/utils/api/api-error";
import { problemWords } from "@dish/app/utils/api/problem-words";
import type { FieldValues, Path, UseFormReturn } from "react-hook-form";
import { notAcceptedWords } from "./issue-words";

/** Puts the server's complaints by their fields, and says whether the form has a field for any. */
export function showFieldFailures<Values extends FieldValues, Output>(
  form: Pick<UseFormReturn<Values, unknown, Output>, "control" | "setError">,
  error: ApiError,
): boolean {
  const blamed = Object.keys(error.problem?.fields ?? {});
  // Only those that were drawn, since a value with no field has nowhere to show its error.
  const names = [...form.control._names.mount].filter((name): name is Path<Values> =>
    blamed.some((path) => `${path}.`.startsWith(`${name}.`)),
  );
  // The server's own sentences are English, for developers.
  const message = error.code === "invalid" ? notAcceptedWords() : problemWords(error);
  for (const name of names) form.setError(name, { type: "server", message });
  return names.length > 0;
}
