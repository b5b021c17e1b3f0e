import type { FieldProps } from "@dish/ui/src/elements/field";

/** Days are `YYYY-MM-DD`, the same in every time zone. */
export interface DayFieldProps extends FieldProps {
  value: string | undefined;
  onChange: (day: string) => void;
  min?: string;
  max?: string;
  placeholder?: string;
}

export interface DateTimeFieldProps extends FieldProps {
  value: Date;
  onChange: (instant: Date) => void;
  /** An IANA name. The time is shown and picked on that zone's clocks, wherever the device is. */
  timeZone: string;
  min?: Date;
}
