import { joinFacts } from "@dish/app/components/dishes/words";
import { reasonWords } from "@dish/app/components/moderation/reasons";
import type { EventWords } from "@dish/app/utils/event-message";
import type { MeetChange, meetEventSchemas } from "@dish/domain/meets/events";
import { t } from "@lingui/core/macro";
import type { z } from "zod";
import { fullWhenWords } from "./when";

type MeetEvent = z.output<(typeof meetEventSchemas)[number]>;

const changeWords: Record<MeetChange, (name: string) => string> = {
  joined: (name) => t`${name} took a seat at your table`,
  left: (name) => t`${name} gave up their seat`,
  co_host_joined: (name) => t`${name} will host with you`,
  cancelled: () => t`A meet was cancelled`,
  place_moved: () => t`The address of your meet has changed`,
  seat_lost: () => t`You no longer have a seat at a meet`,
  blocked_guest: () => t`Someone you blocked has a seat at your meet. You can leave it.`,
  changed: (name) => t`${name} changed the plan`,
  plan_declined: () => t`Your plan for two will not go ahead`,
  asked: (name) => t`${name} asks to join you`,
  accepted: (name) => t`${name} gave you the seat`,
  seat_gone: () => t`The seat is gone`,
  seat_held: () => t`A seat is held for you. Take it before it passes on.`,
  hold_lapsed: () => t`The seat that was held for you has passed on`,
  book_table: () => t`Time to book your table`,
  booked: () => t`Your table is booked`,
  confirm_seat: () => t`Still coming? Confirm, or free your seat`,
};

function mealWords({ dishName, startsAt, timeZone }: MeetEvent): string {
  return joinFacts(
    dishName ?? null,
    startsAt && timeZone ? fullWhenWords({ startsAt, timeZone }) : null,
  );
}

export const meetEventWords: EventWords<MeetEvent["type"]> = {
  "invitation.sent": (event) => {
    const name = event.personName;
    return {
      title: name ? t`You are invited to eat with ${name}` : t`You are invited to a meal`,
      body: mealWords(event),
      href: `/meet/${event.meetId}`,
    };
  },
  "meet.updated": (event) => {
    const { meetId, change, personName, reason } = event;
    return {
      title: change ? changeWords[change](personName ?? t`Someone`) : t`A meet has changed`,
      body: joinFacts(mealWords(event), reason ? reasonWords(reason) : null),
      href: change === "seat_lost" ? "/meets" : `/meet/${meetId}`,
    };
  },
};
