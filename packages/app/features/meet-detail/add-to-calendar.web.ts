import { call } from "@dish/app/utils/api/call";
import { shareFile } from "@dish/app/utils/share-file";
import { getMeetCalendar } from "@dish/domain/meets/endpoints";
import type { MeetDetail } from "@dish/domain/meets/meet";

export async function addToCalendar({ id }: MeetDetail): Promise<void> {
  const { fileName, content } = await call(getMeetCalendar, { params: { id } });
  await shareFile({ name: fileName, mimeType: "text/calendar", content });
}
