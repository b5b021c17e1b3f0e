export const businessProblems = { already_claimed: 409, highlight_limit: 409 } as const;
