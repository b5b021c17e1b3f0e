import { reasonWords } from "@dish/app/components/moderation/reasons";
import type { EventWords } from "@dish/app/utils/event-message";
import type { peopleEventSchemas } from "@dish/domain/people/events";
import { t } from "@lingui/core/macro";
import type { z } from "zod";

export const peopleEventWords: EventWords<z.output<(typeof peopleEventSchemas)[number]>["type"]> = {
  "interest.mutual": ({ userId, displayName }) => ({
    title: t`${displayName} is interested in you too`,
    body: t`You can now plan a meet together.`,
    href: `/person/${userId}`,
  }),
  "friend.added": ({ userId, displayName }) => ({
    title: t`${displayName} is now your friend`,
    href: `/person/${userId}`,
  }),
  "account.suspended": ({ reason }) => ({
    title: t`Your account was suspended`,
    body: reasonWords(reason),
  }),
  "account.reinstated": () => ({ title: t`Your account is active again` }),
  "account.renamed": ({ displayName, reason }) => ({
    title: t`Your name was reset to ${displayName}`,
    body: reasonWords(reason),
    href: "/profile",
  }),
};
