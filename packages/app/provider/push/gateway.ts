import { liveEvents } from "@dish/app/provider/live/events";
import type { Notification } from "@dish/domain/notifications/events";
import { askToShowNotifications } from "./presenter";

/** Where notifications come from. A store release can put a remote service behind it. */
export interface PushGateway {
  /** Asks for what the gateway needs, and says whether notifications can be shown. */
  register(): Promise<boolean>;
  /** Returns the function that stops listening. */
  onMessage(listener: (notification: Notification) => void): () => void;
}

/** Fires the WebSocket's events, so it works only while the app is running. */
export const pushGateway: PushGateway = {
  register: askToShowNotifications,
  onMessage: (listener) =>
    liveEvents.listen((event) => {
      if ("id" in event) listener(event);
    }),
};
