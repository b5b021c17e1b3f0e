/** A phone has no history beside its stack. */
export function renewHistoryEntry(): void {}
