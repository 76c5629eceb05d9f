ALTER TABLE "coach_exchanges" ADD COLUMN "outcome" text DEFAULT 'answered' NOT NULL;--> statement-breakpoint
ALTER TABLE "coach_exchanges" ADD COLUMN "choices" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "coach_exchanges" ADD COLUMN "subject" text;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "other_trades" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "certifications" text[];