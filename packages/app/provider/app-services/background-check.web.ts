/** A closed page runs nothing. */
export function startBackgroundChecks(): void {}
