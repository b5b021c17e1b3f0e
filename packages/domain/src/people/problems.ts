export const peopleProblems = { own_link: 409 } as const;
