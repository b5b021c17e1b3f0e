import { PAGE_LIMIT } from "@dish/api/db/paging";
import { onlyRow } from "@dish/api/db/rows";
import { dishes } from "@dish/api/db/schema/catalogue";
import { places } from "@dish/api/db/schema/places";
import { reviews, reviewVersions } from "@dish/api/db/schema/reviews";
import { orNotFound } from "@dish/api/problem";
import type { ViewerContext } from "@dish/api/services/core/context";
import type { Cuisine } from "@dish/domain/dishes/cuisines";
import { type List, PAGE_SIZE } from "@dish/domain/http/fields";
import type { DiaryQuery, DiarySummary, Visit } from "@dish/domain/reviews/visit";
import { nameKey } from "@dish/domain/text/name-key";
import { and, count, desc, eq, inArray, or, type SQL, sql } from "drizzle-orm";
import { presentVersion, selectVersions, type VersionRow } from "./own";
import { findVisit, isPublic, versionIsApproved, versionIsUnpublished } from "./versions";

const { id, authorId, visitId, reviewId, eatenOn, seq, status } = reviewVersions;

/** A visit is shown by its approved version if it has one. */
const standsForVisit = sql`(${versionIsApproved} or not exists (
  select from ${reviewVersions} approved where approved.visit_id = ${visitId} and approved.status = 'approved'
))`;

const cuisineOfVisit = sql<Cuisine>`coalesce(${dishes.cuisine}, ${reviews.cuisine})`;

function rejectedOf(userId: string): SQL | undefined {
  return and(eq(authorId, userId), versionIsUnpublished, eq(status, "rejected"));
}

function holdsWord(word: string): SQL | undefined {
  return or(
    sql`strpos(${reviews.nameKey} || ' ' || ${places.nameKey}, ${nameKey(word)}) > 0`,
    sql`strpos(lower(${reviewVersions.text}), lower(${word})) > 0`,
  );
}

async function presentVisits(context: ViewerContext, rows: VersionRow[]): Promise<Visit[]> {
  if (rows.length === 0) return [];
  const visitIds = rows.map(({ version }) => version.visitId);
  const corrections = await selectVersions(
    context,
    and(inArray(visitId, visitIds), versionIsUnpublished),
  );
  const history = await context.db
    .select({ id, reviewId, status })
    .from(reviewVersions)
    .where(
      and(
        inArray(
          reviewId,
          rows.map(({ review }) => review.id),
        ),
        standsForVisit,
      ),
    )
    .orderBy(eatenOn, seq);
  return rows.map((row) => {
    const { version } = row;
    const ofDish = history.filter((other) => other.reviewId === version.reviewId);
    const correction = corrections.find(
      (other) => other.version.visitId === version.visitId && other.version.id !== version.id,
    );
    const { proposedBy, ...place } = (correction ?? row).place;
    return {
      ...presentVersion(context, row),
      visitId: version.visitId,
      reviewId: version.reviewId,
      time: ofDish.findIndex((other) => other.id === version.id) + 1,
      isPublic: isPublic(row),
      hasStandIn: ofDish.some((other) => other.id !== version.id && other.status === "approved"),
      correction: correction ? presentVersion(context, correction) : null,
      proposedPlace: proposedBy ? place : null,
    };
  });
}

export async function listVisits(context: ViewerContext, query: DiaryQuery): Promise<List<Visit>> {
  const { q = "", rating, cuisine, rejected, cursor } = query;
  const [lastDay, lastSeq] = cursor?.split("_") ?? [];
  const toMend = context.db
    .select({ visitId })
    .from(reviewVersions)
    .where(rejectedOf(context.viewer.id));
  const rows = await selectVersions(
    context,
    and(
      standsForVisit,
      ...q.split(" ").filter(Boolean).map(holdsWord),
      rating ? eq(reviewVersions.rating, rating) : undefined,
      cuisine && eq(cuisineOfVisit, cuisine),
      rejected && inArray(visitId, toMend),
      cursor ? sql`(${eatenOn}, ${seq}) < (${lastDay}::date, ${lastSeq}::bigint)` : undefined,
    ),
  )
    .orderBy(desc(eatenOn), desc(seq))
    .limit(PAGE_LIMIT);
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1]?.version : undefined;
  return {
    items: await presentVisits(context, rows.slice(0, PAGE_SIZE)),
    nextCursor: last && `${last.eatenOn}_${last.seq}`,
  };
}

export async function getVisit(context: ViewerContext, anyId: string): Promise<Visit> {
  const { approved, named } = orNotFound(await findVisit(context, anyId), "review");
  const rows = await selectVersions(context, eq(id, (approved ?? named).version.id));
  return onlyRow(await presentVisits(context, rows));
}

export async function getDiarySummary({ db, viewer }: ViewerContext): Promise<DiarySummary> {
  const monthOfMeal = sql<string>`to_char(${eatenOn}, 'YYYY-MM')`;
  const tallies = await db
    .select({ month: monthOfMeal, cuisine: cuisineOfVisit, visits: count() })
    .from(reviewVersions)
    .innerJoin(reviews, eq(reviews.id, reviewId))
    .leftJoin(dishes, eq(dishes.id, reviews.dishId))
    .where(and(eq(authorId, viewer.id), standsForVisit))
    .groupBy(monthOfMeal, cuisineOfVisit)
    .orderBy(monthOfMeal);
  const months = new Map<string, DiarySummary["months"][number]>();
  const eaten = new Map<Cuisine, number>();
  for (const { month, cuisine, visits } of tallies) {
    const sum = months.get(month) ?? { month, visits: 0, newCuisines: 0 };
    sum.visits += visits;
    if (!eaten.has(cuisine) && cuisine !== "other") sum.newCuisines += 1;
    months.set(month, sum);
    eaten.set(cuisine, (eaten.get(cuisine) ?? 0) + visits);
  }
  return {
    months: [...months.values()].reverse(),
    cuisines: [...eaten].sort(([, one], [, other]) => other - one).map(([cuisine]) => cuisine),
    rejected: await db.$count(reviewVersions, rejectedOf(viewer.id)),
  };
}
