import { achievementEventWords } from "@dish/app/features/achievements/event-words";
import { meetEventWords } from "@dish/app/features/meets/event-words";
import { peopleEventWords } from "@dish/app/features/person/event-words";
import type { AppEvent } from "@dish/domain/notifications/events";
import type { EventMessage, EventWords } from "./event-message";
import { moderationEventWords } from "./event-words";

const words: EventWords<AppEvent["type"]> = {
  refresh: () => null,
  ...achievementEventWords,
  ...meetEventWords,
  ...moderationEventWords,
  ...peopleEventWords,
};

export function describeEvent<Type extends AppEvent["type"]>(
  event: Extract<AppEvent, { type: Type }> & { type: Type },
): EventMessage | null {
  // A newer server may send a type that this version has no words for.
  return event.type in words ? words[event.type](event) : null;
}
