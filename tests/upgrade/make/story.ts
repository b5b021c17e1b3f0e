// Everyone and everything here is made up.
import type { Stage } from "./stage";
import { ownPlaces } from "./story-business";
import { holdComingMeets, holdPastMeets } from "./story-meets";
import { meetEachOther, misbehave } from "./story-people";
import { leaveReviewsWaiting, publishReviews } from "./story-reviews";

const CAST = ["Ana", "Ben", "Chloé", "Dev", "Emma", "Farid", "Gia", "Olga", "Pia", "Sam", "Zoé"];

export async function tellStory(stage: Stage, sweep: () => Promise<void>) {
  for (const name of CAST) await stage.signUp(name);
  await meetEachOther(stage);
  await publishReviews(stage);
  await holdPastMeets(stage);
  stage.wait(72);
  await sweep();
  await ownPlaces(stage);
  await holdComingMeets(stage);
  await leaveReviewsWaiting(stage);
  await misbehave(stage);
}
