import type { EventWords } from "@dish/app/utils/event-message";
import type { MeetChange, meetEventSchemas } from "@dish/domain/meets/events";
import { t } from "@lingui/core/macro";
import type { z } from "zod";

const changeWords: Record<MeetChange, () => string> = {
  joined: () => t`Someone took a seat at your table`,
  left: () => t`Someone gave up their seat`,
  co_host_joined: () => t`Your friend will host with you`,
  cancelled: () => t`A meet was cancelled`,
  place_moved: () => t`The address of your meet has changed`,
  seat_lost: () => t`You no longer have a seat at a meet`,
  blocked_guest: () => t`Someone you blocked has a seat at your meet. You can leave it.`,
};

export const meetEventWords: EventWords<z.output<(typeof meetEventSchemas)[number]>["type"]> = {
  "invitation.sent": ({ meetId, dishName }) => ({
    title: t`You are invited to a meal`,
    body: dishName,
    href: `/meet/${meetId}`,
  }),
  "meet.updated": ({ meetId, change, dishName, reason }) => ({
    title: change ? changeWords[change]() : t`A meet has changed`,
    body: [dishName, reason].filter(Boolean).join(" · "),
    href: change === "seat_lost" ? "/meets" : `/meet/${meetId}`,
  }),
};
