import { isTodaySomewhere, utcDay } from "@dish/domain/time/days";

const ADULT_AGE = 18;

/** In a common year `02-29` sorts after 28 February, so someone born that day is adult on 1 March. */
export function isAdultOn(birthDate: string, today: string): boolean {
  const eighteenthYear = Number(birthDate.slice(0, 4)) + ADULT_AGE;
  return eighteenthYear <= 9999 && `${eighteenthYear}${birthDate.slice(4)}` <= today;
}

/** The device's date counts only if it is today somewhere, so a changed clock gains nothing. */
export function dayForAgeCheck(deviceDate: string | undefined, now: Date): string {
  return deviceDate && isTodaySomewhere(deviceDate, now) ? deviceDate : utcDay(now);
}
