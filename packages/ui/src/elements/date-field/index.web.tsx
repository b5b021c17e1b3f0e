import type { ComponentProps, ReactNode } from "react";
import { Temporal } from "temporal-polyfill";
import { cn } from "../../utils/class-names";
import { Field, type FieldProps, fieldBox } from "../field";
import type { DateTimeFieldProps, DayFieldProps } from "./types";

function BrowserField({
  label,
  hint,
  error,
  className,
  ...input
}: FieldProps & ComponentProps<"input">) {
  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <input
        aria-label={label}
        aria-invalid={Boolean(error)}
        className={cn(fieldBox(error), "w-full text-base text-foreground outline-offset-0")}
        {...input}
      />
    </Field>
  );
}

export function DayField({ value = "", onChange, ...field }: DayFieldProps): ReactNode {
  return (
    <BrowserField
      {...field}
      type="date"
      value={value}
      onChange={(event) => onChange(event.target.value)}
    />
  );
}

export function DateTimeField({
  value,
  onChange,
  timeZone,
  min,
  ...field
}: DateTimeFieldProps): ReactNode {
  const wallClock = (instant: Date) =>
    Temporal.Instant.fromEpochMilliseconds(instant.getTime())
      .toZonedDateTimeISO(timeZone)
      .toPlainDateTime()
      .toString({ smallestUnit: "minute" });
  return (
    <BrowserField
      {...field}
      type="datetime-local"
      value={wallClock(value)}
      min={min && wallClock(min)}
      // Without a limit, browsers accept years of six digits.
      max="9999-12-31T23:59"
      onChange={({ target }) => {
        if (!target.value) return;
        const picked = Temporal.PlainDateTime.from(target.value).toZonedDateTime(timeZone);
        onChange(new Date(picked.epochMilliseconds));
      }}
    />
  );
}
