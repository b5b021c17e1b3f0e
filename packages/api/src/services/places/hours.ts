import type { Position } from "@dish/domain/geo/position";
import { DAY_MS, MINUTE_MS } from "@dish/domain/time/durations";
import OpeningHours from "opening_hours";
import { countryAt } from "./country";
import type { WallTime } from "./wall-clock";

/** A stretch in which a place is open, or may be: "until late", or "by appointment". */
export interface Span {
  from: WallTime;
  to: WallTime;
  sure: boolean;
}

/** "Tu-Su" names days alone, which the syntax would take for open day and night. */
const NAMES_A_TIME = /\d[:h.]\d\d|\dh|24\/7/i;
/** The library would work these out on the server's clocks. */
const FOLLOWS_THE_SUN = /sunrise|sunset|dawn|dusk/i;

// The library reads and makes dates on the server's clocks, which here stand in for the place's.
function toServerDate(wall: WallTime): Date {
  return new Date(new Date(wall).toISOString().slice(0, -1));
}

function fromServerDate(date: Date): WallTime {
  return date.getTime() - date.getTimezoneOffset() * MINUTE_MS;
}

export interface Hours {
  /** No holiday or season changes them. */
  sameEveryWeek: boolean;
  /** Null where the rules need what the library lacks, such as a country's holidays. */
  spans(from: WallTime, days: number): Span[] | null;
}

function unlessRefused<Result>(read: () => Result): Result | null {
  try {
    return read();
  } catch {
    return null;
  }
}

/** Reads OpenStreetMap's `opening_hours`. Null where the text is unreadable. */
export function readHours(text: string, at: Position): Hours | null {
  if (!NAMES_A_TIME.test(text) || FOLLOWS_THE_SUN.test(text)) return null;
  const address = { country_code: countryAt(at)?.toLowerCase() ?? "", state: "" };
  const rules = unlessRefused(() => new OpeningHours(text, { lat: at.lat, lon: at.lng, address }));
  if (!rules) return null;
  const spans = (from: WallTime, days: number) =>
    rules
      .getOpenIntervals(toServerDate(from), toServerDate(from + days * DAY_MS))
      .map(([start, end, unknown]) => ({
        from: fromServerDate(start),
        to: fromServerDate(end),
        sure: !unknown,
      }))
      .reduce(joinAdjacent, []);
  return {
    sameEveryWeek: rules.isWeekStable(),
    spans: (from, days) => unlessRefused(() => spans(from, days)),
  };
}

/** The library starts a new interval wherever a comment changes. */
function joinAdjacent(spans: Span[], next: Span): Span[] {
  const last = spans.at(-1);
  if (last?.to === next.from && last.sure === next.sure) last.to = next.to;
  else spans.push(next);
  return spans;
}
