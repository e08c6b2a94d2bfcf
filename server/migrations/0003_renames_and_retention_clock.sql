CREATE TABLE "catalog_entries" (
	"url" text PRIMARY KEY NOT NULL,
	"publisher" text NOT NULL,
	"added_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "publisher_renames" (
	"former_name" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "retention_clock" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"trusted_time" timestamp with time zone NOT NULL,
	"last_reading" timestamp with time zone NOT NULL,
	"steady_since" timestamp with time zone NOT NULL
);
--> statement-breakpoint
INSERT INTO catalog_entries (url, publisher, added_at)
	SELECT feeds.url, mode() WITHIN GROUP (ORDER BY articles.publisher), min(articles.first_seen_at)
	FROM feeds
	JOIN listings ON listings.feed_id = feeds.id
	JOIN articles ON articles.id = listings.article_id
	GROUP BY feeds.url;--> statement-breakpoint
DROP SCHEMA IF EXISTS pgboss CASCADE;
