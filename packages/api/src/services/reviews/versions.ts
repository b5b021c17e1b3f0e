import { reviews, reviewVersions } from "@dish/api/db/schema/reviews";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { and, eq, inArray, type SQL, sql } from "drizzle-orm";

export type ReviewRecord = typeof reviews.$inferSelect;
export type VersionRecord = typeof reviewVersions.$inferSelect;

export interface VersionOfReview {
  version: VersionRecord;
  review: ReviewRecord;
}

/** Written as literals, so that the partial index serves prepared statements too. */
export const versionIsApproved: SQL = sql`${reviewVersions.status} = 'approved'`;
export const versionIsUnpublished: SQL = sql`${reviewVersions.status} <> 'approved'`;

export function isPublic({ version, review }: VersionOfReview): boolean {
  return review.status === "approved" && review.leadingVersionId === version.id;
}

export function versionsWhere({ db }: Context, where: SQL | undefined): Promise<VersionOfReview[]> {
  return db
    .select({ version: reviewVersions, review: reviews })
    .from(reviewVersions)
    .innerJoin(reviews, eq(reviews.id, reviewVersions.reviewId))
    .where(where);
}

export interface VisitRecord {
  approved?: VersionOfReview;
  unpublished?: VersionOfReview;
  /** The version that the id stood for. */
  named: VersionOfReview;
}

/** The viewer's visit, by the id of a published review, a version, a visit or any review, in that order. */
export async function findVisit(
  context: ViewerContext,
  id: string,
): Promise<VisitRecord | undefined> {
  const { visitId, authorId } = reviewVersions;
  const candidates = sql`(
    select visit_id from ${reviewVersions}
    where id in (${id}, (select leading_version_id from ${reviews} where id = ${id}))
    union all select ${id}::uuid
  )`;
  const found = await versionsWhere(
    context,
    and(eq(authorId, context.viewer.id), inArray(visitId, candidates)),
  );
  const named =
    found.find((one) => one.review.id === id && isPublic(one)) ??
    found.find(({ version }) => version.id === id) ??
    found.find(({ version }) => version.visitId === id && version.status === "approved") ??
    found[0];
  if (!named) return undefined;
  const ofVisit = found.filter(({ version }) => version.visitId === named.version.visitId);
  return {
    named,
    approved: ofVisit.find(({ version }) => version.status === "approved"),
    unpublished: ofVisit.find(({ version }) => version.status !== "approved"),
  };
}
