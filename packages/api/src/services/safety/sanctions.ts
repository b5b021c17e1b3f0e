import { notifications } from "@dish/api/db/schema/notifications";
import { Problem } from "@dish/api/problem";
import type { Context } from "@dish/api/services/core/context";
import { notify } from "@dish/api/services/core/notify";
import type { UserRow } from "@dish/api/services/core/users";
import { saveUser } from "@dish/api/services/core/users";
import { discardMedia } from "@dish/api/services/media/attach";
import { standInName } from "@dish/api/services/people/names";
import type { ReportAction } from "@dish/domain/moderation/kinds";
import { eq } from "drizzle-orm";
import { startRemovingReviews } from "./review-removals";
import { suspend } from "./suspensions";

type Sanction = (context: Context, user: UserRow, reason: string) => Promise<void>;

function tellOfRemoval(
  context: Context,
  userId: string,
  kind: "bio" | "profile_photo",
  reason: string,
) {
  const event = { type: "moderation.result", kind, targetId: userId, status: "rejected" } as const;
  return notify(context, { userId, event: { ...event, reason } });
}

const suspendAndRemoveReviews: Sanction = async (context, { id }, reason) => {
  await suspend(context, id, reason);
  await startRemovingReviews(context, id);
};

const resetName: Sanction = async (context, { id }, reason) => {
  const displayName = standInName();
  await saveUser(context, id, { displayName });
  // They hold the old name.
  await context.db.delete(notifications).where(eq(notifications.aboutUserId, id));
  await notify(context, { userId: id, event: { type: "account.renamed", displayName, reason } });
};

const removeBio: Sanction = async (context, { id, bio, submittedBio }, reason) => {
  if (!bio) throw new Problem("conflict", "This person has no published bio.");
  const toMend = submittedBio ? {} : { submittedBio: bio, bioRejection: reason };
  await saveUser(context, id, { bio: null, ...toMend });
  await tellOfRemoval(context, id, "bio", reason);
};

const removePhoto: Sanction = async (context, { id, photoId, submittedPhotoId }, reason) => {
  if (!photoId) throw new Problem("conflict", "This person has no published photo.");
  await discardMedia(context, photoId);
  await saveUser(context, id, { photoId: null, photoRejection: submittedPhotoId ? null : reason });
  await tellOfRemoval(context, id, "profile_photo", reason);
};

/** Each leaves a replacement that waits in the queue to be decided by itself. */
export const sanctions: Record<ReportAction<"user">, Sanction> = {
  suspend: (context, { id }, reason) => suspend(context, id, reason),
  suspend_and_remove_reviews: suspendAndRemoveReviews,
  reset_name: resetName,
  remove_bio: removeBio,
  remove_photo: removePhoto,
};
