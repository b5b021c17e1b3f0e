import { reviews } from "@dish/api/db/schema/reviews";
import { users } from "@dish/api/db/schema/users";
import type { ViewerContext } from "@dish/api/services/core/context";
import {
  avatarOfUser,
  avatars,
  personColumns,
  presentPerson,
} from "@dish/api/services/core/person";
import { personVisibleTo, reviewIsApproved } from "@dish/api/services/core/visibility";
import type { Introduction } from "@dish/domain/meets/meet";
import { and, eq, inArray } from "drizzle-orm";
import { decadeShown } from "./dating";
import { mealsHostedBy, mealsSharedBy } from "./shared-meals";

/** In the order given, leaving out anyone who is hidden from the viewer. */
export async function introduce(
  context: ViewerContext,
  ids: string[],
  { withDecade }: { withDecade: boolean },
): Promise<Introduction[]> {
  if (ids.length === 0) return [];
  const { db, now, viewer } = context;
  const rows = await db
    .select({
      person: personColumns(viewer),
      since: users.createdAt,
      decade: decadeShown(now),
      figures: {
        reviewCount: db.$count(reviews, and(eq(reviews.authorId, users.id), reviewIsApproved)),
        mealsShared: mealsSharedBy(users.id),
        mealsHosted: mealsHostedBy(users.id),
      },
    })
    .from(users)
    .leftJoin(avatars, avatarOfUser)
    .where(and(inArray(users.id, ids), personVisibleTo(viewer.id)));
  return ids
    .flatMap((id) => rows.filter(({ person }) => person.id === id))
    .map(({ person, since, decade, figures }) => ({
      ...presentPerson(context, person),
      ...figures,
      memberSince: since.toISOString(),
      decade: withDecade ? decade : null,
    }));
}
