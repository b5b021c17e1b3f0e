UPDATE "earned_achievements" SET "paid_at" = "unlocked_at";
--> statement-breakpoint
UPDATE "reviews" SET "cuisine" = "dishes"."cuisine",
  "neighbourhood" = floor("places"."lat" * 100) || ' ' || floor("places"."lng" * 100 * cosd(round("places"."lat")))
FROM "dishes" JOIN "places" ON "places"."id" = "dishes"."place_id"
WHERE "dishes"."id" = "reviews"."dish_id" AND "reviews"."status" = 'approved';
--> statement-breakpoint
INSERT INTO "discoverers" ("user_id", "notice_due_at", "saves_told", "ratings_told")
SELECT "created_by", 'epoch',
  sum((SELECT count(*) FROM "saved_dishes" WHERE "dish_id" = "dishes"."id" AND "user_id" <> "created_by")),
  sum("review_count" - 1)
FROM "dishes" JOIN "reviews" ON "reviews"."dish_id" = "dishes"."id" AND "author_id" = "created_by" AND "status" = 'approved'
GROUP BY "created_by";
