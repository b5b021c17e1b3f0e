-- Each stored review becomes a version, under the same id. One that waited beside a published
-- review corrects that visit, unless it has both another photo and another day.
INSERT INTO "review_versions" ("id", "seq", "author_id", "rating", "text", "media_id", "status", "rejection_reason", "eaten_on", "created_at", "edited_on", "review_id", "visit_id")
SELECT stored."id", stored."seq", stored."author_id", stored."rating", stored."text", stored."media_id", stored."status", stored."rejection_reason", stored."eaten_on", stored."created_at", stored."edited_on",
	CASE WHEN other."status" = 'approved' THEN other."id" ELSE stored."id" END,
	CASE WHEN other."id" IS NULL THEN gen_random_uuid()
		WHEN other."status" = 'approved' THEN stored."id"
		WHEN other."media_id" = stored."media_id" OR other."eaten_on" = stored."eaten_on" THEN other."id"
		ELSE gen_random_uuid() END
FROM "reviews" stored
LEFT JOIN (SELECT DISTINCT ON ("author_id", "dish_id", "status" = 'approved') * FROM "reviews" ORDER BY "author_id", "dish_id", "status" = 'approved', "seq" DESC) other
	ON other."author_id" = stored."author_id" AND other."dish_id" = stored."dish_id"
	AND (other."status" = 'approved') <> (stored."status" = 'approved');--> statement-breakpoint
SELECT setval(pg_get_serial_sequence('review_versions', 'seq'), max("seq")) FROM "review_versions";--> statement-breakpoint
DELETE FROM "reviews" WHERE "id" IN (SELECT "id" FROM "review_versions" WHERE "id" <> "review_id");--> statement-breakpoint
UPDATE "reviews" SET "leading_version_id" = "id";
