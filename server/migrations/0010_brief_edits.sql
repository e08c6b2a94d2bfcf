CREATE TABLE "brief_edits" (
	"edition" text NOT NULL,
	"date" date NOT NULL,
	"stories" jsonb NOT NULL,
	"calls" integer NOT NULL,
	CONSTRAINT "brief_edits_edition_date_pk" PRIMARY KEY("edition","date")
);
