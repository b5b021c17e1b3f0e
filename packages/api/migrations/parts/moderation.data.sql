UPDATE "queue_entries" SET "due_at" = least("due_at", "created_at" + interval '24 hours') WHERE "state" = 'waiting';
--> statement-breakpoint
UPDATE "reports" SET "person_id" = CASE "target_type"
  WHEN 'user' THEN (SELECT "id" FROM "users" WHERE "id" = "target_id")
  WHEN 'review' THEN (SELECT "author_id" FROM "reviews" WHERE "id" = "target_id")
  WHEN 'meet' THEN (SELECT "host_id" FROM "meets" WHERE "id" = "target_id")
END;
--> statement-breakpoint
UPDATE "replies" SET "published_text" = (SELECT "owner_reply" FROM "reviews" WHERE "id" = "review_id");
--> statement-breakpoint
-- What was carried with no time limit gets one. The accounts that it came from are not known.
INSERT INTO "closed_accounts" ("account_hash", "subject_hash", "expires_at")
SELECT "subject_hash", "subject_hash", now() + interval '730 days'
FROM (SELECT "subject_hash" FROM "carried_suspensions" UNION SELECT "subject_hash" FROM "carried_blocks") AS "carried";
--> statement-breakpoint
UPDATE "blocks" SET "blocked_name" = (SELECT "display_name" FROM "users" WHERE "id" = "blocked_id");
--> statement-breakpoint
UPDATE "reviews" SET "owner_reply" = NULL WHERE "id" IN (
  SELECT "review_id" FROM "replies" JOIN "users" ON "users"."id" = "author_id" WHERE "suspended_at" IS NOT NULL
);
--> statement-breakpoint
UPDATE "reviews" SET "boosted_until" = NULL
WHERE "boosted_until" IS NOT NULL AND "author_id" IN (SELECT "id" FROM "users" WHERE "suspended_at" IS NOT NULL);
