INSERT INTO story_changes VALUES (0);--> statement-breakpoint
CREATE FUNCTION count_story_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	UPDATE public.story_changes SET count = count + 1;
	RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER count_story_change BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON stories
	FOR EACH STATEMENT EXECUTE FUNCTION count_story_change();
