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
	"search" "tsvector" GENERATED ALWAYS AS (setweight(to_tsvector('news_english', title), 'A') || setweight(to_tsvector('news_english', left(text, 600)), 'B') || array_to_tsvector(array['@' || floor(extract(epoch from published_at at time zone 'UTC') / 43200)::text])) STORED,
	CONSTRAINT "articles_url_unique" UNIQUE("url")
);
--> statement-breakpoint
CREATE TABLE "brief_orders" (
	"country" text NOT NULL,
	"date" date NOT NULL,
	"start_by" timestamp with time zone NOT NULL,
	"retry_at" timestamp with time zone,
	CONSTRAINT "brief_orders_country_date_pk" PRIMARY KEY("country","date")
);
--> statement-breakpoint
CREATE TABLE "briefs" (
	"country" text NOT NULL,
	"date" date NOT NULL,
	"id" text NOT NULL,
	"audio_bytes" integer NOT NULL,
	"duration_sec" integer NOT NULL,
	"transcript" text NOT NULL,
	"chapters" jsonb NOT NULL,
	"story_ids" text[] NOT NULL,
	"story_versions" text[] NOT NULL,
	"spoken_facts" jsonb NOT NULL,
	"pool_characters" integer NOT NULL,
	"pool_fresh_stories" integer NOT NULL,
	"closes_at" timestamp with time zone NOT NULL,
	"made_at" timestamp with time zone NOT NULL,
	CONSTRAINT "briefs_country_date_pk" PRIMARY KEY("country","date"),
	CONSTRAINT "briefs_id_unique" UNIQUE("id")
);
--> statement-breakpoint
CREATE TABLE "developments" (
	"id" text PRIMARY KEY NOT NULL,
	"event_id" bigint NOT NULL,
	"status" text DEFAULT 'new' NOT NULL,
	"task" text,
	"needs_check" boolean DEFAULT false NOT NULL,
	"happened_at" timestamp with time zone NOT NULL,
	"pool" text,
	"score" double precision NOT NULL,
	"assessment" jsonb NOT NULL,
	"reports" jsonb NOT NULL,
	"checked" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"drafted" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"queued_at" timestamp with time zone,
	"due_at" timestamp with time zone,
	"failures" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "event_articles" (
	"article_id" bigint PRIMARY KEY NOT NULL,
	"event_id" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "event_changes" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"count" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" bigint PRIMARY KEY NOT NULL,
	"size" integer NOT NULL,
	"bare_titles" integer NOT NULL,
	"vector" "bytea" NOT NULL,
	"terms" jsonb NOT NULL,
	"first_at" timestamp with time zone NOT NULL,
	"mean_at" timestamp with time zone NOT NULL,
	"last_at" timestamp with time zone NOT NULL,
	"needs_review" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "story_decisions" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "story_decisions_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"story_id" text NOT NULL,
	"decided_at" timestamp with time zone NOT NULL,
	"outcome" text NOT NULL,
	"refusals" jsonb DEFAULT '[]'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "feeds" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "feeds_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"url" text NOT NULL,
	"moved_to" text,
	"version" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"next_poll_at" timestamp with time zone NOT NULL,
	"last_tried_at" timestamp with time zone NOT NULL,
	"last_success_at" timestamp with time zone,
	"last_new_item_at" timestamp with time zone,
	"newest_item_at" timestamp with time zone,
	"failures" integer DEFAULT 0 NOT NULL,
	"last_error" text,
	"item_problems" text,
	CONSTRAINT "feeds_url_unique" UNIQUE("url")
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"page_key" text NOT NULL,
	"feed_id" integer NOT NULL,
	"guid_key" text,
	"wording_key" text NOT NULL,
	"article_id" bigint,
	"last_listed_at" timestamp with time zone NOT NULL,
	CONSTRAINT "listings_page_key_feed_id_pk" PRIMARY KEY("page_key","feed_id")
);
--> statement-breakpoint
CREATE TABLE "model_outages" (
	"model" text PRIMARY KEY NOT NULL,
	"code" text NOT NULL,
	"reason" text NOT NULL,
	"failures" integer NOT NULL,
	"retry_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "model_usage" (
	"day" date PRIMARY KEY NOT NULL,
	"articles" integer DEFAULT 0 NOT NULL,
	"calls" integer DEFAULT 0 NOT NULL,
	"failed_calls" integer DEFAULT 0 NOT NULL,
	"input_tokens" bigint DEFAULT 0 NOT NULL,
	"output_tokens" bigint DEFAULT 0 NOT NULL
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
ALTER TABLE "developments" ADD CONSTRAINT "developments_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_articles" ADD CONSTRAINT "event_articles_article_id_articles_id_fk" FOREIGN KEY ("article_id") REFERENCES "public"."articles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_articles" ADD CONSTRAINT "event_articles_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "story_decisions" ADD CONSTRAINT "story_decisions_story_id_developments_id_fk" FOREIGN KEY ("story_id") REFERENCES "public"."developments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_feed_id_feeds_id_fk" FOREIGN KEY ("feed_id") REFERENCES "public"."feeds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_article_id_articles_id_fk" FOREIGN KEY ("article_id") REFERENCES "public"."articles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alerts_device_hash_sent_at_index" ON "alerts" USING btree ("device_hash","sent_at");--> statement-breakpoint
CREATE INDEX "articles_published_at_index" ON "articles" USING btree ("published_at");--> statement-breakpoint
CREATE INDEX "articles_title_index" ON "articles" USING hash ("title");--> statement-breakpoint
CREATE INDEX "articles_ungrouped_index" ON "articles" USING btree ("published_at") WHERE kind = 'news' and grouped_revision < revision;--> statement-breakpoint
CREATE INDEX "articles_city_published_at_index" ON "articles" USING btree ("city","published_at") WHERE city is not null;--> statement-breakpoint
CREATE INDEX "articles_search_index" ON "articles" USING gin ("search") WITH (gin_pending_list_limit=256) WHERE kind = 'news';--> statement-breakpoint
CREATE INDEX "developments_event_id_index" ON "developments" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "developments_pool_happened_at_index" ON "developments" USING btree ("pool","happened_at");--> statement-breakpoint
CREATE INDEX "developments_task_happened_at_index" ON "developments" USING btree ("task","happened_at") WHERE task is not null;--> statement-breakpoint
CREATE INDEX "developments_to_draft_index" ON "developments" USING btree ("score" DESC NULLS FIRST,"id") WHERE task = 'draft';--> statement-breakpoint
CREATE INDEX "developments_to_check_index" ON "developments" USING btree ("id") WHERE needs_check;--> statement-breakpoint
CREATE INDEX "event_articles_event_id_index" ON "event_articles" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "events_last_at_index" ON "events" USING btree ("last_at");--> statement-breakpoint
CREATE INDEX "events_to_review_index" ON "events" USING btree ("last_at") WHERE needs_review;--> statement-breakpoint
CREATE INDEX "story_decisions_story_id_index" ON "story_decisions" USING btree ("story_id");--> statement-breakpoint
CREATE INDEX "listings_guid_key_index" ON "listings" USING btree ("guid_key");--> statement-breakpoint
CREATE INDEX "listings_wording_key_index" ON "listings" USING btree ("wording_key");--> statement-breakpoint
CREATE INDEX "listings_article_id_index" ON "listings" USING btree ("article_id");--> statement-breakpoint
CREATE INDEX "profiles_last_seen_at_index" ON "profiles" USING btree ("last_seen_at");--> statement-breakpoint
CREATE INDEX "stories_published_at_index" ON "stories" USING btree ("published_at");--> statement-breakpoint
CREATE INDEX "stories_news_at_index" ON "stories" USING btree ("news_at");--> statement-breakpoint
CREATE INDEX "stories_withdrawn_at_index" ON "stories" USING btree ("withdrawn_at");