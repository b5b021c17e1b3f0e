import type { meetEventSchemas } from "@dish/domain/meets/events";
import { t } from "@lingui/core/macro";
import type { z } from "zod";
import type { EventWords } from "../notifications/event-message";

export const meetEventWords: EventWords<z.output<(typeof meetEventSchemas)[number]>["type"]> = {
  "invitation.sent": ({ meetId }) => ({
    title: t`You are invited to a meal`,
    href: `/meet/${meetId}`,
  }),
  "meet.updated": ({ meetId }) => ({ title: t`A meet has changed`, href: `/meet/${meetId}` }),
};
