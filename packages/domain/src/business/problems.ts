export const businessProblems = { already_claimed: 409 } as const;
