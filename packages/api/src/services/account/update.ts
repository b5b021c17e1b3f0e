import { Problem } from "@dish/api/problem";
import type { ViewerContext } from "@dish/api/services/core/context";
import type { UserRow } from "@dish/api/services/core/users";
import { lockOwnAccount, saveUser } from "@dish/api/services/core/users";
import { attachMedia, discardMedia } from "@dish/api/services/media/attach";
import { forgetDatingUnlessOptedIn } from "@dish/api/services/meets/dating";
import { enqueue, withdrawFromQueue } from "@dish/api/services/queue/enqueue";
import type { Account } from "@dish/domain/account/account";
import type { AccountChanges, CheckedPart } from "@dish/domain/account/changes";
import { getAccount } from "./read";

type Withdrawal = (context: ViewerContext, user: UserRow) => Promise<void>;

const withdrawals: Record<CheckedPart, Withdrawal> = {
  async name(context, { id }) {
    await saveUser(context, id, { submittedName: null, nameRejection: null });
    await withdrawFromQueue(context, "name", id);
  },
  async bio(context, { id }) {
    await saveUser(context, id, { submittedBio: null, bioRejection: null });
    await withdrawFromQueue(context, "bio", id);
  },
  async photo(context, { id, submittedPhotoId }) {
    await discardMedia(context, submittedPhotoId);
    await saveUser(context, id, { submittedPhotoId: null, photoRejection: null });
    await withdrawFromQueue(context, "profile_photo", id);
  },
};

// A text that waits, or that was rejected, is not queued again until it changes.

async function changeName(context: ViewerContext, user: UserRow, name: string) {
  if (name === user.displayName) return withdrawals.name(context, user);
  if (name === user.submittedName) return;
  await saveUser(context, user.id, { submittedName: name, nameRejection: null });
  await enqueue(context, { kind: "name", targetId: user.id, text: name });
}

async function changeBio(context: ViewerContext, user: UserRow, bio: string | null) {
  // Removing the bio, or going back to the approved one, shows nobody anything new.
  if (bio === null || bio === user.bio) {
    await saveUser(context, user.id, { bio });
    return withdrawals.bio(context, user);
  }
  if (bio === user.submittedBio) return;
  await saveUser(context, user.id, { submittedBio: bio, bioRejection: null });
  await enqueue(context, { kind: "bio", targetId: user.id, text: bio });
}

async function changePhoto(context: ViewerContext, user: UserRow, mediaId: string | null) {
  if (mediaId && [user.submittedPhotoId, user.photoId].includes(mediaId)) return;
  await withdrawals.photo(context, user);
  if (mediaId === null) {
    await discardMedia(context, user.photoId);
    return saveUser(context, user.id, { photoId: null });
  }
  await attachMedia(context, mediaId);
  await saveUser(context, user.id, { submittedPhotoId: mediaId });
  await enqueue(context, { kind: "profile_photo", targetId: user.id, mediaId });
}

export async function updateAccount(
  context: ViewerContext,
  { displayName, bio, mediaId, withdraw, ...preferences }: AccountChanges,
): Promise<Account> {
  if (withdraw) await withdrawals[withdraw](context, await lockOwnAccount(context));
  const user = await lockOwnAccount(context);
  if (user.suspensionReason && (displayName || bio || mediaId)) {
    throw new Problem("suspended", "A suspended account cannot publish a name, a bio or a photo.");
  }
  await saveUser(context, user.id, preferences);
  if (preferences.meetTypes)
    await forgetDatingUnlessOptedIn(context, user.id, preferences.meetTypes);
  if (displayName !== undefined) await changeName(context, user, displayName);
  if (bio !== undefined) await changeBio(context, user, bio || null);
  if (mediaId !== undefined) await changePhoto(context, user, mediaId);
  return getAccount(context, user.id);
}
