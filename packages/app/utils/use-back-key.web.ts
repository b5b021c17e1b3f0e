/** A browser has no back key to take over. */
export function useBackKey(): void {}
