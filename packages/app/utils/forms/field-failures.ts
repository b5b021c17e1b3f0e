import type { ApiError } from "@dish/app/utils/api/api-error";
import { problemWords } from "@dish/app/utils/api/problem-words";
import type { FieldValues, Path, UseFormReturn } from "react-hook-form";
import { notAcceptedWords } from "./issue-words";

/** Puts the server's complaints by their fields, and says whether the form has any of them. */
export function showFieldFailures<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, "getValues" | "setError">,
  error: ApiError,
): boolean {
  const values = form.getValues();
  const names = Object.keys(error.problem?.fields ?? {}).filter(
    (name): name is Path<Values> => (name.split(".")[0] ?? name) in values,
  );
  // The server's own sentences are English, for developers.
  const message = error.code === "invalid" ? notAcceptedWords() : problemWords(error);
  for (const name of names) form.setError(name, { type: "server", message });
  return names.length > 0;
}
