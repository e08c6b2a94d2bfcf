CREATE TABLE "cluster_articles" (
	"article_id" bigint PRIMARY KEY NOT NULL,
	"cluster_id" bigint NOT NULL,
	"verdict" text
);
--> statement-breakpoint
CREATE TABLE "clusters" (
	"id" bigint PRIMARY KEY NOT NULL,
	"embedder" text NOT NULL,
	"vector" "bytea" NOT NULL,
	"first_at" timestamp with time zone NOT NULL,
	"last_at" timestamp with time zone NOT NULL,
	"pass" bigint NOT NULL,
	"newsrooms" integer DEFAULT 1 NOT NULL,
	"due_at" timestamp with time zone,
	"tried_at" timestamp with time zone,
	"failures" integer DEFAULT 0 NOT NULL,
	"newsrooms_when_skipped" integer DEFAULT 0 NOT NULL,
	"shown_alone_for" text
);
--> statement-breakpoint
CREATE TABLE "story_articles" (
	"story_id" text NOT NULL,
	"article_id" bigint NOT NULL,
	"turn" integer NOT NULL,
	"consequence" integer NOT NULL,
	"searched_revision" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "story_articles_story_id_article_id_pk" PRIMARY KEY("story_id","article_id")
);
--> statement-breakpoint
CREATE TABLE "story_history" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "story_history_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"story_id" text NOT NULL,
	"decided_at" timestamp with time zone NOT NULL,
	"outcome" text NOT NULL,
	"refusals" jsonb DEFAULT '[]'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "story_records" (
	"id" text PRIMARY KEY NOT NULL,
	"state" text NOT NULL,
	"event" text NOT NULL,
	"category" text,
	"scope" text NOT NULL,
	"country" text,
	"consequence" integer NOT NULL,
	"thread_id" text,
	"thread_title" text,
	"is_sequel" boolean DEFAULT false NOT NULL,
	"is_unedited" boolean DEFAULT false NOT NULL,
	"barred_lines" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"newsrooms" integer DEFAULT 0 NOT NULL,
	"significance" integer DEFAULT 0 NOT NULL,
	"happened_at" timestamp with time zone NOT NULL,
	"turn" integer DEFAULT 1 NOT NULL,
	"told_turn" integer DEFAULT 0 NOT NULL,
	"due_at" timestamp with time zone,
	"failures" integer DEFAULT 0 NOT NULL,
	"newsrooms_when_written" integer DEFAULT 0 NOT NULL,
	"changes" integer DEFAULT 0 NOT NULL,
	"renewed_changes" integer DEFAULT 0 NOT NULL,
	"vector" "bytea",
	"embedder" text
);
--> statement-breakpoint
DROP INDEX "articles_ungrouped_index";--> statement-breakpoint
ALTER TABLE "stories" ADD COLUMN "thread_id" text;--> statement-breakpoint
ALTER TABLE "stories" ADD COLUMN "thread_title" text;--> statement-breakpoint
ALTER TABLE "cluster_articles" ADD CONSTRAINT "cluster_articles_article_id_articles_id_fk" FOREIGN KEY ("article_id") REFERENCES "public"."articles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cluster_articles" ADD CONSTRAINT "cluster_articles_cluster_id_clusters_id_fk" FOREIGN KEY ("cluster_id") REFERENCES "public"."clusters"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "story_articles" ADD CONSTRAINT "story_articles_story_id_story_records_id_fk" FOREIGN KEY ("story_id") REFERENCES "public"."story_records"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "story_articles" ADD CONSTRAINT "story_articles_article_id_articles_id_fk" FOREIGN KEY ("article_id") REFERENCES "public"."articles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "story_history" ADD CONSTRAINT "story_history_story_id_story_records_id_fk" FOREIGN KEY ("story_id") REFERENCES "public"."story_records"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "cluster_articles_cluster_id_index" ON "cluster_articles" USING btree ("cluster_id");--> statement-breakpoint
CREATE INDEX "cluster_articles_waiting_index" ON "cluster_articles" USING btree ("cluster_id") WHERE verdict = 'wait';--> statement-breakpoint
CREATE INDEX "clusters_last_at_index" ON "clusters" USING btree ("last_at");--> statement-breakpoint
CREATE INDEX "clusters_pass_index" ON "clusters" USING btree ("pass");--> statement-breakpoint
CREATE INDEX "clusters_due_index" ON "clusters" USING btree ("last_at") WHERE due_at is not null;--> statement-breakpoint
CREATE INDEX "story_articles_article_id_index" ON "story_articles" USING btree ("article_id");--> statement-breakpoint
CREATE INDEX "story_history_story_id_index" ON "story_history" USING btree ("story_id");--> statement-breakpoint
CREATE INDEX "story_records_happened_at_index" ON "story_records" USING btree ("happened_at");--> statement-breakpoint
CREATE INDEX "story_records_thread_id_index" ON "story_records" USING btree ("thread_id");--> statement-breakpoint
CREATE INDEX "story_records_due_index" ON "story_records" USING btree ("happened_at") WHERE due_at is not null;--> statement-breakpoint
CREATE INDEX "story_records_to_renew_index" ON "story_records" USING btree ("happened_at") WHERE state = 'published' and renewed_changes < changes;--> statement-breakpoint
CREATE INDEX "articles_unclustered_index" ON "articles" USING btree ("published_at") WHERE grouped_revision < revision and (kind = 'news' or grouped_revision > 0);--> statement-breakpoint
CREATE INDEX "stories_thread_id_index" ON "stories" USING btree ("thread_id");--> statement-breakpoint
-- Each chain of stories that follow one another becomes a thread, named by its first headline
-- that readers can see.
WITH RECURSIVE chain AS (
	SELECT id, id AS root FROM stories
	WHERE follows IS NULL OR follows NOT IN (SELECT id FROM stories)
	UNION
	SELECT stories.id, chain.root FROM stories JOIN chain ON stories.follows = chain.id
), thread AS (
	SELECT root, (array_agg(headline ORDER BY withdrawn_at IS NOT NULL, published_at))[1] AS title
	FROM chain JOIN stories USING (id) GROUP BY root HAVING count(*) > 1
)
UPDATE stories SET thread_id = thread.root, thread_title = thread.title
FROM chain JOIN thread USING (root) WHERE stories.id = chain.id;--> statement-breakpoint
-- The consequence is worked back from the significance, and stays under an alert's if that was.
INSERT INTO story_records (
	id, state, event, category, scope, country, consequence, thread_id, thread_title, newsrooms,
	newsrooms_when_written, significance, happened_at, told_turn, due_at, changes, barred_lines
)
SELECT stories.id,
	CASE WHEN status = 'lapsed' THEN 'lapsed' WHEN withdrawn_at IS NULL THEN 'published' ELSE 'withdrawn' END,
	headline, category, scope, country,
	CASE WHEN significance >= 80 THEN 9 ELSE least(7, greatest(2, round((significance - 20) / 7.0))) END,
	thread_id, thread_title, independent_sources, independent_sources, significance, published_at, 1,
	CASE WHEN status = 'lapsed' AND task = 'draft' THEN updated_at END,
	CASE WHEN needs_check THEN 1 ELSE 0 END,
	CASE WHEN status = 'withdrawn' THEN facts ELSE '[]' END
