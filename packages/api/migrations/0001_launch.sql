ALTER TABLE "installation" ADD COLUMN "discovery_version" integer DEFAULT 1 NOT NULL;
