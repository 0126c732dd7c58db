DROP INDEX "events_profile_id_kind_at_index";--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "visitor_key" bigint GENERATED ALWAYS AS (hashtextextended(visitor_hash, 0)) STORED;