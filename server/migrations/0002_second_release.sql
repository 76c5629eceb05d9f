CREATE SEQUENCE "public"."moments" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "award_archives" (
	"id" text PRIMARY KEY NOT NULL,
	"rules" text NOT NULL,
	"etag" text,
	"last_modified" text
);
--> statement-breakpoint
CREATE TABLE "award_notices" (
	"id" text PRIMARY KEY NOT NULL,
	"sample" boolean NOT NULL,
	"award_key" text NOT NULL,
	"job_id" text NOT NULL,
	"fingerprint" text NOT NULL,
	"revision" integer NOT NULL,
	"posted_at" timestamp (3) with time zone NOT NULL,
	"awarded_on" text NOT NULL,
	"trades" text NOT NULL,
	"terms" text NOT NULL,
	"place" text NOT NULL,
	"is_placed" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "award_states" (
	"sample" boolean PRIMARY KEY NOT NULL,
	"revision" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "calendar_addresses" (
	"secret" text PRIMARY KEY NOT NULL,
	"profile_id" uuid NOT NULL,
	"made" bigint DEFAULT nextval('moments') NOT NULL
);
--> statement-breakpoint
CREATE TABLE "document_parts" (
	"document_id" text NOT NULL,
	"number" integer NOT NULL,
	"bytes" "bytea" NOT NULL,
	CONSTRAINT "document_parts_document_id_number_pk" PRIMARY KEY("document_id","number")
);
--> statement-breakpoint
CREATE TABLE "stories" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"key" text NOT NULL,
	"job_id" text,
	"notice_id" text,
	"story" jsonb NOT NULL,
	"published" bigint,
	"is_pending" boolean DEFAULT false NOT NULL,
	"awaits" text,
	"added_urls" jsonb,
	"is_overtaken" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "stories_key_unique" UNIQUE("key")
);
--> statement-breakpoint
CREATE TABLE "updates" (
	"profile_id" uuid NOT NULL,
	"story_id" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"seen" boolean DEFAULT false NOT NULL,
	"mail_at" timestamp (3) with time zone,
	"mailed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "updates_profile_id_story_id_pk" PRIMARY KEY("profile_id","story_id")
);
--> statement-breakpoint
CREATE TABLE "worksheets" (
	"profile_id" uuid NOT NULL,
	"job_id" text NOT NULL,
	"worksheet" json NOT NULL,
	CONSTRAINT "worksheets_profile_id_job_id_pk" PRIMARY KEY("profile_id","job_id")
);
--> statement-breakpoint
ALTER TABLE "purchases" ADD COLUMN "test_ends_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "coach_consents" ADD COLUMN "covers_own_data" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "coach_exchanges" ADD COLUMN "outcome" text DEFAULT 'answered' NOT NULL;--> statement-breakpoint
ALTER TABLE "coach_exchanges" ADD COLUMN "choices" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "coach_exchanges" ADD COLUMN "subject" text;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "size" integer;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "digest" text;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "ahead" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "is_passed_over" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "ocr_pages" integer[];--> statement-breakpoint
ALTER TABLE "job_events" ADD COLUMN "added_urls" jsonb;--> statement-breakpoint
ALTER TABLE "job_events" ADD COLUMN "published" bigint;--> statement-breakpoint
ALTER TABLE "job_events" ADD COLUMN "is_told" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "scope" text;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "other_trades" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "certifications" text[];--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "watching_since" bigint DEFAULT nextval('moments') NOT NULL;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "email_updates" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "digest_sent_on" date;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "digest_failures" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "sam_active_on" date;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "sign_in_only" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "saved_bids" ADD COLUMN "kept_since" bigint DEFAULT nextval('moments') NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "mail_due" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "scorecards" ADD COLUMN "kept_since" bigint DEFAULT nextval('moments') NOT NULL;--> statement-breakpoint
ALTER TABLE "calendar_addresses" ADD CONSTRAINT "calendar_addresses_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_parts" ADD CONSTRAINT "document_parts_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stories" ADD CONSTRAINT "stories_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "updates" ADD CONSTRAINT "updates_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "updates" ADD CONSTRAINT "updates_story_id_stories_id_fk" FOREIGN KEY ("story_id") REFERENCES "public"."stories"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "worksheets" ADD CONSTRAINT "worksheets_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "worksheets" ADD CONSTRAINT "worksheets_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "award_notices_job_id_index" ON "award_notices" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "award_notices_revision_index" ON "award_notices" USING btree ("revision");--> statement-breakpoint
CREATE INDEX "calendar_addresses_profile_id_index" ON "calendar_addresses" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "stories_job_id_index" ON "stories" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "stories_unfinished_index" ON "stories" USING btree ("id") WHERE is_pending or awaits is not null;--> statement-breakpoint
CREATE INDEX "updates_story_id_index" ON "updates" USING btree ("story_id");--> statement-breakpoint
CREATE INDEX "updates_mail_at_index" ON "updates" USING btree ("mail_at") WHERE mail_at is not null;--> statement-breakpoint
CREATE INDEX "worksheets_job_id_index" ON "worksheets" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "documents_awaiting_ocr_index" ON "documents" USING btree ("notice_id") WHERE ocr_pages is not null;--> statement-breakpoint
CREATE INDEX "job_events_untold_index" ON "job_events" USING btree ("published") WHERE is_news and not is_told;--> statement-breakpoint
CREATE INDEX "bookings_mail_due_index" ON "bookings" USING btree ("mail_due") WHERE mail_due;--> statement-breakpoint
-- SAM.gov's "workspace" address may ask for a sign-in, and a job that has left the feed is never built again.
UPDATE "jobs" SET "card" = replace("card", '"solicitationUrl":"https://sam.gov/workspace/contract/opp/', '"solicitationUrl":"https://sam.gov/opp/');--> statement-breakpoint
UPDATE "listings" SET "card" = replace("card", '"solicitationUrl":"https://sam.gov/workspace/contract/opp/', '"solicitationUrl":"https://sam.gov/opp/');
--> statement-breakpoint
UPDATE "purchases" SET "test_ends_at" = now() + interval '7 days' WHERE "sandbox" AND "source" <> 'local';
