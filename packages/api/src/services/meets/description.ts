import type { ViewerContext } from "@dish/api/services/core/context";
import { enqueue, withdrawFromQueue } from "@dish/api/services/queue/enqueue";
import type { MeetRow } from "./lock";

export function descriptionColumns(
  description: string | null | undefined,
): Pick<MeetRow, "description" | "descStatus" | "descRejectionReason"> {
  return {
    description: description || null,
    descStatus: description ? "pending" : null,
    descRejectionReason: null,
  };
}

export async function queueDescription(context: ViewerContext, meet: MeetRow): Promise<void> {
  if (meet.descStatus !== "pending") return withdrawFromQueue(context, "meet", meet.id);
  await enqueue(context, {
    kind: "meet",
    targetId: meet.id,
    text: meet.description,
    dueAt: meet.startsAt,
  });
}
