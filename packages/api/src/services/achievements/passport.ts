import { rowsOf } from "@dish/api/db/rows";
import { places } from "@dish/api/db/schema/places";
import { reviews } from "@dish/api/db/schema/reviews";
import type { ViewerContext } from "@dish/api/services/core/context";
import { dayAt } from "@dish/api/services/places/local-day";
import type { Stamp } from "@dish/domain/achievements/endpoints";
import { stampedCuisines } from "@dish/domain/achievements/stamps";
import type { Position } from "@dish/domain/geo/position";
import { sql } from "drizzle-orm";
import { pictureIsReused, publishedBy, waitingFrom } from "./review-facts";

type Page = Omit<Stamp, "earnedOn"> & { first: (Position & { writtenAt: string }) | null };

export async function getPassport({ db, viewer }: ViewerContext): Promise<Stamp[]> {
  const ofCuisine = sql`${reviews} where ${reviews.cuisine} = pages.cuisine`;
  const pages = await rowsOf<Page>(
    db,
    sql`
      select cuisine,
        (select count(*) from ${ofCuisine} and ${publishedBy(viewer.id)}) as "dishCount",
        coalesce(pending, 0) as pending,
        (
          select (
            select json_build_object('writtenAt', ${reviews.createdAt}, 'lat', lat, 'lng', lng)
            from ${places} where id = ${reviews.placeId}
          ) from ${ofCuisine} and ${publishedBy(viewer.id)} and not ${pictureIsReused}
          order by ${reviews.createdAt} limit 1
        ) as first
      from unnest(${sql.param(stampedCuisines)}::text[]) with ordinality as pages(cuisine, number)
      left join (
        select cuisine, count(*) as pending from ${reviews}
        where ${waitingFrom(viewer.id)} and not ${pictureIsReused} group by cuisine
      ) waiting using (cuisine)
      order by number`,
  );
  return pages.map(({ first, ...page }) => ({
    ...page,
    earnedOn: first && dayAt(first, new Date(first.writtenAt)),
  }));
}
