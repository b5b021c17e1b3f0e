import { createChannel } from "@dish/app/utils/channel";
import type { AppEvent, Notification } from "@dish/domain/notifications/events";

export const liveEvents = createChannel<AppEvent | Notification>();

/** The server answers again: at the start, after a lost connection, and back in the foreground. */
export const reconnections = createChannel<void>();
