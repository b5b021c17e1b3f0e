import { i18n } from "@lingui/core";

// These use only the Intl that Hermes has. They read the current language, so a component that
// calls one also calls `useLingui()`, to be drawn again when the language changes.

export function currentLocale(): string {
  return i18n.locale === "fr" ? "fr-FR" : "en-GB";
}

// Making a formatter is slow on phones, and lists ask for the same few on every row.
function cached<Options, Format>(Formatter: new (locale: string, options: Options) => Format) {
  const made = new Map<string, Format>();
  return (options: Options): Format => {
    const key = currentLocale() + JSON.stringify(options);
    const format = made.get(key) ?? new Formatter(currentLocale(), options);
    made.set(key, format);
    return format;
  };
}

const numberFormat = cached<Intl.NumberFormatOptions, Intl.NumberFormat>(Intl.NumberFormat);
const dateFormat = cached<Intl.DateTimeFormatOptions, Intl.DateTimeFormat>(Intl.DateTimeFormat);

export function formatFigure(value: number, options: Intl.NumberFormatOptions = {}): string {
  return numberFormat(options).format(value);
}

/** One decimal, half up. The nudge undoes binary error: 87 / 20 is stored just under 4.35. */
export function formatRating(mean: number): string {
  const tenths = Math.round(mean * 10 + 1e-9);
  return formatFigure(tenths / 10, { minimumFractionDigits: 1 });
}

/** "450 m", "1.2 km", "38 km". */
export function formatDistance(metres: number): string {
  const rounded = Math.max(10, Math.round(metres / 10) * 10);
  if (rounded < 1000) return `${formatFigure(rounded)}\u00A0m`;
  const maximumFractionDigits = rounded < 10_000 ? 1 : 0;
  return `${formatFigure(metres / 1000, { maximumFractionDigits })}\u00A0km`;
}

/** `amount` is in whole units: 4.99 for €4.99. */
export function formatMoney(amount: number, currency: string): string {
  return formatFigure(amount, { style: "currency", currency });
}

/** On the device's clocks, unless the options name a `timeZone`. */
export function formatInstant(instant: string | Date, options: Intl.DateTimeFormatOptions): string {
  return dateFormat(options).format(new Date(instant));
}

/** The day of an instant: "3 Jan", with the year unless it is this one. */
export function formatDate(instant: string | Date, timeZone?: string): string {
  const yearOf = (moment: string | Date) => formatInstant(moment, { year: "numeric", timeZone });
  const year = yearOf(instant) === yearOf(new Date()) ? undefined : "numeric";
  return formatInstant(instant, { day: "numeric", month: "short", year, timeZone });
}

/** A calendar day, `YYYY-MM-DD`, which no time zone may shift. */
export function formatDay(day: string): string {
  return formatDate(`${day}T12:00:00Z`, "UTC");
}

/** "19:30", also on a phone that is set to twelve hours. */
export function formatTime(instant: string | Date, timeZone?: string): string {
  return formatInstant(instant, { hour: "2-digit", minute: "2-digit", hourCycle: "h23", timeZone });
}
