import { Problem } from "@dish/api/problem";
import type { ViewerContext } from "@dish/api/services/core/context";
import type { UserRow } from "@dish/api/services/core/users";
import { lockOwnAccount, saveUser } from "@dish/api/services/core/users";
import { attachMedia, discardMedia } from "@dish/api/services/media/attach";
import { forgetDatingUnlessOptedIn } from "@dish/api/services/meets/dating";
import { enqueue, withdrawFromQueue } from "@dish/api/services/queue/enqueue";
import type { Account } from "@dish/domain/account/account";
import type { AccountChanges } from "@dish/domain/account/changes";
import { getAccount } from "./read";

async function changeBio(context: ViewerContext, user: UserRow, bio: string | null) {
  // Removing the bio, or going back to the approved one, shows nobody anything new.
  if (bio === null || bio === user.bio) {
    await saveUser(context, user.id, { bio, submittedBio: null, bioRejection: null });
    return withdrawFromQueue(context, "bio", user.id);
  }
  if (bio === user.submittedBio && !user.bioRejection) return;
  await saveUser(context, user.id, { submittedBio: bio, bioRejection: null });
  await enqueue(context, { kind: "bio", targetId: user.id, text: bio });
}

async function changePhoto(context: ViewerContext, user: UserRow, mediaId: string | null) {
  if (mediaId && [user.submittedPhotoId, user.photoId].includes(mediaId)) return;
  await discardMedia(context, user.submittedPhotoId);
  await saveUser(context, user.id, { submittedPhotoId: null, photoRejection: null });
  if (mediaId === null) {
    await discardMedia(context, user.photoId);
    await saveUser(context, user.id, { photoId: null });
    return withdrawFromQueue(context, "profile_photo", user.id);
  }
  await attachMedia(context, mediaId);
  await saveUser(context, user.id, { submittedPhotoId: mediaId });
  await enqueue(context, { kind: "profile_photo", targetId: user.id, mediaId });
}

export async function updateAccount(
  context: ViewerContext,
  { bio, mediaId, ...preferences }: AccountChanges,
): Promise<Account> {
  const user = await lockOwnAccount(context);
  if (user.suspensionReason && (bio || mediaId)) {
    throw new Problem("suspended", "A suspended account cannot publish a bio or a photo.");
  }
  await saveUser(context, user.id, preferences);
  if (preferences.meetTypes)
    await forgetDatingUnlessOptedIn(context, user.id, preferences.meetTypes);
  if (bio !== undefined) await changeBio(context, user, bio || null);
  if (mediaId !== undefined) await changePhoto(context, user, mediaId);
  return getAccount(context, user.id);
}
