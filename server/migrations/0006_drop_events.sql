DROP TABLE "developments" CASCADE;--> statement-breakpoint
DROP TABLE "event_articles" CASCADE;--> statement-breakpoint
DROP TABLE "event_changes" CASCADE;--> statement-breakpoint
DROP TABLE "events" CASCADE;--> statement-breakpoint
DROP TABLE "story_decisions" CASCADE;