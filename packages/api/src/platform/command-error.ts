/** Something that the operator can put right. Its message is shown alone, with no stack. */
export class CommandError extends Error {}

/** The innermost message, which is the one that names the cause. */
export function reasonOf(error: unknown): string {
  if (error instanceof AggregateError) return reasonOf(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  return error.cause ? reasonOf(error.cause) : error.message;
}

/** For a `catch`: turns any other failure into a message that starts with `lead`. */
export function blame(lead: string): (error: unknown) => never {
  return (error) => {
    throw error instanceof CommandError ? error : new CommandError(`${lead}: ${reasonOf(error)}`);
  };
}
