ALTER TABLE "deliveries" ADD COLUMN "held" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "shifts" ADD COLUMN "revision" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "shifts" ADD COLUMN "revised_at" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "registrations_by_email" ON "registrations" USING btree ("email") WHERE "registrations"."email" is not null;