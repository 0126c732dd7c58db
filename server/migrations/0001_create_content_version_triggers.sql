-- Every write to a profile or its content assigns a new content_version in the same transaction.
CREATE FUNCTION assign_content_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.content_version := nextval('profiles_content_version_seq');
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER assign_content_version BEFORE UPDATE ON profiles
  FOR EACH ROW EXECUTE FUNCTION assign_content_version();
--> statement-breakpoint
-- The no-op UPDATE fires assign_content_version on the parent profile.
CREATE FUNCTION touch_parent_profile() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE profiles SET content_version = content_version
    WHERE id = coalesce(NEW.profile_id, OLD.profile_id);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER touch_parent_profile AFTER INSERT OR UPDATE OR DELETE ON links
  FOR EACH ROW EXECUTE FUNCTION touch_parent_profile();
--> statement-breakpoint
CREATE TRIGGER touch_parent_profile AFTER INSERT OR UPDATE OR DELETE ON items
  FOR EACH ROW EXECUTE FUNCTION touch_parent_profile();
--> statement-breakpoint
CREATE TRIGGER touch_parent_profile AFTER INSERT OR UPDATE OR DELETE ON pages
  FOR EACH ROW EXECUTE FUNCTION touch_parent_profile();
--> statement-breakpoint
CREATE TRIGGER touch_parent_profile AFTER INSERT OR UPDATE OR DELETE ON locations
  FOR EACH ROW EXECUTE FUNCTION touch_parent_profile();
