import type { AppEvent } from "@dish/domain/notifications/events";
import type { Href } from "expo-router";

export interface EventMessage {
  title: string;
  body?: string;
  /** The screen that a tap opens. */
  href?: Href;
}

/** What each of an area's events says, in a notification and in the list. Null says nothing. */
export type EventWords<Type extends AppEvent["type"]> = {
  [T in Type]: (event: Extract<AppEvent, { type: T }>) => EventMessage | null;
};
