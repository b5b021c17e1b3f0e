import { Field, type FieldProps, fieldBox } from "@dish/ui/src/elements/field";
import { mergeClasses } from "@dish/ui/src/utils/class-names";
import type { ComponentProps, ReactNode } from "react";
import type { DateTimeFieldProps, DayFieldProps } from "./types";
import { instantAt, wallClockOf } from "./wall-clock";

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
        // It cannot wrap, so its text grows only as far as a small window holds it.
        className={mergeClasses(
          fieldBox(error),
          "w-full text-[length:min(1rem,6.5vw)] text-foreground outline-offset-0",
        )}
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
  return (
    <BrowserField
      {...field}
      type="datetime-local"
      value={wallClockOf(value, timeZone)}
      min={min && wallClockOf(min, timeZone)}
      // Without a limit, browsers accept years of six digits.
      max="9999-12-31T23:59"
      onChange={({ target }) => target.value && onChange(instantAt(target.value, timeZone))}
    />
  );
}
