CREATE TABLE "secrets" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "document_pages" (
	"document_id" text NOT NULL,
	"number" integer NOT NULL,
	"content" text NOT NULL,
	CONSTRAINT "document_pages_document_id_number_pk" PRIMARY KEY("document_id","number")
);
--> statement-breakpoint
CREATE TABLE "job_events" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"job_id" text NOT NULL,
	"key" text NOT NULL,
	"notice_id" text NOT NULL,
	"kind" text NOT NULL,
	"what" text,
	"from" text,
	"to" text,
	"posted_at" timestamp (3) with time zone NOT NULL,
	"recorded_at" timestamp (3) with time zone NOT NULL,
	"is_news" boolean NOT NULL,
	CONSTRAINT "job_events_jobId_key_unique" UNIQUE("job_id","key")
);
--> statement-breakpoint
ALTER TABLE "documents" ALTER COLUMN "url" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "origin" text DEFAULT 'sam' NOT NULL;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "parent_id" text;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "owner_id" uuid;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "reader_version" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "facts_version" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "feed_states" ADD COLUMN "rules" text;--> statement-breakpoint
ALTER TABLE "document_pages" ADD CONSTRAINT "document_pages_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_events" ADD CONSTRAINT "job_events_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_parent_id_documents_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "documents_parent_id_index" ON "documents" USING btree ("parent_id") WHERE parent_id is not null;--> statement-breakpoint
CREATE INDEX "documents_owner_id_index" ON "documents" USING btree ("owner_id") WHERE owner_id is not null;--> statement-breakpoint
-- Stored text becomes lines without positions, which are served until the file is read again.
INSERT INTO "document_pages" ("document_id", "number", "content")
SELECT "id", page."number", json_build_object(
	'lines', (SELECT coalesce(json_agg(json_build_object('text', line) ORDER BY place), '[]')
		FROM unnest(string_to_array(page."text", E'\n')) WITH ORDINALITY AS lines(line, place)),
	'fields', '[]'::json)::text
FROM "documents", jsonb_array_elements_text("pages") WITH ORDINALITY AS page("text", "number");--> statement-breakpoint
ALTER TABLE "documents" DROP COLUMN "pages";--> statement-breakpoint
UPDATE "documents" SET "attempts" = 0 WHERE "state" NOT IN ('reading', 'failed');--> statement-breakpoint
-- The stored versions become events, as old news. PostgreSQL's JSON refuses the half emoji that a cut title can end in.
WITH stored AS MATERIALIZED (
	SELECT "id", "status",
		regexp_replace("card", '\\ud[89a-f]..', '\\ufffd', 'g')::jsonb AS card,
		regexp_replace("detail", '\\ud[89a-f]..', '\\ufffd', 'g')::jsonb -> 'amendments' AS amendments,
		jsonb_path_query_first(versions, '$[*] ? (@.kind != "award" && @.kind != "other")') AS first_version,
		jsonb_path_query_array(versions, '$[*] ? (@.kind == "award")') -> -1 AS award
	FROM (SELECT "id", "status", "card", "detail",
		regexp_replace("versions", '\\ud[89a-f]..', '\\ufffd', 'g')::jsonb AS versions FROM "jobs") AS parsed
), happened AS (
	SELECT "id", first_version ->> 'id' AS notice_id, 'appeared' AS kind, NULL::jsonb AS change,
		(card ->> 'firstPostedAt')::timestamptz AS at, 0::bigint AS place FROM stored
	UNION ALL
	SELECT "id", amendment ->> 'noticeId', CASE change ->> 'what' WHEN 'cancelled' THEN 'cancelled' ELSE 'changed' END,
		nullif(change, '{"what": "cancelled", "from": null, "to": null}'), (amendment ->> 'postedAt')::timestamptz,
		1000 * (100000 - newest_first) + coalesce(place, 0)
	FROM stored, jsonb_array_elements(amendments) WITH ORDINALITY AS versions(amendment, newest_first)
		LEFT JOIN jsonb_array_elements(amendment -> 'changes') WITH ORDINALITY AS changes(change, place) ON true
	UNION ALL
	SELECT "id", first_version ->> 'id', 'cancelled', NULL, (card ->> 'firstPostedAt')::timestamptz, 1 FROM stored
	WHERE "status" = 'cancelled' AND NOT amendments @? '$[*].changes[*] ? (@.what == "cancelled")'
	UNION ALL
	SELECT "id", award ->> 'id', 'awarded', NULL, (left(award ->> 'posted', 10) || 'T17:00Z')::timestamptz, 1000000000
	FROM stored WHERE "status" = 'awarded'
)
INSERT INTO "job_events" ("job_id", "key", "notice_id", "kind", "what", "from", "to", "posted_at", "recorded_at", "is_news")
SELECT "id", CASE WHEN kind IN ('appeared', 'awarded') THEN kind ELSE notice_id || ' ' || coalesce(change ->> 'what', kind) END,
	notice_id, kind, change ->> 'what', change ->> 'from', change ->> 'to', at, at, false
FROM happened ORDER BY "id", place
ON CONFLICT DO NOTHING;
