-- A member's shifts never overlap within one copy of the rota. Ranges are half-open, so touching shifts are allowed.
-- The constraints are deferrable so that a swap or a publish can exchange assignees within a transaction.
CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_no_overlap"
  EXCLUDE USING gist ("membership_id" WITH =, tstzrange("start", "end") WITH &&) DEFERRABLE INITIALLY IMMEDIATE;
--> statement-breakpoint
ALTER TABLE "published_shifts" ADD CONSTRAINT "published_shifts_no_overlap"
  EXCLUDE USING gist ("membership_id" WITH =, tstzrange("start", "end") WITH &&) DEFERRABLE INITIALLY IMMEDIATE;
