CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"trade" text,
	"zip" text,
	"lat" double precision,
	"lon" double precision,
	"city" text,
	"state" text,
	"time_zone" text DEFAULT 'America/New_York' NOT NULL,
	"crew_size" integer,
	"bonding_capacity_usd" integer,
	"radius_miles" integer DEFAULT 100,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "profiles_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"profile_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"profile_id" uuid PRIMARY KEY NOT NULL,
	"proof_hash" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "entitlements" (
	"profile_id" uuid NOT NULL,
	"purchase_id" uuid NOT NULL,
	"claimed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "entitlements_profile_id_purchase_id_pk" PRIMARY KEY("profile_id","purchase_id")
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"source" text NOT NULL,
	"store_key" text NOT NULL,
	"product_id" text NOT NULL,
	"state" text NOT NULL,
	"expires_at" timestamp (3) with time zone,
	"will_renew" boolean NOT NULL,
	"sandbox" boolean NOT NULL,
	"replaced_by" uuid,
	"checked_at" timestamp (3) with time zone NOT NULL,
	"recheck_at" timestamp (3) with time zone,
	CONSTRAINT "purchases_store_key" UNIQUE("source","store_key")
);
--> statement-breakpoint
CREATE TABLE "coach_consents" (
	"profile_id" uuid PRIMARY KEY NOT NULL,
	"provider" text,
	"granted_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "coach_exchanges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigserial NOT NULL,
	"profile_id" uuid NOT NULL,
	"thread_id" uuid NOT NULL,
	"ask_key" text NOT NULL,
	"question_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"question" text NOT NULL,
	"answer" text NOT NULL,
	"sources" jsonb NOT NULL,
	"engine" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"reported_at" timestamp (3) with time zone,
	CONSTRAINT "coach_exchanges_profileId_askKey_unique" UNIQUE("profile_id","ask_key")
);
--> statement-breakpoint
CREATE TABLE "coach_holds" (
	"profile_id" uuid NOT NULL,
	"ask_key" text NOT NULL,
	"lapses_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "coach_holds_profile_id_ask_key_pk" PRIMARY KEY("profile_id","ask_key")
);
--> statement-breakpoint
CREATE TABLE "coach_threads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"profile_id" uuid NOT NULL,
	"job_id" text,
	"notice_id" text,
	"title" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "usage_counters" (
	"profile_id" uuid PRIMARY KEY NOT NULL,
	"date" date NOT NULL,
	"coach_questions" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" text PRIMARY KEY NOT NULL,
	"job_id" text NOT NULL,
	"notice_id" text NOT NULL,
	"url" text NOT NULL,
	"name" text,
	"role" text,
	"state" text NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL,
	"shown_as" text,
	"page_count" integer,
	"skipped_pages" integer DEFAULT 0 NOT NULL,
	"facts" jsonb,
	"pages" jsonb
);
--> statement-breakpoint
CREATE TABLE "counters" (
	"key" text PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "feed_states" (
	"sample" boolean PRIMARY KEY NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"updated_at" timestamp (3) with time zone,
	"checked_at" timestamp (3) with time zone,
	"problem" text,
	"download" jsonb,
	"api_trouble" jsonb,
	"api_offset_counts_records" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"id" text PRIMARY KEY NOT NULL,
	"sample" boolean NOT NULL,
	"fingerprint" text NOT NULL,
	"status" text NOT NULL,
	"deadline_at" timestamp (3) with time zone NOT NULL,
	"card" text NOT NULL,
	"matches" text NOT NULL,
	"detail" text NOT NULL,
	"versions" text NOT NULL,
	"links_wanted_for" text,
	"document_value" jsonb,
	"awaited_until" timestamp (3) with time zone,
	"left_feed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"job_id" text PRIMARY KEY NOT NULL,
	"sample" boolean NOT NULL,
	"revision" integer NOT NULL,
	"fingerprint" text NOT NULL,
	"card" text NOT NULL,
	"matches" text NOT NULL,
	"document_value" jsonb
);
--> statement-breakpoint
CREATE TABLE "notice_ids" (
	"id" text PRIMARY KEY NOT NULL,
	"job_id" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "registration_steps" (
	"profile_id" uuid NOT NULL,
	"step_no" integer NOT NULL,
	"status" text NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "registration_steps_profile_id_step_no_pk" PRIMARY KEY("profile_id","step_no")
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"slot_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	"contact_name" text NOT NULL,
	"topic" text,
	"status" text DEFAULT 'booked' NOT NULL,
	"cancelled_by" text,
	"month" text NOT NULL,
	"network" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "slots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"adviser_id" uuid,
	"start_at" timestamp (3) with time zone NOT NULL,
	"duration_min" integer DEFAULT 30 NOT NULL,
	"meeting_url" text NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"sample" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "checklist_ticks" (
	"profile_id" uuid NOT NULL,
	"job_id" text NOT NULL,
	"item_id" text NOT NULL,
	CONSTRAINT "checklist_ticks_profile_id_job_id_item_id_pk" PRIMARY KEY("profile_id","job_id","item_id")
);
--> statement-breakpoint
CREATE TABLE "saved_bids" (
	"profile_id" uuid NOT NULL,
	"job_id" text NOT NULL,
	"saved_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "saved_bids_profile_id_job_id_pk" PRIMARY KEY("profile_id","job_id")
);
--> statement-breakpoint
CREATE TABLE "scorecards" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"profile_id" uuid NOT NULL,
	"job_id" text NOT NULL,
	"notice_id" text NOT NULL,
	"geography" boolean NOT NULL,
	"crew" boolean NOT NULL,
	"bonding" boolean NOT NULL,
	"timeline" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "scorecards_profile_id_id_pk" PRIMARY KEY("profile_id","id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD CONSTRAINT "sign_in_codes_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_purchase_id_purchases_id_fk" FOREIGN KEY ("purchase_id") REFERENCES "public"."purchases"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_consents" ADD CONSTRAINT "coach_consents_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_exchanges" ADD CONSTRAINT "coach_exchanges_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_exchanges" ADD CONSTRAINT "coach_exchanges_thread_id_coach_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."coach_threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_holds" ADD CONSTRAINT "coach_holds_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_threads" ADD CONSTRAINT "coach_threads_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_threads" ADD CONSTRAINT "coach_threads_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "usage_counters" ADD CONSTRAINT "usage_counters_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_ids" ADD CONSTRAINT "notice_ids_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "registration_steps" ADD CONSTRAINT "registration_steps_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_slot_id_slots_id_fk" FOREIGN KEY ("slot_id") REFERENCES "public"."slots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slots" ADD CONSTRAINT "slots_adviser_id_profiles_id_fk" FOREIGN KEY ("adviser_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_ticks" ADD CONSTRAINT "checklist_ticks_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_ticks" ADD CONSTRAINT "checklist_ticks_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_bids" ADD CONSTRAINT "saved_bids_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_bids" ADD CONSTRAINT "saved_bids_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scorecards" ADD CONSTRAINT "scorecards_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scorecards" ADD CONSTRAINT "scorecards_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_profile_id_index" ON "sessions" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "entitlements_purchase_id_index" ON "entitlements" USING btree ("purchase_id");--> statement-breakpoint
CREATE INDEX "purchases_recheck_at_index" ON "purchases" USING btree ("recheck_at");--> statement-breakpoint
CREATE INDEX "coach_exchanges_thread_id_position_index" ON "coach_exchanges" USING btree ("thread_id","position");--> statement-breakpoint
CREATE INDEX "coach_exchanges_reported_at_index" ON "coach_exchanges" USING btree ("reported_at");--> statement-breakpoint
CREATE INDEX "coach_threads_profile_id_index" ON "coach_threads" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "coach_threads_job_id_index" ON "coach_threads" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "documents_job_id_index" ON "documents" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "documents_unfinished_index" ON "documents" USING btree ("notice_id") WHERE state in ('naming', 'reading');--> statement-breakpoint
CREATE INDEX "notice_ids_job_id_index" ON "notice_ids" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "bookings_profile_id_index" ON "bookings" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "bookings_slot_id_index" ON "bookings" USING btree ("slot_id");--> statement-breakpoint
CREATE INDEX "bookings_network_index" ON "bookings" USING btree ("network") WHERE network is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "one_booking_per_slot" ON "bookings" USING btree ("slot_id") WHERE status = 'booked';--> statement-breakpoint
CREATE INDEX "slots_adviser_id_start_at_index" ON "slots" USING btree ("adviser_id","start_at");--> statement-breakpoint
CREATE INDEX "slots_start_at_index" ON "slots" USING btree ("start_at");--> statement-breakpoint
CREATE UNIQUE INDEX "one_sample_per_time" ON "slots" USING btree ("start_at") WHERE sample;--> statement-breakpoint
CREATE INDEX "checklist_ticks_job_id_index" ON "checklist_ticks" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "saved_bids_job_id_index" ON "saved_bids" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "scorecards_job_id_index" ON "scorecards" USING btree ("job_id");