import { idempotentRequests, rateWindows } from "@dish/api/db/schema/requests";
import { eraseAchievements } from "@dish/api/services/achievements/personal-data";
import type { Context } from "@dish/api/services/core/context";
import { saveUser } from "@dish/api/services/core/users";
import { eraseFromDishes } from "@dish/api/services/dishes/personal-data";
import { eraseMedia } from "@dish/api/services/media/personal-data";
import { eraseFromMeets } from "@dish/api/services/meets/personal-data";
import { eraseFromModeration } from "@dish/api/services/moderation/personal-data";
import { eraseNotifications } from "@dish/api/services/notifications/personal-data";
import { eraseTies } from "@dish/api/services/people/personal-data";
import { disownWhatStays } from "@dish/api/services/safety/disowning";
import { eq, like } from "drizzle-orm";

async function eraseRequests({ db }: Context, id: string): Promise<void> {
  await db.delete(idempotentRequests).where(eq(idempotentRequests.userId, id));
  await db.delete(rateWindows).where(like(rateWindows.key, `% ${id}`));
}

const erasers = [
  eraseTies,
  eraseFromDishes,
  eraseAchievements,
  eraseFromMeets,
  eraseNotifications,
  eraseFromModeration,
  eraseRequests,
  eraseMedia,
  disownWhatStays,
];

/** Leaves an empty row, as the author of what stays. A suspension stays on it, so that it can be lifted. */
export async function erasePerson(context: Context, id: string): Promise<void> {
  for (const erase of erasers) await erase(context, id);
  await saveUser(context, id, {
    authSubject: null,
    displayName: "",
    submittedName: null,
    nameRejection: null,
    discoverable: null,
    birthDate: null,
    bio: null,
    submittedBio: null,
    bioRejection: null,
    photoId: null,
    submittedPhotoId: null,
    photoRejection: null,
    premiumUntil: null,
    usageStats: false,
    participations: 0,
    moderator: false,
    homeLat: null,
    homeLng: null,
    cuisineLikes: [],
    meetTypes: [],
    closedAt: context.now,
  });
}
