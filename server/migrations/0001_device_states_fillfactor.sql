-- Every message updates a row of this table. Free space on the row's page keeps the update heap-only
-- (HOT), so that it writes to no index. Drizzle's schema cannot express this setting.
ALTER TABLE "device_states" SET (fillfactor = 70);
