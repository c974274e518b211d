-- No alert should wait for a counter to reach the disk. If PostgreSQL crashes, the counts start again.
ALTER TABLE "rate_limits" SET UNLOGGED;
