-- Analytics reads only this index, in which a profile's events are adjacent; in the table they are
-- interleaved with those of all other profiles. It also serves the cascade from profiles.
CREATE INDEX "events_covering_index" ON "events" ("profile_id", "kind", "at")
  INCLUDE ("visitor_key", "link_id", "device", "country", "city");--> statement-breakpoint
-- An index-only scan still visits each table page that no vacuum has marked all-visible. By default
-- that is up to the newest 20% of an insert-only table, which is what the short ranges read. These
-- vacuums are cheap: they skip all-visible pages, and the indexes unless rows were deleted.
ALTER TABLE "events" SET (
  autovacuum_vacuum_insert_scale_factor = 0,
  autovacuum_vacuum_insert_threshold = 10000
);
--> statement-breakpoint
-- The planner otherwise assumes that every city occurs in every country. It then expects far too
-- many groups, and does not aggregate the events of a large profile in parallel.
CREATE STATISTICS "events_segment_statistics" (ndistinct) ON "country", "city", "device" FROM "events";
