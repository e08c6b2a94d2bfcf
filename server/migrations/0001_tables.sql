CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"device_hash" text NOT NULL,
	"story_id" text NOT NULL,
	"collapse_key" text NOT NULL,
	"facts" jsonb NOT NULL,
	"news_at" timestamp with time zone NOT NULL,
	"sent_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "articles" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "articles_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"url" text NOT NULL,
	"publisher" text NOT NULL,
	"publisher_country" text NOT NULL,
	"reach" text NOT NULL,
	"section" text,
	"city" text,
	"region" text,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"text" text NOT NULL,
	"byline" text,
	"published_at" timestamp with time zone NOT NULL,
	"has_trusted_date" boolean NOT NULL,
	"first_seen_at" timestamp with time zone NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"grouped_revision" integer DEFAULT 0 NOT NULL,
	"search" "tsvector" GENERATED ALWAYS AS (setweight(to_tsvector('news_english', title), 'A') || setweight(to_tsvector('news_english', left(text, 600)), 'B')) STORED,
	CONSTRAINT "articles_url_unique" UNIQUE("url")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"device_hash" text PRIMARY KEY NOT NULL,
	"scope" text NOT NULL,
	"country" text NOT NULL,
	"theme" text NOT NULL,
	"alerts_on" boolean NOT NULL,
	"push_token" text,
	"banner_dismissed" boolean NOT NULL,
	"mutes" jsonb NOT NULL,
	"mutes_key" text GENERATED ALWAYS AS (md5(nullif(mutes, '[]')::text)) STORED,
	"topics" jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"last_seen_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stories" (
	"id" text PRIMARY KEY NOT NULL,
	"headline" text NOT NULL,
	"headline_evidence" jsonb NOT NULL,
	"facts" jsonb NOT NULL,
	"evidence" jsonb NOT NULL,
	"sources" jsonb NOT NULL,
	"corrections" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"category" text NOT NULL,
	"scope" text NOT NULL,
	"country" text,
	"significance" integer NOT NULL,
	"independent_sources" integer NOT NULL,
	"follows" text,
	"published_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"developed_at" timestamp with time zone,
	"news_at" timestamp with time zone,
	"withdrawn_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "story_changes" (
	"count" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_device_hash_profiles_device_hash_fk" FOREIGN KEY ("device_hash") REFERENCES "public"."profiles"("device_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alerts_device_hash_sent_at_index" ON "alerts" USING btree ("device_hash","sent_at");--> statement-breakpoint
CREATE INDEX "articles_published_at_index" ON "articles" USING btree ("published_at");--> statement-breakpoint
CREATE INDEX "articles_ungrouped_index" ON "articles" USING btree ("published_at") WHERE kind = 'news' and grouped_revision < revision;--> statement-breakpoint
CREATE INDEX "articles_city_published_at_index" ON "articles" USING btree ("city","published_at") WHERE city is not null;--> statement-breakpoint
CREATE INDEX "articles_search_index" ON "articles" USING gin ("search") WHERE kind = 'news';--> statement-breakpoint
CREATE INDEX "profiles_last_seen_at_index" ON "profiles" USING btree ("last_seen_at");--> statement-breakpoint
CREATE INDEX "stories_published_at_index" ON "stories" USING btree ("published_at");--> statement-breakpoint
CREATE INDEX "stories_news_at_index" ON "stories" USING btree ("news_at");--> statement-breakpoint
CREATE INDEX "stories_withdrawn_at_index" ON "stories" USING btree ("withdrawn_at");