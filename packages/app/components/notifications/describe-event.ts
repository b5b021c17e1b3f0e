import { achievementEventWords } from "@dish/app/components/achievements/event-words";
import { meetEventWords } from "@dish/app/components/meets/event-words";
import { peopleEventWords } from "@dish/app/components/people/event-words";
import { placeEventWords } from "@dish/app/components/places/event-words";
import type { EventMessage, EventWords } from "@dish/app/utils/event-message";
import type { AppEvent } from "@dish/domain/notifications/events";
import { moderationEventWords } from "./event-words";

const words: EventWords<AppEvent["type"]> = {
  refresh: () => null,
  ...achievementEventWords,
  ...meetEventWords,
  ...moderationEventWords,
  ...peopleEventWords,
  ...placeEventWords,
};

export function describeEvent<Type extends AppEvent["type"]>(
  event: Extract<AppEvent, { type: Type }> & { type: Type },
): EventMessage | null {
  // A newer server may send a type that this version has no words for.
  return event.type in words ? words[event.type](event) : null;
}
