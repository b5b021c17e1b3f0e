import { users } from "@dish/api/db/schema/users";
import type { ViewerContext } from "@dish/api/services/core/context";
import {
  avatarOfUser,
  avatars,
  personColumns,
  presentPerson,
} from "@dish/api/services/core/person";
import { personVisibleTo } from "@dish/api/services/core/visibility";
import { recordsOf } from "@dish/api/services/people/record";
import { tastesWith } from "@dish/api/services/taste/overlap";
import type { Introduction } from "@dish/domain/meets/meet";
import { and, inArray } from "drizzle-orm";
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
      ...personColumns(viewer),
      decade: decadeShown(now),
      mealsHosted: mealsHostedBy(users.id),
    })
    .from(users)
    .leftJoin(avatars, avatarOfUser)
    .where(and(inArray(users.id, ids), personVisibleTo(viewer.id)));
  const recordOf = await recordsOf(context, ids, mealsSharedBy);
  const tasteWith = await tastesWith(context, ids);
  return ids
    .flatMap((id) => rows.filter((row) => row.id === id))
    .map((row) => ({
      ...presentPerson(context, row),
      record: recordOf(row.id),
      taste: tasteWith(row.id),
      mealsHosted: row.mealsHosted,
      decade: withDecade ? row.decade : null,
    }));
}
