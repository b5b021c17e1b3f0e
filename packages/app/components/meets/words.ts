import { cuisineName } from "@dish/app/components/cuisines/names";
import { formatTime } from "@dish/app/utils/format";
import { type Invitation, isAnnounced, type Meet } from "@dish/domain/meets/meet";
import { meetTypeRules, needsWords } from "@dish/domain/meets/types";
import { plural, t } from "@lingui/core/macro";
import { match } from "ts-pattern";
import { fullWhenWords, hasStarted } from "./when";

export function seatsWords(meet: Meet): string {
  const { state, seatsLeft } = meet;
  if (isAnnounced(state) && hasStarted(meet)) return t`Under way`;
  return match(state)
    .with("open", () => plural(seatsLeft, { one: "# seat left", other: "# seats left" }))
    .with("full", () => t({ message: "Full", context: "meet" }))
    .with("draft", () => (meet.descStatus === "rejected" ? t`Not accepted` : t`Not open yet`))
    .with("cancelled", () => t({ message: "Cancelled", context: "meet" }))
    .with("done", () => t({ message: "Finished", context: "meet" }))
    .exhaustive();
}

export function audienceWords({ audience }: Meet): string | null {
  return { open: null, private: t`Friends only`, unlisted: t`Just the two of you` }[audience];
}

export function dishAtPlaceWords(meet: Meet): string {
  const dish = meet.dish.name;
  const place = meet.place.name;
  return t`${dish} at ${place}`;
}

export function whyInvitedWords(invitation: Omit<Invitation, "meet">, meet: Meet): string {
  const name = invitation.fromName ?? "";
  const cuisine = cuisineName(meet.dish.cuisine);
  return match(invitation.reason)
    .with("nearby", () =>
      meet.dish.cuisine === "other"
        ? t`Because it is nearby, and to your taste`
        : t`Because you like ${cuisine} food nearby`,
    )
    .with("personal", () => t`${name} invited you personally`)
    .with("friends", () => t`Your friend ${name} is hosting, for friends only`)
    .with("planned", () => t`${name} planned this for the two of you`)
    .with("co_host", () => t`${name} asks you to host it together`)
    .exhaustive();
}

/** The host's own title, on a type that is known by it. */
export function ownTitleOf({ type, title }: Meet): string | null {
  return needsWords(type) ? title : null;
}

/** "Musée Picasso, 21:30". */
export function outingWords({ type, title, outingAt, timeZone }: Meet): string | null {
  if (meetTypeRules[type].title !== "outing") return null;
  return [title, outingAt && formatTime(outingAt, timeZone)].filter(Boolean).join(", ") || null;
}

export function wishWords({ myWish, timeZone }: Meet): string | null {
  if (!myWish) return null;
  if (!myWish.heldUntil)
    return myWish.state === "asking" ? t`You asked to join` : t`You are on the waitlist`;
  const when = fullWhenWords({ startsAt: myWish.heldUntil, timeZone });
  return t`Held for you until ${when}`;
}
