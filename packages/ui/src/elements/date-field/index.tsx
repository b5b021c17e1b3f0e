import { ConfirmDialog } from "@dish/ui/src/elements/confirm-dialog";
import { KitLabels } from "@dish/ui/src/elements/labels";
import { PickerField } from "@dish/ui/src/elements/picker-field";
import { Calendar } from "@dish/ui/src/icons/calendar";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { type ReactNode, useContext, useState } from "react";
import { Platform } from "react-native";
import type { DateTimeFieldProps, DayFieldProps } from "./types";

interface InstantFieldProps extends Omit<DateTimeFieldProps, "value"> {
  value: Date | undefined;
  withTime?: boolean;
  max?: Date;
  placeholder?: string;
}

/** Given a maximum alone, Android moves any day before 1970 to that year. */
const EARLIEST = new Date("1900-01-01T12:00:00Z");

function InstantField({
  value,
  onChange,
  withTime,
  timeZone,
  min,
  max,
  ...field
}: InstantFieldProps) {
  const { locale, done } = useContext(KitLabels);
  const [draft, setDraft] = useState<Date>();
  const start = value ?? max ?? new Date();
  const limits = { timeZoneName: timeZone, minimumDate: min ?? EARLIEST, maximumDate: max };

  // Android has no picker for both at once, so it asks for the date and then the time.
  function askAndroid(mode: "date" | "time", from: Date) {
    DateTimePickerAndroid.open({
      ...limits,
      mode,
      value: from,
      is24Hour: true,
      // With no day yet, as for a birth date, the month on show would be years away.
      startOnYearSelection: !value,
      onValueChange: (_event, picked) =>
        withTime && mode === "date" ? askAndroid("time", picked) : onChange(picked),
    });
  }

  const words = new Intl.DateTimeFormat(locale, {
    timeZone,
    day: "numeric",
    month: "long",
    ...(withTime ? { weekday: "short", hour: "2-digit", minute: "2-digit" } : { year: "numeric" }),
  });

  return (
    <>
      <PickerField
        {...field}
        icon={Calendar}
        value={value && words.format(value)}
        onPress={() => (Platform.OS === "android" ? askAndroid("date", start) : setDraft(start))}
      />
      {draft && (
        <ConfirmDialog
          open
          title={field.label}
          confirmLabel={done}
          onClose={() => setDraft(undefined)}
          onConfirm={() => {
            onChange(draft);
            setDraft(undefined);
          }}
        >
          <DateTimePicker
            {...limits}
            mode={withTime ? "datetime" : "date"}
            display="spinner"
            locale={locale}
            value={draft}
            onValueChange={(_event, picked) => setDraft(picked)}
          />
        </ConfirmDialog>
      )}
    </>
  );
}

export function DateTimeField(props: DateTimeFieldProps): ReactNode {
  return <InstantField withTime {...props} />;
}

function noonOf(day: string | undefined) {
  return day ? new Date(`${day}T12:00:00Z`) : undefined;
}

export function DayField({ value, onChange, min, max, ...field }: DayFieldProps): ReactNode {
  return (
    <InstantField
      {...field}
      timeZone="UTC"
      value={noonOf(value)}
      min={noonOf(min)}
      max={noonOf(max)}
      onChange={(instant) => onChange(instant.toISOString().slice(0, 10))}
    />
  );
}
