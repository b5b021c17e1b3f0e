import { rowsOf } from "@dish/api/db/rows";
import { savedDishes } from "@dish/api/db/schema/catalogue";
import { listings } from "@dish/api/db/schema/discovery";
import { reviews } from "@dish/api/db/schema/reviews";
import type { ViewerContext } from "@dish/api/services/core/context";
import { readPerson } from "@dish/api/services/core/person";
import { withDishes } from "@dish/api/services/dishes/cards";
import type { List } from "@dish/domain/http/fields";
import { LOVED_FROM } from "@dish/domain/taste/agreement";
import type { DishIdea, ProfileTaste } from "@dish/domain/taste/taste";
import { sql } from "drizzle-orm";
import { tastesWith } from "./overlap";
import { latestRatingsOf } from "./ratings";

const MOST_TO_TRY = 3;
const MOST_IDEAS_OF_A_KIND = 3;

interface FavouriteRow {
  dishId: string;
  theirRating: number;
  yourRating: number | null;
  saved: boolean;
}

/** What they loved and is still served, best first. Only the viewer's own saved list is read. */
function favouritesOf({ db, viewer }: ViewerContext, personId: string): Promise<FavouriteRow[]> {
  return rowsOf(
    db,
    sql`
      select rated.dish_id as "dishId", rated.rating as "theirRating",
        (select rating from ${reviews}
          where author_id = ${viewer.id} and dish_id = rated.dish_id and status = 'approved'
        ) as "yourRating",
        (select count(*) > 0 from ${savedDishes}
          where user_id = ${viewer.id} and dish_id = rated.dish_id) as saved
      from ${latestRatingsOf(personId)} as rated
      where rated.rating >= ${LOVED_FROM}
        and (select true from ${listings} where dish_id = rated.dish_id)
      order by rated.rating desc, rated.seq desc`,
  );
}

/** For someone whom the viewer may see. */
export async function tasteOnProfile(
  context: ViewerContext,
  personId: string,
): Promise<ProfileTaste> {
  const [tasteWith, favourites] = await Promise.all([
    tastesWith(context, [personId]),
    favouritesOf(context, personId),
  ]);
  const taste = tasteWith(personId);
  const untried = favourites.filter(
    ({ dishId, yourRating }) => yourRating === null && !taste.loved.some(({ id }) => id === dishId),
  );
  const toTry = await withDishes(
    context,
    untried.slice(0, MOST_TO_TRY),
    ({ theirRating, saved }) => ({ theirRating, saved }),
  );
  return { ...taste, toTry };
}

function reasonFor({ yourRating, saved }: FavouriteRow): DishIdea["reason"] | undefined {
  if (yourRating !== null) return yourRating >= LOVED_FROM ? "both_loved" : undefined;
  return saved ? "want_to_try" : "their_favourite";
}

export async function listDishIdeas(
  context: ViewerContext,
  personId: string,
): Promise<List<DishIdea>> {
  await readPerson(context, personId);
  const favourites = await favouritesOf(context, personId);
  const ideas = (["both_loved", "want_to_try", "their_favourite"] as const).flatMap((reason) =>
    favourites
      .filter((favourite) => reasonFor(favourite) === reason)
      .slice(0, MOST_IDEAS_OF_A_KIND)
      .map(({ dishId }) => ({ dishId, reason })),
  );
  return { items: await withDishes(context, ideas, ({ reason }) => ({ reason })) };
}
