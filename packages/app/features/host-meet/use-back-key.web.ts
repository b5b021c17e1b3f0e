/** A browser's back button leaves the form, whose draft is kept. */
export function useBackKey(): void {}
