export const coinProblems = { insufficient_coins: 402 } as const;
