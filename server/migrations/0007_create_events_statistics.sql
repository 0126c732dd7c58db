-- The planner otherwise assumes that every city occurs in every country. It then expects far too
-- many groups, and does not aggregate the events of a large profile in parallel.
CREATE STATISTICS "events_segment_statistics" (ndistinct) ON "country", "city", "device" FROM "events";
