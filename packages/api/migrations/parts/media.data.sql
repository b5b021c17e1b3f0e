UPDATE "media" SET "brightness" = (
  SELECT coalesce(sum(get_byte(pixels, at)), 0)
  FROM decode("fingerprint", 'base64') AS pixels, generate_series(0, length(pixels) - 1) AS at
) WHERE "owner_id" IS NOT NULL;
