CREATE TABLE "mistake_reports" (
	"story_id" text NOT NULL,
	"reason" text NOT NULL,
	"line" text NOT NULL,
	"count" integer DEFAULT 1 NOT NULL,
	"last_hour" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "story_reviews" (
	"story_id" text PRIMARY KEY NOT NULL,
	"due_at" timestamp with time zone,
	"read_at" timestamp with time zone,
	"failures" integer DEFAULT 0 NOT NULL,
	"unmended" jsonb DEFAULT '[]'::jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "story_records" ADD COLUMN "pinned_labels" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "story_records" ADD COLUMN "is_ordered" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "story_records" ADD COLUMN "merged_into" text;--> statement-breakpoint
ALTER TABLE "mistake_reports" ADD CONSTRAINT "mistake_reports_story_id_stories_id_fk" FOREIGN KEY ("story_id") REFERENCES "public"."stories"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "story_reviews" ADD CONSTRAINT "story_reviews_story_id_stories_id_fk" FOREIGN KEY ("story_id") REFERENCES "public"."stories"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "mistake_reports_story_id_reason_line_index" ON "mistake_reports" USING btree ("story_id","reason","line");--> statement-breakpoint
CREATE INDEX "story_reviews_due_at_index" ON "story_reviews" USING btree ("due_at") WHERE due_at is not null;