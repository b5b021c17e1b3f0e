export const dishProblems = { name_taken: 409 } as const;
