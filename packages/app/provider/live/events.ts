import type { AppEvent, Notification } from "@dish/domain/notifications/events";
import { useEffect, useEffectEvent } from "react";
import { createChannel } from "../../utils/channel";

export type LiveEvent = AppEvent | Notification;

export const liveEvents = createChannel<LiveEvent>();

/** The server answers again: at the start, after a lost connection, and back in the foreground. */
export const reconnections = createChannel<void>();

/** Screens refetch on every event by themselves. This is for doing something more. */
export function useLiveEvent(listener: (event: LiveEvent) => void): void {
  const onEvent = useEffectEvent(listener);
  useEffect(() => liveEvents.listen((event) => onEvent(event)), []);
}