FROM stories LEFT JOIN developments USING (id);--> statement-breakpoint
-- A story keeps its sources and the reports that it was checked against. Reports that were waiting
-- to update it go to the editor. A consequence of 0 keeps old reports from raising a new alert.
INSERT INTO story_articles (story_id, article_id, turn, consequence, searched_revision)
SELECT story_id, article_id, 1,
	CASE WHEN significance >= 80 THEN consequence ELSE 0 END, greatest(grouped_revision, 1)
FROM (
	SELECT stories.id AS story_id, articles.id AS article_id
	FROM stories, jsonb_array_elements(sources) AS source JOIN articles ON url = source->>'url'
	UNION
	SELECT id, article_id::bigint FROM developments, jsonb_object_keys(checked) AS article_id
	WHERE task IS NULL OR drafted ? article_id
) AS report
JOIN story_records ON story_records.id = story_id JOIN articles ON articles.id = article_id;--> statement-breakpoint
INSERT INTO story_history (story_id, decided_at, outcome, refusals)
SELECT story_id, decided_at, outcome, refusals FROM story_decisions
WHERE story_id IN (SELECT id FROM story_records) ORDER BY id;--> statement-breakpoint
-- An edit that was not read yet has its story looked at again.
UPDATE story_records SET changes = 1 WHERE id IN (
	SELECT story_id FROM story_articles JOIN articles ON articles.id = article_id
	WHERE searched_revision < revision OR kind <> 'news'
);--> statement-breakpoint
-- The last two days are clustered afresh, and so is whatever had not been judged or written yet.
UPDATE articles SET grouped_revision = 0
WHERE published_at > (SELECT max(published_at) - interval '2 days' FROM articles)
	OR id IN (
		SELECT jsonb_object_keys(reports)::bigint FROM developments WHERE task IS NOT NULL
		UNION
		SELECT article_id FROM event_articles JOIN events ON events.id = event_id WHERE needs_review
	);
