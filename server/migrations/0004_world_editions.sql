ALTER TABLE "briefs" RENAME COLUMN "country" TO "edition";--> statement-breakpoint
ALTER TABLE "briefs" RENAME COLUMN "spoken_facts" TO "relies_on";--> statement-breakpoint
ALTER TABLE "briefs" RENAME CONSTRAINT "briefs_country_date_pk" TO "briefs_edition_date_pk";--> statement-breakpoint
ALTER TABLE "brief_orders" RENAME COLUMN "country" TO "edition";--> statement-breakpoint
ALTER TABLE "brief_orders" RENAME CONSTRAINT "brief_orders_country_date_pk" TO "brief_orders_edition_date_pk";--> statement-breakpoint
ALTER TABLE "briefs" DROP CONSTRAINT "briefs_id_unique";--> statement-breakpoint
ALTER TABLE "briefs" ADD COLUMN "story_labels" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
UPDATE "briefs" SET "story_labels" = array(
	SELECT concat_ws(' ', "id", "category", "scope", "country") FROM "stories" WHERE "id" = any("story_ids"));--> statement-breakpoint
UPDATE "brief_orders" SET "edition" = 'ZZ-asia' WHERE "edition" = 'ZZ';--> statement-breakpoint
UPDATE "briefs" SET "edition" = 'ZZ-asia' WHERE "edition" = 'ZZ';--> statement-breakpoint
-- Every morning keeps the one world brief that its readers had, and their phones its audio.
-- A copy for a morning that is still to come counts as made early, so it is made again then.
INSERT INTO "briefs"
SELECT (jsonb_populate_record("briefs", jsonb_build_object(
	'edition', "morning"."edition",
	'made_at', greatest("made_at", least(now(), ("date" + time '06:00') AT TIME ZONE "morning"."zone"))))).*
FROM "briefs", (VALUES ('ZZ-europe', 'Asia/Dubai'), ('ZZ-americas', 'America/Sao_Paulo')) AS "morning" ("edition", "zone")
WHERE "briefs"."edition" = 'ZZ-asia';
