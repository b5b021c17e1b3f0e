-- Whoever has had ten automatic invitations has room again a day after the tenth latest.
UPDATE "users" SET "invitable_from" = tenth."created_at" + interval '24 hours'
FROM (
  SELECT "to_user_id", "created_at",
    row_number() OVER (PARTITION BY "to_user_id" ORDER BY "created_at" DESC) AS "rank"
  FROM "invitations" WHERE "reason" = 'nearby'
) AS tenth
WHERE tenth."rank" = 10 AND tenth."to_user_id" = "users"."id";
