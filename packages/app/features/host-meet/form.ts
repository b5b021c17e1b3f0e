import { atMinuteOfDay, minuteOfDay } from "@dish/app/components/meets/clock";
import { breaks } from "@dish/domain/http/field-rules";
import {
  type Hosting,
  hasNeededWords,
  hostingFields,
  hostingSchema,
} from "@dish/domain/meets/hosting";
import type { MeetDetail } from "@dish/domain/meets/meet";
import { startFault } from "@dish/domain/meets/schedule";
import { meetTypeRules, meetTypeSchema } from "@dish/domain/meets/types";
import { addMs, DAY_MS, MINUTE_MS } from "@dish/domain/time/durations";
import { t } from "@lingui/core/macro";
import type { UseFormReturn } from "react-hook-form";
import type { z } from "zod";

export type MeetValues = z.input<typeof hostingSchema>;
export type MeetForm = UseFormReturn<MeetValues, unknown, Hosting>;

/** The server's schema and its rule about time. The start that a meet already has stays good. */
export function meetFormSchema(keptStart?: string): z.ZodType<Hosting, MeetValues> {
  const faultOf = (start: string) =>
    start && start !== keptStart ? startFault(new Date(start), new Date()) : undefined;
  return hostingFields
    .extend({
      startsAt: hostingSchema.shape.startsAt
        .refine((start) => faultOf(start) !== "too_soon", {
          error: () => t`Pick a time at least an hour from now.`,
        })
        .refine((start) => faultOf(start) !== "too_far", {
          error: () => t`Pick a date within two years.`,
        }),
    })
    .refine(hasNeededWords, breaks("required", "title"));
}

/** What a link to the form can settle beforehand. */
export type MeetPreset = Partial<Record<"dishId" | "withUserId" | "type", string>>;

/** A meal with a friend is a private one, which they are asked to co-host. */
export function newMeetValues(from: MeetPreset, withFriend = false): MeetValues {
  const type = meetTypeSchema.safeParse(from.type).data ?? "friendly";
  const { choices, defaultSeats } = meetTypeRules[type];
  return {
    dishId: from.dishId ?? "",
    startsAt: "",
    type,
    choices,
    seats: defaultSeats,
    title: "",
    outingMinutes: null,
    description: "",
    payer: "own",
    language: "any",
    private: withFriend,
    coHostId: withFriend ? from.withUserId : null,
    withUserId: withFriend ? undefined : from.withUserId,
  };
}

export function valuesOfMeet(meet: MeetDetail): MeetValues {
  const { dishId, startsAt, type, choices, seats, payer, language } = meet;
  return {
    ...{ dishId, startsAt, type, choices, seats, payer, language },
    title: meet.title ?? "",
    outingMinutes: meet.outingAt
      ? (Date.parse(meet.outingAt) - Date.parse(startsAt)) / MINUTE_MS
      : null,
    description: meet.description ?? "",
    private: meet.audience === "private",
    coHostId: meet.askedCoHost?.id ?? null,
  };
}

const DINNER_MINUTE = 19 * 60 + 30;

/** 19:30 tomorrow on the place's clocks. */
export function tomorrowEvening(timeZone: string, now: Date): Date {
  const untilDinner = (DINNER_MINUTE - minuteOfDay(now, timeZone)) * MINUTE_MS;
  const unlessClocksChange = addMs(now, DAY_MS + untilDinner - (now.getTime() % MINUTE_MS));
  return atMinuteOfDay(unlessClocksChange, DINNER_MINUTE, timeZone);
}

/** Nobody is asked to co-host a type that needs their own consent. */
export function hostingToSend(hosting: Hosting): Hosting {
  return meetTypeRules[hosting.type].optIn ? { ...hosting, coHostId: null } : hosting;
}
