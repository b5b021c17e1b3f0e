export const meetProblems = { join_limit: 403, meet_full: 409 } as const;
