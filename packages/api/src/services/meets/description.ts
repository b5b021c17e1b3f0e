import type { ViewerContext } from "@dish/api/services/core/context";
import { enqueue, withdrawFromQueue } from "@dish/api/services/queue/enqueue";
import type { MeetPlan } from "@dish/domain/meets/hosting";
import { meetTypeRules } from "@dish/domain/meets/types";
import type { MeetRow } from "./lock";

type Words = Pick<MeetRow, "title" | "description">;

export function wordsOfPlan({ type, title, description }: MeetPlan): Words {
  return { title: (meetTypeRules[type].title && title) || null, description: description || null };
}

/** A moderator reads the title and the description as one text, and decides both. */
export function textOf({ title, description }: Words): string | null {
  return [title, description].filter(Boolean).join("\n\n") || null;
}

export function uncheckedWords(
  words: Words,
): Words & Pick<MeetRow, "descStatus" | "descRejectionReason"> {
  return { ...words, descStatus: textOf(words) ? "pending" : null, descRejectionReason: null };
}

export async function queueDescription(context: ViewerContext, meet: MeetRow): Promise<void> {
  if (meet.descStatus !== "pending") return withdrawFromQueue(context, "meet", meet.id);
  await enqueue(context, {
    kind: "meet",
    targetId: meet.id,
    text: textOf(meet),
    dueAt: meet.startsAt,
  });
}
