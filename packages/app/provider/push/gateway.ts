import { liveEvents } from "@dish/app/provider/live/events";
import type { EventMessage } from "@dish/app/utils/event-message";
import type { Notification } from "@dish/domain/notifications/events";
import { askToShowNotifications, showNotification } from "./presenter";

/** Where notifications come from. A store release can put a remote service behind it. */
export interface PushGateway {
  /** Asks for what the gateway needs, and says whether notifications can be shown. */
  register(): Promise<boolean>;
  /** Returns the function that stops listening. */
  onMessage(listener: (notification: Notification) => void): () => void;
  show(message: EventMessage): Promise<void>;
}

/** Fires the WebSocket's events. A closed app is told by its background check. */
export const pushGateway: PushGateway = {
  register: askToShowNotifications,
  show: showNotification,
  onMessage: (listener) =>
    liveEvents.listen((event) => {
      if ("id" in event) listener(event);
    }),
};
