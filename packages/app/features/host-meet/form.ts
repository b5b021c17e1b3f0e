import { formatTime } from "@dish/app/utils/format";
import { type Hosting, hostingSchema } from "@dish/domain/meets/hosting";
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
  return hostingSchema.safeExtend({
    startsAt: hostingSchema.shape.startsAt
      .refine((start) => faultOf(start) !== "too_soon", {
        error: () => t`Pick a time at least an hour from now.`,
      })
      .refine((start) => faultOf(start) !== "too_far", {
        error: () => t`Pick a date within two years.`,
      }),
  });
}

/** What a link to the form can settle beforehand. */
export type MeetPreset = Partial<Record<"dishId" | "withUserId" | "type", string>>;

export function newMeetValues(from: MeetPreset): MeetValues {
  const type = meetTypeSchema.safeParse(from.type).data ?? "friendly";
  const { choices, defaultSeats } = meetTypeRules[type];
  return {
    dishId: from.dishId ?? "",
    startsAt: "",
    type,
    choices,
    seats: defaultSeats,
    description: "",
    payer: "own",
    language: "any",
    private: false,
    coHostId: null,
    withUserId: from.withUserId,
  };
}

export function valuesOfMeet(meet: MeetDetail): MeetValues {
  const { dishId, startsAt, type, choices, seats, payer, language } = meet;
  return {
    ...{ dishId, startsAt, type, choices, seats, payer, language },
    description: meet.description ?? "",
    private: meet.audience === "private",
    coHostId: meet.askedCoHost?.id ?? null,
  };
}

const DINNER_MINUTE = 19 * 60 + 30;

/** 19:30 tomorrow on the place's clocks. */
export function tomorrowEvening(timeZone: string, now: Date): Date {
  function toDinnerTime(instant: Date) {
    const [hours = 0, minutes = 0] = formatTime(instant, timeZone).split(":").map(Number);
    return addMs(instant, (DINNER_MINUTE - hours * 60 - minutes) * MINUTE_MS);
  }
  const tomorrow = addMs(now, DAY_MS - (now.getTime() % MINUTE_MS));
  // Twice, in case the clocks change on the way.
  return toDinnerTime(toDinnerTime(tomorrow));
}
