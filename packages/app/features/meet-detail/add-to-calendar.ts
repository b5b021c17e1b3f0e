import { outingWords } from "@dish/app/components/meets/words";
import { calendarEntriesOf } from "@dish/domain/meets/calendar-entry";
import type { MeetDetail } from "@dish/domain/meets/meet";
import { toast } from "@dish/ui/src/elements/toast";
import { t } from "@lingui/core/macro";
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from "expo-calendar/legacy";
import { Platform } from "react-native";

/** Before it, iOS asks for the calendar even to show the calendar's own dialog. */
const FIRST_IOS_NOT_TO_ASK = 17;

/** Opens the calendar's own dialog, with what follows the meal in the notes. */
export async function addToCalendar(meet: MeetDetail): Promise<void> {
  if (Platform.OS === "ios" && Number.parseInt(Platform.Version, 10) < FIRST_IOS_NOT_TO_ASK) {
    const { granted } = await requestCalendarPermissionsAsync();
    if (!granted) return void toast.error(t`Allow the calendar in your phone’s settings first.`);
  }
  const [meal, after] = calendarEntriesOf(meet);
  const outing = outingWords(meet);
  await createEventInCalendarAsync({
    title: meal.title,
    location: meal.location,
    startDate: meal.start,
    endDate: (after ?? meal).end,
    timeZone: meet.timeZone,
    ...(outing && { notes: t`Then: ${outing}` }),
  });
}
