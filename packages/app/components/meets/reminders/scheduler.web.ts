/** A browser cannot schedule a notification. "Add to calendar" does that job there. */
export function setReminders(): void {}
