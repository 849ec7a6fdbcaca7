CREATE TYPE "public"."amendment_status" AS ENUM('pending', 'approved', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."expense_category" AS ENUM('travel', 'meals', 'supplies', 'uniform', 'training', 'other');--> statement-breakpoint
CREATE TYPE "public"."expense_status" AS ENUM('pending', 'approved', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."file_kind" AS ENUM('receipt', 'fitNote', 'document');--> statement-breakpoint
CREATE TYPE "public"."leave_status" AS ENUM('pending', 'approved', 'declined', 'proposed', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."leave_type" AS ENUM('annual', 'unpaid', 'other');--> statement-breakpoint
CREATE TYPE "public"."membership_status" AS ENUM('pending', 'active', 'removed');--> statement-breakpoint
CREATE TYPE "public"."device_platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TYPE "public"."notification_kind" AS ENUM('rota', 'leave', 'swap', 'time', 'task', 'announcement', 'expense', 'team');--> statement-breakpoint
CREATE TYPE "public"."holiday_region" AS ENUM('england-and-wales', 'scotland', 'northern-ireland', 'ireland', 'none');--> statement-breakpoint
CREATE TYPE "public"."role_preset" AS ENUM('owner', 'manager', 'staff');--> statement-breakpoint
CREATE TYPE "public"."payroll_item_kind" AS ENUM('annualLeave', 'unpaidLeave', 'otherLeave', 'sickness', 'expense');--> statement-breakpoint
CREATE TYPE "public"."rota_week_status" AS ENUM('draft', 'published');--> statement-breakpoint
CREATE TYPE "public"."swap_status" AS ENUM('offered', 'awaiting_manager', 'done', 'declined', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."task_status" AS ENUM('open', 'done');--> statement-breakpoint
CREATE TYPE "public"."clock_event_type" AS ENUM('clockIn', 'breakStart', 'breakEnd', 'clockOut');--> statement-breakpoint
CREATE TYPE "public"."time_entry_change_kind" AS ENUM('added', 'corrected', 'amended', 'finished', 'approved', 'voided');--> statement-breakpoint
CREATE TYPE "public"."time_entry_flag" AS ENUM('outsideRadius', 'locationDenied', 'locationUnavailable', 'deviceClock', 'overlap', 'forgottenClockOut', 'memberRemoved', 'afterLock');--> statement-breakpoint
CREATE TYPE "public"."time_entry_status" AS ENUM('open', 'closed', 'approved');--> statement-breakpoint
CREATE TABLE "amendments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"membership_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"time_entry_id" uuid,
	"date" date NOT NULL,
	"proposed_in" timestamp (3) with time zone NOT NULL,
	"proposed_out" timestamp (3) with time zone NOT NULL,
	"proposed_breaks" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"previous_times" jsonb,
	"reason" text NOT NULL,
	"status" "amendment_status" DEFAULT 'pending' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"decider_id" uuid,
	"decided_at" timestamp (3) with time zone,
	"rejection_reason" text DEFAULT '' NOT NULL,
	CONSTRAINT "amendments_time_order" CHECK (proposed_out > proposed_in)
);
--> statement-breakpoint
CREATE TABLE "announcement_reads" (
	"announcement_id" uuid NOT NULL,
	"membership_id" uuid NOT NULL,
	"read_at" timestamp (3) with time zone,
	CONSTRAINT "announcement_reads_announcement_id_membership_id_pk" PRIMARY KEY("announcement_id","membership_id")
);
--> statement-breakpoint
CREATE TABLE "announcements" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"branch_id" uuid,
	"author_id" uuid NOT NULL,
	"body" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "auth_sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"membership_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"auth_session_id" uuid NOT NULL,
	"predecessor_hash" text
);
--> statement-breakpoint
CREATE TABLE "unavailable_periods" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"membership_id" uuid NOT NULL,
	"weekdays" integer[],
	"start_date" date,
	"end_date" date,
	"start_time" text NOT NULL,
	"end_time" text NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	CONSTRAINT "unavailable_periods_recurring_or_dated" CHECK ((weekdays is null) <> (start_date is null)),
	CONSTRAINT "unavailable_periods_date_range" CHECK ((start_date is null) = (end_date is null) and end_date >= start_date)
);
--> statement-breakpoint
CREATE TABLE "calendar_feeds" (
	"membership_id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	CONSTRAINT "calendar_feeds_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "cover_rules" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"weekdays" integer[] NOT NULL,
	"start_time" text NOT NULL,
	"end_time" text NOT NULL,
	"label" text DEFAULT '' NOT NULL,
	"min_count" integer NOT NULL,
	CONSTRAINT "cover_rules_positive_minimum" CHECK (min_count > 0)
);
--> statement-breakpoint
CREATE TABLE "shift_offers" (
	"shift_id" uuid NOT NULL,
	"membership_id" uuid NOT NULL,
	CONSTRAINT "shift_offers_shift_id_membership_id_pk" PRIMARY KEY("shift_id","membership_id")
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"membership_id" uuid NOT NULL,
	"title" text NOT NULL,
	"file_id" uuid NOT NULL,
	"uploaded_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "documents_unique_file" UNIQUE("file_id")
);
--> statement-breakpoint
CREATE TABLE "expenses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"membership_id" uuid NOT NULL,
	"date" date NOT NULL,
	"amount" numeric(10, 2) NOT NULL,
	"currency" text NOT NULL,
	"category" "expense_category" NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"receipt_file_id" uuid NOT NULL,
	"status" "expense_status" DEFAULT 'pending' NOT NULL,
	"reason" text,
	"pay_date" date,
	"created_at" timestamp (3) with time zone NOT NULL,
	"decider_id" uuid,
	"decided_at" timestamp (3) with time zone,
	CONSTRAINT "expenses_unique_receipt" UNIQUE("receipt_file_id"),
	CONSTRAINT "expenses_positive_amount" CHECK (amount > 0),
	CONSTRAINT "expenses_pay_date_when_approved" CHECK ((status = 'approved') = (pay_date is not null)),
	CONSTRAINT "expenses_reason_when_rejected" CHECK ((status = 'rejected') = (reason is not null))
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"uploader_id" uuid NOT NULL,
	"kind" "file_kind",
	"membership_id" uuid,
	"name" text NOT NULL,
	"content_type" text NOT NULL,
	"content" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "files_complete_attachment" CHECK ((kind is null) = (membership_id is null))
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"membership_id" uuid NOT NULL,
	"key" uuid NOT NULL,
	"result" json,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_membership_id_key_pk" PRIMARY KEY("membership_id","key")
);
--> statement-breakpoint
CREATE TABLE "join_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"code" text NOT NULL,
	"branch_id" uuid,
	"membership_id" uuid,
	"role_id" uuid NOT NULL,
	"auto_approve" boolean NOT NULL,
	"expires_at" timestamp (3) with time zone,
	"creator_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "join_codes_code_unique" UNIQUE("code"),
	CONSTRAINT "join_codes_unique_member" UNIQUE("membership_id"),
	CONSTRAINT "join_codes_one_kind" CHECK (num_nonnulls(branch_id, membership_id) = 1),
	CONSTRAINT "join_codes_personal_expiry" CHECK (membership_id is null or expires_at is not null)
);
--> statement-breakpoint
CREATE TABLE "leave_adjustments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"membership_id" uuid NOT NULL,
	"date" date NOT NULL,
	"days" numeric(10, 2) NOT NULL,
	"reason" text NOT NULL,
	"author_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "leave_charges" (
	"leave_request_id" uuid NOT NULL,
	"date" date NOT NULL,
	"charged_days" numeric(10, 2) NOT NULL,
	CONSTRAINT "leave_charges_leave_request_id_date_pk" PRIMARY KEY("leave_request_id","date")
);
--> statement-breakpoint
CREATE TABLE "leave_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"membership_id" uuid NOT NULL,
	"type" "leave_type" NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"half_start" boolean DEFAULT false NOT NULL,
	"half_end" boolean DEFAULT false NOT NULL,
	"days" numeric(10, 2) NOT NULL,
	"status" "leave_status" NOT NULL,
	"proposed_start" date,
	"proposed_end" date,
	"proposed_half_start" boolean DEFAULT false NOT NULL,
	"proposed_half_end" boolean DEFAULT false NOT NULL,
	"proposed_days" numeric(10, 2),
	"note" text DEFAULT '' NOT NULL,
	"reason" text DEFAULT '' NOT NULL,
	"decider_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "leave_requests_date_order" CHECK (end_date >= start_date and proposed_end >= proposed_start),
	CONSTRAINT "leave_requests_single_date_flags" CHECK (not (half_start and half_end and start_date = end_date)),
	CONSTRAINT "leave_requests_complete_proposal" CHECK (status <> 'proposed' or num_nulls(proposed_start, proposed_end, proposed_days) = 0)
);
--> statement-breakpoint
CREATE TABLE "contracts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"membership_id" uuid NOT NULL,
	"start_date" date NOT NULL,
	"hours_per_week" numeric(10, 2) NOT NULL,
	"annual_leave_days" numeric(10, 2) NOT NULL,
	"hourly_rate" numeric(10, 2),
	"working_weekdays" integer[] DEFAULT '{1,2,3,4,5}' NOT NULL,
	"works_bank_holidays" boolean DEFAULT false NOT NULL,
	CONSTRAINT "contracts_unique_start_date" UNIQUE("membership_id","start_date"),
	CONSTRAINT "contracts_non_negative" CHECK (hours_per_week >= 0 and annual_leave_days >= 0 and hourly_rate >= 0)
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"user_id" uuid,
	"role_id" uuid NOT NULL,
	"branch_ids" uuid[] NOT NULL,
	"status" "membership_status" NOT NULL,
	"name" text NOT NULL,
	"email" text,
	"phone" text,
	"payroll_number" text,
	"date_of_birth" date,
	"role_labels" text[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"linked_at" timestamp (3) with time zone,
	"selected_at" timestamp (3) with time zone,
	"removed_at" timestamp (3) with time zone,
	"former_branch_ids" uuid[],
	CONSTRAINT "memberships_unique_user" UNIQUE("user_id","org_id")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_session_id" uuid NOT NULL,
	"membership_id" uuid NOT NULL,
	"push_token" text NOT NULL,
	"platform" "device_platform" NOT NULL,
	CONSTRAINT "devices_unique_push_token" UNIQUE("push_token")
);
--> statement-breakpoint
CREATE TABLE "notification_preferences" (
	"membership_id" uuid PRIMARY KEY NOT NULL,
	"muted_kinds" "notification_kind"[] NOT NULL,
	"reminder_minutes" integer
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"membership_id" uuid NOT NULL,
	"kind" "notification_kind" NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"path" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "branches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"radius_m" integer DEFAULT 150 NOT NULL,
	"require_location" boolean DEFAULT false NOT NULL,
	"swap_needs_approval" boolean DEFAULT false NOT NULL,
	"min_cover" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"archived_at" timestamp (3) with time zone,
	CONSTRAINT "branches_complete_coordinates" CHECK ((lat is null) = (lng is null)),
	CONSTRAINT "branches_required_location" CHECK (not require_location or lat is not null)
);
--> statement-breakpoint
CREATE TABLE "organisations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"timezone" text NOT NULL,
	"holiday_region" "holiday_region" NOT NULL,
	"leave_year_start_month" integer NOT NULL,
	"currency" text DEFAULT 'GBP' NOT NULL,
	"weekly_threshold_hours" numeric(10, 2),
	"daily_threshold_hours" numeric(10, 2),
	"overtime_multiplier" numeric(10, 2) DEFAULT 1 NOT NULL,
	"pay_period" jsonb DEFAULT '{"type":"monthly","startDay":1}'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "organisations_leave_year_start_month" CHECK (leave_year_start_month between 1 and 12)
);
--> statement-breakpoint
CREATE TABLE "roles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"permissions" text[] NOT NULL,
	"preset" "role_preset"
);
--> statement-breakpoint
CREATE TABLE "reset_codes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"issuer_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "patterns" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"name" text NOT NULL,
	"week_count" integer NOT NULL,
	"anchor_week_start" date NOT NULL,
	"items" jsonb NOT NULL,
	CONSTRAINT "patterns_week_count" CHECK (week_count between 1 and 8),
	CONSTRAINT "patterns_anchor_on_monday" CHECK (extract(isodow from anchor_week_start) = 1)
);
--> statement-breakpoint
CREATE TABLE "locked_entries" (
	"time_entry_id" uuid PRIMARY KEY NOT NULL,
	"lock_id" uuid NOT NULL,
	"membership_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"date" date NOT NULL,
	"rate_pence" integer,
	"pay_date" date NOT NULL,
	"worked_minutes" integer NOT NULL,
	"daily_overtime_minutes" integer NOT NULL,
	"weekly_overtime_minutes" integer NOT NULL,
	"overtime_percent" integer NOT NULL,
	"is_bank_holiday" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "locked_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"lock_id" uuid NOT NULL,
	"membership_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"date" date NOT NULL,
	"rate_pence" integer,
	"kind" "payroll_item_kind" NOT NULL,
	"record_id" uuid NOT NULL,
	"quantity" numeric(10, 2) NOT NULL,
	"currency" text
);
--> statement-breakpoint
CREATE TABLE "period_locks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"currency" text NOT NULL,
	"locked_at" timestamp (3) with time zone NOT NULL,
	"locked_by_id" uuid NOT NULL,
	"unlocked_at" timestamp (3) with time zone,
	"unlocked_by_id" uuid,
	CONSTRAINT "period_locks_date_order" CHECK (end_date >= start_date),
	CONSTRAINT "period_locks_complete_unlock" CHECK ((unlocked_at is null) = (unlocked_by_id is null))
);
--> statement-breakpoint
CREATE TABLE "published_shifts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"rota_week_id" uuid NOT NULL,
	"membership_id" uuid,
	"start" timestamp (3) with time zone NOT NULL,
	"end" timestamp (3) with time zone NOT NULL,
	"date" date NOT NULL,
	"start_time" text NOT NULL,
	"end_time" text NOT NULL,
	"break_min" integer DEFAULT 0 NOT NULL,
	"label" text DEFAULT '' NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"previous_times" jsonb,
	CONSTRAINT "published_shifts_non_negative_break" CHECK (break_min >= 0),
	CONSTRAINT "published_shifts_length" CHECK (extract(epoch from "end" - "start") / 60 - break_min between 1 and 960)
);
--> statement-breakpoint
CREATE TABLE "rota_weeks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"week_start" date NOT NULL,
	"status" "rota_week_status" DEFAULT 'draft' NOT NULL,
	"published_at" timestamp (3) with time zone,
	CONSTRAINT "rota_weeks_unique_week" UNIQUE("branch_id","week_start"),
	CONSTRAINT "rota_weeks_start_on_monday" CHECK (extract(isodow from week_start) = 1)
);
--> statement-breakpoint
CREATE TABLE "shifts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"rota_week_id" uuid NOT NULL,
	"membership_id" uuid,
	"start" timestamp (3) with time zone NOT NULL,
	"end" timestamp (3) with time zone NOT NULL,
	"date" date NOT NULL,
	"start_time" text NOT NULL,
	"end_time" text NOT NULL,
	"break_min" integer DEFAULT 0 NOT NULL,
	"label" text DEFAULT '' NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"source_key" text,
	CONSTRAINT "shifts_non_negative_break" CHECK (break_min >= 0),
	CONSTRAINT "shifts_length" CHECK (extract(epoch from "end" - "start") / 60 - break_min between 1 and 960)
);
--> statement-breakpoint
CREATE TABLE "sickness_episodes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"membership_id" uuid NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date,
	"notes" text DEFAULT '' NOT NULL,
	"fit_note_file_ids" uuid[] DEFAULT '{}' NOT NULL,
	"fit_note_requested_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone,
	CONSTRAINT "sickness_episodes_date_order" CHECK (end_date >= start_date),
	CONSTRAINT "sickness_episodes_closed_end_date" CHECK (closed_at is null or end_date is not null)
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "swap_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"from_membership_id" uuid NOT NULL,
	"to_membership_id" uuid,
	"from_shift_id" uuid,
	"to_shift_id" uuid,
	"from_shift" jsonb,
	"to_shift" jsonb,
	"approval_branch_ids" uuid[] NOT NULL,
	"status" "swap_status" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "swap_requests_distinct_members" CHECK (from_membership_id <> to_membership_id),
	CONSTRAINT "swap_requests_required_shift" CHECK (case when to_membership_id is null then to_shift else from_shift end is not null)
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"title" text NOT NULL,
	"deadline" timestamp (3) with time zone NOT NULL,
	"status" "task_status" DEFAULT 'open' NOT NULL,
	"checklist" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"completed_at" timestamp (3) with time zone,
	"completed_by_id" uuid,
	CONSTRAINT "tasks_completion_time" CHECK ((status = 'done') = (completed_at is not null))
);
--> statement-breakpoint
CREATE TABLE "clock_events" (
	"membership_id" uuid NOT NULL,
	"event_id" uuid NOT NULL,
	"entry_id" uuid NOT NULL,
	"type" "clock_event_type" NOT NULL,
	"occurred_at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"refusal" jsonb,
	CONSTRAINT "clock_events_membership_id_event_id_pk" PRIMARY KEY("membership_id","event_id")
);
--> statement-breakpoint
CREATE TABLE "time_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"membership_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"shift_id" uuid,
	"date" date NOT NULL,
	"clock_in" timestamp (3) with time zone NOT NULL,
	"clock_out" timestamp (3) with time zone,
	"breaks" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"worked_minutes" integer DEFAULT 0 NOT NULL,
	"late_minutes" integer DEFAULT 0 NOT NULL,
	"in_lat" double precision,
	"in_lng" double precision,
	"distance_m" integer,
	"offline" boolean DEFAULT false NOT NULL,
	"is_manual" boolean DEFAULT false NOT NULL,
	"flags" time_entry_flag[] DEFAULT '{}' NOT NULL,
	"flagged" boolean GENERATED ALWAYS AS (cardinality(flags) > 0) STORED NOT NULL,
	"arrived_after_lock" boolean GENERATED ALWAYS AS ('afterLock' = any(flags)) STORED NOT NULL,
	"flag_reason" text,
	"original_times" jsonb,
	"status" time_entry_status NOT NULL,
	"approved_at" timestamp (3) with time zone,
	"voided_at" timestamp (3) with time zone,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "time_entries_time_order" CHECK (clock_out >= clock_in),
	CONSTRAINT "time_entries_open_status" CHECK ((status = 'open') = (clock_out is null))
);
--> statement-breakpoint
CREATE TABLE "time_entry_changes" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "time_entry_changes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"time_entry_id" uuid NOT NULL,
	"kind" time_entry_change_kind NOT NULL,
	"author_id" uuid NOT NULL,
	"previous_times" jsonb,
	"new_times" jsonb,
	"reason" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "amendments" ADD CONSTRAINT "amendments_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "amendments" ADD CONSTRAINT "amendments_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "amendments" ADD CONSTRAINT "amendments_branch_id_branches_id_fk" FOREIGN KEY ("branch_id") REFERENCES "public"."branches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "amendments" ADD CONSTRAINT "amendments_time_entry_id_time_entries_id_fk" FOREIGN KEY ("time_entry_id") REFERENCES "public"."time_entries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "amendments" ADD CONSTRAINT "amendments_decider_id_memberships_id_fk" FOREIGN KEY ("decider_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announcement_reads" ADD CONSTRAINT "announcement_reads_announcement_id_announcements_id_fk" FOREIGN KEY ("announcement_id") REFERENCES "public"."announcements"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announcement_reads" ADD CONSTRAINT "announcement_reads_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announcements" ADD CONSTRAINT "announcements_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announcements" ADD CONSTRAINT "announcements_branch_id_branches_id_fk" FOREIGN KEY ("branch_id") REFERENCES "public"."branches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announcements" ADD CONSTRAINT "announcements_author_id_memberships_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auth_sessions" ADD CONSTRAINT "auth_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auth_sessions" ADD CONSTRAINT "auth_sessions_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_auth_session_id_auth_sessions_id_fk" FOREIGN KEY ("auth_session_id") REFERENCES "public"."auth_sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unavailable_periods" ADD CONSTRAINT "unavailable_periods_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD CONSTRAINT "calendar_feeds_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cover_rules" ADD CONSTRAINT "cover_rules_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cover_rules" ADD CONSTRAINT "cover_rules_branch_id_branches_id_fk" FOREIGN KEY ("branch_id") REFERENCES "public"."branches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shift_offers" ADD CONSTRAINT "shift_offers_shift_id_published_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."published_shifts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shift_offers" ADD CONSTRAINT "shift_offers_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_receipt_file_id_files_id_fk" FOREIGN KEY ("receipt_file_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_decider_id_memberships_id_fk" FOREIGN KEY ("decider_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_uploader_id_memberships_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "join_codes" ADD CONSTRAINT "join_codes_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "join_codes" ADD CONSTRAINT "join_codes_branch_id_branches_id_fk" FOREIGN KEY ("branch_id") REFERENCES "public"."branches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "join_codes" ADD CONSTRAINT "join_codes_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "join_codes" ADD CONSTRAINT "join_codes_role_id_roles_id_fk" FOREIGN KEY ("role_id") REFERENCES "public"."roles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "join_codes" ADD CONSTRAINT "join_codes_creator_id_memberships_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_adjustments" ADD CONSTRAINT "leave_adjustments_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_adjustments" ADD CONSTRAINT "leave_adjustments_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_adjustments" ADD CONSTRAINT "leave_adjustments_author_id_memberships_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_charges" ADD CONSTRAINT "leave_charges_leave_request_id_leave_requests_id_fk" FOREIGN KEY ("leave_request_id") REFERENCES "public"."leave_requests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_requests" ADD CONSTRAINT "leave_requests_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_requests" ADD CONSTRAINT "leave_requests_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_requests" ADD CONSTRAINT "leave_requests_decider_id_memberships_id_fk" FOREIGN KEY ("decider_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contracts" ADD CONSTRAINT "contracts_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_role_id_roles_id_fk" FOREIGN KEY ("role_id") REFERENCES "public"."roles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_auth_session_id_auth_sessions_id_fk" FOREIGN KEY ("auth_session_id") REFERENCES "public"."auth_sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_preferences" ADD CONSTRAINT "notification_preferences_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "branches" ADD CONSTRAINT "branches_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roles" ADD CONSTRAINT "roles_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reset_codes" ADD CONSTRAINT "reset_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reset_codes" ADD CONSTRAINT "reset_codes_issuer_id_memberships_id_fk" FOREIGN KEY ("issuer_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "patterns" ADD CONSTRAINT "patterns_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "patterns" ADD CONSTRAINT "patterns_branch_id_branches_id_fk" FOREIGN KEY ("branch_id") REFERENCES "public"."branches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "locked_entries" ADD CONSTRAINT "locked_entries_time_entry_id_time_entries_id_fk" FOREIGN KEY ("time_entry_id") REFERENCES "public"."time_entries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "locked_entries" ADD CONSTRAINT "locked_entries_lock_id_period_locks_id_fk" FOREIGN KEY ("lock_id") REFERENCES "public"."period_locks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "locked_entries" ADD CONSTRAINT "locked_entries_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "locked_entries" ADD CONSTRAINT "locked_entries_branch_id_branches_id_fk" FOREIGN KEY ("branch_id") REFERENCES "public"."branches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "locked_items" ADD CONSTRAINT "locked_items_lock_id_period_locks_id_fk" FOREIGN KEY ("lock_id") REFERENCES "public"."period_locks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "locked_items" ADD CONSTRAINT "locked_items_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "locked_items" ADD CONSTRAINT "locked_items_branch_id_branches_id_fk" FOREIGN KEY ("branch_id") REFERENCES "public"."branches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "period_locks" ADD CONSTRAINT "period_locks_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "period_locks" ADD CONSTRAINT "period_locks_locked_by_id_memberships_id_fk" FOREIGN KEY ("locked_by_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "period_locks" ADD CONSTRAINT "period_locks_unlocked_by_id_memberships_id_fk" FOREIGN KEY ("unlocked_by_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "published_shifts" ADD CONSTRAINT "published_shifts_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "published_shifts" ADD CONSTRAINT "published_shifts_branch_id_branches_id_fk" FOREIGN KEY ("branch_id") REFERENCES "public"."branches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "published_shifts" ADD CONSTRAINT "published_shifts_rota_week_id_rota_weeks_id_fk" FOREIGN KEY ("rota_week_id") REFERENCES "public"."rota_weeks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "published_shifts" ADD CONSTRAINT "published_shifts_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rota_weeks" ADD CONSTRAINT "rota_weeks_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rota_weeks" ADD CONSTRAINT "rota_weeks_branch_id_branches_id_fk" FOREIGN KEY ("branch_id") REFERENCES "public"."branches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_branch_id_branches_id_fk" FOREIGN KEY ("branch_id") REFERENCES "public"."branches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_rota_week_id_rota_weeks_id_fk" FOREIGN KEY ("rota_week_id") REFERENCES "public"."rota_weeks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sickness_episodes" ADD CONSTRAINT "sickness_episodes_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sickness_episodes" ADD CONSTRAINT "sickness_episodes_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "swap_requests" ADD CONSTRAINT "swap_requests_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "swap_requests" ADD CONSTRAINT "swap_requests_from_membership_id_memberships_id_fk" FOREIGN KEY ("from_membership_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "swap_requests" ADD CONSTRAINT "swap_requests_to_membership_id_memberships_id_fk" FOREIGN KEY ("to_membership_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "swap_requests" ADD CONSTRAINT "swap_requests_from_shift_id_published_shifts_id_fk" FOREIGN KEY ("from_shift_id") REFERENCES "public"."published_shifts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "swap_requests" ADD CONSTRAINT "swap_requests_to_shift_id_published_shifts_id_fk" FOREIGN KEY ("to_shift_id") REFERENCES "public"."published_shifts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_branch_id_branches_id_fk" FOREIGN KEY ("branch_id") REFERENCES "public"."branches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_owner_id_memberships_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_author_id_memberships_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_completed_by_id_memberships_id_fk" FOREIGN KEY ("completed_by_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clock_events" ADD CONSTRAINT "clock_events_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_entries" ADD CONSTRAINT "time_entries_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_entries" ADD CONSTRAINT "time_entries_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_entries" ADD CONSTRAINT "time_entries_branch_id_branches_id_fk" FOREIGN KEY ("branch_id") REFERENCES "public"."branches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_entries" ADD CONSTRAINT "time_entries_shift_id_published_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."published_shifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_entry_changes" ADD CONSTRAINT "time_entry_changes_time_entry_id_time_entries_id_fk" FOREIGN KEY ("time_entry_id") REFERENCES "public"."time_entries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_entry_changes" ADD CONSTRAINT "time_entry_changes_author_id_memberships_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "amendments_one_pending" ON "amendments" USING btree ("time_entry_id") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "amendments_pending_by_branch" ON "amendments" USING btree ("branch_id","date") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "amendments_by_member" ON "amendments" USING btree ("membership_id","date");--> statement-breakpoint
CREATE INDEX "announcement_reads_unread" ON "announcement_reads" USING btree ("membership_id") WHERE read_at is null;--> statement-breakpoint
CREATE INDEX "announcements_by_organisation" ON "announcements" USING btree ("org_id","created_at","id");--> statement-breakpoint
CREATE INDEX "auth_sessions_by_user" ON "auth_sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_by_session" ON "refresh_tokens" USING btree ("auth_session_id");--> statement-breakpoint
CREATE INDEX "unavailable_periods_by_member" ON "unavailable_periods" USING btree ("membership_id");--> statement-breakpoint
CREATE INDEX "cover_rules_by_branch" ON "cover_rules" USING btree ("branch_id");--> statement-breakpoint
CREATE INDEX "shift_offers_by_member" ON "shift_offers" USING btree ("membership_id");--> statement-breakpoint
CREATE INDEX "documents_by_member" ON "documents" USING btree ("membership_id");--> statement-breakpoint
CREATE INDEX "expenses_by_member" ON "expenses" USING btree ("membership_id","created_at","id");--> statement-breakpoint
CREATE INDEX "expenses_by_organisation" ON "expenses" USING btree ("org_id","created_at","id");--> statement-breakpoint
CREATE INDEX "expenses_by_pay_date" ON "expenses" USING btree ("org_id","pay_date");--> statement-breakpoint
CREATE INDEX "expenses_pending" ON "expenses" USING btree ("org_id") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "files_unattached" ON "files" USING btree ("uploader_id") WHERE kind is null;--> statement-breakpoint
CREATE INDEX "join_codes_by_organisation" ON "join_codes" USING btree ("org_id","created_at","id");--> statement-breakpoint
CREATE INDEX "leave_adjustments_by_member" ON "leave_adjustments" USING btree ("membership_id","date");--> statement-breakpoint
CREATE INDEX "leave_requests_by_member" ON "leave_requests" USING btree ("membership_id","end_date");--> statement-breakpoint
CREATE INDEX "leave_requests_pending" ON "leave_requests" USING btree ("org_id","start_date") WHERE status = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_unique_payroll_number" ON "memberships" USING btree ("org_id",lower(payroll_number));--> statement-breakpoint
CREATE INDEX "memberships_by_role" ON "memberships" USING btree ("role_id");--> statement-breakpoint
CREATE INDEX "memberships_by_organisation" ON "memberships" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "devices_by_auth_session" ON "devices" USING btree ("auth_session_id");--> statement-breakpoint
CREATE INDEX "devices_by_member" ON "devices" USING btree ("membership_id");--> statement-breakpoint
CREATE INDEX "notifications_by_member" ON "notifications" USING btree ("membership_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("membership_id") WHERE read_at is null;--> statement-breakpoint
CREATE UNIQUE INDEX "branches_unique_name" ON "branches" USING btree ("org_id",lower(name));--> statement-breakpoint
CREATE UNIQUE INDEX "roles_unique_name" ON "roles" USING btree ("org_id",lower(name));--> statement-breakpoint
CREATE UNIQUE INDEX "patterns_unique_name" ON "patterns" USING btree ("branch_id",lower(name));--> statement-breakpoint
CREATE INDEX "locked_entries_by_lock" ON "locked_entries" USING btree ("lock_id");--> statement-breakpoint
CREATE INDEX "locked_entries_by_member" ON "locked_entries" USING btree ("membership_id","pay_date","date");--> statement-breakpoint
CREATE INDEX "locked_items_by_lock" ON "locked_items" USING btree ("lock_id");--> statement-breakpoint
CREATE UNIQUE INDEX "locked_items_paid_once" ON "locked_items" USING btree ("record_id","date");--> statement-breakpoint
CREATE UNIQUE INDEX "period_locks_one_in_force" ON "period_locks" USING btree ("org_id","start_date") WHERE unlocked_at is null;--> statement-breakpoint
CREATE INDEX "period_locks_by_organisation" ON "period_locks" USING btree ("org_id","end_date");--> statement-breakpoint
CREATE INDEX "published_shifts_by_week" ON "published_shifts" USING btree ("rota_week_id");--> statement-breakpoint
CREATE INDEX "published_shifts_by_branch" ON "published_shifts" USING btree ("branch_id","date");--> statement-breakpoint
CREATE INDEX "published_shifts_by_member" ON "published_shifts" USING btree ("membership_id","date");--> statement-breakpoint
CREATE INDEX "published_shifts_open" ON "published_shifts" USING btree ("start") WHERE membership_id is null;--> statement-breakpoint
CREATE INDEX "shifts_by_week" ON "shifts" USING btree ("rota_week_id");--> statement-breakpoint
CREATE INDEX "shifts_by_branch" ON "shifts" USING btree ("branch_id","date");--> statement-breakpoint
CREATE INDEX "shifts_by_member" ON "shifts" USING btree ("membership_id","date");--> statement-breakpoint
CREATE INDEX "sickness_episodes_by_member" ON "sickness_episodes" USING btree ("membership_id","start_date");--> statement-breakpoint
CREATE INDEX "sickness_episodes_by_organisation" ON "sickness_episodes" USING btree ("org_id","created_at");--> statement-breakpoint
CREATE INDEX "sickness_episodes_open" ON "sickness_episodes" USING btree ("org_id") WHERE closed_at is null;--> statement-breakpoint
CREATE INDEX "swap_requests_by_requester" ON "swap_requests" USING btree ("from_membership_id","created_at");--> statement-breakpoint
CREATE INDEX "swap_requests_by_colleague" ON "swap_requests" USING btree ("to_membership_id","created_at");--> statement-breakpoint
CREATE INDEX "swap_requests_by_from_shift" ON "swap_requests" USING btree ("from_shift_id");--> statement-breakpoint
CREATE INDEX "swap_requests_by_to_shift" ON "swap_requests" USING btree ("to_shift_id");--> statement-breakpoint
CREATE INDEX "swap_requests_by_status" ON "swap_requests" USING btree ("org_id","status");--> statement-breakpoint
CREATE INDEX "tasks_by_organisation" ON "tasks" USING btree ("org_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "tasks_by_owner" ON "tasks" USING btree ("owner_id","status","deadline");--> statement-breakpoint
CREATE UNIQUE INDEX "time_entries_one_open" ON "time_entries" USING btree ("membership_id") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "time_entries_by_member" ON "time_entries" USING btree ("membership_id","date");--> statement-breakpoint
CREATE INDEX "time_entries_by_clock_out" ON "time_entries" USING btree ("membership_id","clock_out");--> statement-breakpoint
CREATE INDEX "time_entries_unreviewed" ON "time_entries" USING btree ("branch_id","clock_in") WHERE flagged and status <> 'approved';--> statement-breakpoint
CREATE INDEX "time_entries_after_lock" ON "time_entries" USING btree ("org_id","date") WHERE arrived_after_lock;--> statement-breakpoint
CREATE INDEX "time_entries_by_branch" ON "time_entries" USING btree ("branch_id","date");--> statement-breakpoint
CREATE INDEX "time_entries_by_shift" ON "time_entries" USING btree ("shift_id");--> statement-breakpoint
CREATE INDEX "time_entry_changes_by_entry" ON "time_entry_changes" USING btree ("time_entry_id");