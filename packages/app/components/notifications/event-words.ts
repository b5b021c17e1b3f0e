import { reasonWords } from "@dish/app/components/moderation/reasons";
import { sitePage } from "@dish/app/utils/api/site-page";
import type { EventWords } from "@dish/app/utils/event-message";
import type { ContentKind } from "@dish/domain/moderation/kinds";
import type { AppEvent } from "@dish/domain/notifications/events";
import { t } from "@lingui/core/macro";
import type { Href } from "expo-router";

type ModerationResult = Extract<AppEvent, { type: "moderation.result" }>;

function titles(): Record<ContentKind, { approved: string; rejected: string }> {
  return {
    review: { approved: t`Your review is published`, rejected: t`Your review was not published` },
    name: { approved: t`Your name is published`, rejected: t`Your name was not published` },
    bio: { approved: t`Your bio is published`, rejected: t`Your bio was not published` },
    profile_photo: {
      approved: t`Your profile photo is approved`,
      rejected: t`Your profile photo was not approved`,
    },
    meet: {
      approved: t`Your meet’s description is published`,
      rejected: t`Your meet’s description was not published`,
    },
    reply: { approved: t`Your reply is published`, rejected: t`Your reply was not published` },
    place_details: {
      approved: t`Your place’s new details are published`,
      rejected: t`Your place’s new details were not published`,
    },
    claim: { approved: t`Your claim is approved`, rejected: t`Your claim was not approved` },
  };
}

function screenOf({ kind, status, dishId, placeId, targetId }: ModerationResult): Href {
  const approved = status === "approved";
  const business: Href = placeId ? `/business?placeId=${placeId}` : "/business";
  const screens: Record<ContentKind, Href> = {
    review: approved && dishId ? `/dish/${dishId}` : "/my-reviews",
    name: "/profile",
    bio: "/profile",
    profile_photo: "/profile",
    meet: `/meet/${targetId}`,
    reply: business,
    place_details: business,
    claim: approved ? business : "/claim",
  };
  return screens[kind];
}

export const moderationEventWords: EventWords<
  "moderation.result" | "office.waiting" | "report.resolved"
> = {
  "moderation.result": (event) => ({
    title: titles()[event.kind][event.status],
    body:
      [event.subject, event.reason && reasonWords(event.reason)].filter(Boolean).join(" · ") ||
      undefined,
    href: screenOf(event),
  }),
  "office.waiting": () => ({
    title: t`Something waits for a moderator`,
    body: t`Open the back office to decide it.`,
    href: sitePage("/office") as Href,
  }),
  "report.resolved": ({ outcome }) => ({
    title: t`Your report was reviewed`,
    body:
      outcome === "actioned"
        ? t`A moderator acted on it. Thank you.`
        : t`A moderator found nothing against the rules.`,
  }),
};
