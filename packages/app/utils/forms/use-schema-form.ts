import { zodResolver } from "@hookform/resolvers/zod";
import { type FieldValues, type UseFormProps, type UseFormReturn, useForm } from "react-hook-form";
import type { z } from "zod";
import { issueWords } from "./issue-words";

/** react-hook-form, checked by a domain schema, with its errors translated. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  options?: Omit<UseFormProps<NoInfer<Values>, unknown, NoInfer<Output>>, "resolver">,
): UseFormReturn<Values, unknown, Output> {
  return useForm({
    mode: "onTouched",
    ...options,
    resolver: zodResolver(schema, { error: issueWords }),
  });
}
