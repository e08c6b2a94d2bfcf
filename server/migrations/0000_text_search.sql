CREATE EXTENSION IF NOT EXISTS unaccent;--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
CREATE TEXT SEARCH CONFIGURATION news_english (COPY = english);--> statement-breakpoint
ALTER TEXT SEARCH CONFIGURATION news_english
	ALTER MAPPING FOR hword, hword_part, word WITH unaccent, english_stem;
