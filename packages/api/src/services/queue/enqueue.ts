import { queueEntries } from "@dish/api/db/schema/moderation";
import { Problem } from "@dish/api/problem";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { isReusedPicture } from "@dish/api/services/media/attach";
import type { ContentFlag, ContentKind } from "@dish/domain/moderation/kinds";
import { holdsContactDetails } from "@dish/domain/text/contact-details";
import { addMs, DAY_MS } from "@dish/domain/time/durations";
import { and, eq, inArray } from "drizzle-orm";
import { Filter } from "glin-profanity";

const wordFilter = new Filter({ languages: ["english", "french"] });

const DUE_AFTER_MS = DAY_MS;
/** So that one person cannot bury what everyone else has sent. */
const MOST_WAITING_EACH = 100;

interface NewSubmission {
  kind: ContentKind;
  targetId: string;
  /** The text and the picture that were sent, to flag. */
  text?: string | null;
  mediaId?: string;
  dueAt?: Date;
}

export function holdsStrongLanguage(text: string): boolean {
  return wordFilter.isProfane(text);
}

async function flagsOf(context: Context, { text, mediaId }: NewSubmission): Promise<ContentFlag[]> {
  const flags: ContentFlag[] = [];
  if (text && holdsStrongLanguage(text)) flags.push("strong_language");
  if (text && holdsContactDetails(text)) flags.push("contact_details");
  if (mediaId && (await isReusedPicture(context, mediaId))) flags.push("reused_photo");
  return flags;
}

/** A decision on the withdrawn version then answers `superseded`. */
export async function withdrawFromQueue(
  { db }: Context,
  kind: ContentKind,
  ...targetIds: string[]
): Promise<void> {
  if (targetIds.length === 0) return;
  await db
    .update(queueEntries)
    .set({ state: "superseded" })
    .where(
      and(
        eq(queueEntries.kind, kind),
        inArray(queueEntries.targetId, targetIds),
        eq(queueEntries.state, "waiting"),
      ),
    );
}

async function refuseFlood({ db, viewer }: ViewerContext): Promise<void> {
  const waiting = and(eq(queueEntries.authorId, viewer.id), eq(queueEntries.state, "waiting"));
  if ((await db.$count(queueEntries, waiting)) >= MOST_WAITING_EACH) {
    throw new Problem(
      "too_often",
      `${MOST_WAITING_EACH} things of yours already wait for a check.`,
    );
  }
}

/** Puts the viewer's content in the queue, in place of any version of it that still waits. */
export async function enqueue(context: ViewerContext, submission: NewSubmission): Promise<void> {
  const { kind, targetId } = submission;
  await withdrawFromQueue(context, kind, targetId);
  await refuseFlood(context);
  const usually = addMs(context.now, DUE_AFTER_MS);
  const dueAt = submission.dueAt && submission.dueAt < usually ? submission.dueAt : usually;
  await context.db.insert(queueEntries).values({
    kind,
    targetId,
    dueAt,
    authorId: context.viewer.id,
    state: "waiting",
    flags: await flagsOf(context, submission),
    createdAt: context.now,
  });
}
