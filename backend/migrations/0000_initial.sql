CREATE TABLE "identities" (
	"issuer" text NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "identities_issuer_subject_pk" PRIMARY KEY("issuer","subject")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"email_confirmed_at" timestamp (3) with time zone,
	"password_hash" text,
	"display_name" text NOT NULL,
	"search_name" text NOT NULL,
	"photo_id" uuid,
	"phone" text,
	"home_lat" double precision,
	"home_lon" double precision,
	"home_label" text,
	"units" text DEFAULT 'km' NOT NULL,
	"timezone" text DEFAULT 'UTC' NOT NULL,
	"notif_prefs" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"quiet_from" text,
	"quiet_until" text,
	"approve_followers" boolean DEFAULT false NOT NULL,
	"profile_completed_at" timestamp (3) with time zone,
	"fees_requested_at" timestamp (3) with time zone,
	"fees_approved_at" timestamp (3) with time zone,
	"supporter_since" timestamp (3) with time zone,
	"calendar_feed_key" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deletion_requested_at" timestamp (3) with time zone,
	"erased_at" timestamp (3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_calendarFeedKey_unique" UNIQUE("calendar_feed_key"),
	CONSTRAINT "users_email_lower_case" CHECK ("users"."email" = lower("users"."email")),
	CONSTRAINT "users_home_whole" CHECK (("users"."home_lat" is null) = ("users"."home_lon" is null)),
	CONSTRAINT "users_units" CHECK ("users"."units" in ('km', 'mi'))
);
--> statement-breakpoint
CREATE TABLE "co_directors" (
	"event_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "co_directors_event_id_user_id_pk" PRIMARY KEY("event_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "distances" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"position" integer DEFAULT 0 NOT NULL,
	"name" text NOT NULL,
	"meters" integer NOT NULL,
	"start_time" timestamp (3) with time zone NOT NULL,
	"fee_cents" integer NOT NULL,
	"price_steps" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"cap" integer,
	"registered_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "distances_of_event" UNIQUE("event_id","id"),
	CONSTRAINT "distances_positive" CHECK ("distances"."meters" > 0 and "distances"."fee_cents" >= 0 and "distances"."registered_count" >= 0),
	CONSTRAINT "distances_within_cap" CHECK ("distances"."registered_count" <= "distances"."cap")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"title" text NOT NULL,
	"type" text NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"start_date" date NOT NULL,
	"timezone" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"place_label" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"cover_id" uuid,
	"registration_closes_at" timestamp (3) with time zone NOT NULL,
	"custom_ends_at" timestamp (3) with time zone,
	"currency" text NOT NULL,
	"refund_percent" integer,
	"refund_until" timestamp (3) with time zone,
	"min_age" integer,
	"waiver_text" text,
	"waiver_version" integer DEFAULT 0 NOT NULL,
	"on_hold_since" timestamp (3) with time zone,
	"alert" jsonb,
	"results_published_at" timestamp (3) with time zone,
	"version" integer DEFAULT 1 NOT NULL,
	"published_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"geohash" text NOT NULL,
	"search_text" text NOT NULL,
	"distance_meters" integer[] NOT NULL,
	"first_start_at" timestamp (3) with time zone NOT NULL,
	"last_start_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "events_type" CHECK ("events"."type" in ('road', 'trail', 'triathlon', 'meetup')),
	CONSTRAINT "events_status" CHECK ("events"."status" in ('draft', 'published', 'cancelled', 'completed')),
	CONSTRAINT "events_on_the_globe" CHECK ("events"."lat" between -90 and 90 and "events"."lon" between -180 and 180),
	CONSTRAINT "events_refund_percent" CHECK ("events"."refund_percent" between 0 and 100)
);
--> statement-breakpoint
CREATE TABLE "merch_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"position" integer DEFAULT 0 NOT NULL,
	"name" text NOT NULL,
	"price_cents" integer NOT NULL,
	"sizes" text[] NOT NULL,
	"stock" integer NOT NULL,
	CONSTRAINT "merch_items_not_negative" CHECK ("merch_items"."price_cents" >= 0 and "merch_items"."stock" >= 0)
);
--> statement-breakpoint
CREATE TABLE "saves" (
	"user_id" uuid NOT NULL,
	"event_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "saves_user_id_event_id_pk" PRIMARY KEY("user_id","event_id")
);
--> statement-breakpoint
CREATE TABLE "waivers" (
	"event_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"text" text NOT NULL,
	CONSTRAINT "waivers_event_id_version_pk" PRIMARY KEY("event_id","version")
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"post_id" uuid,
	"event_id" uuid,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "comments_one_parent" CHECK (num_nonnulls("comments"."post_id", "comments"."event_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"author_id" uuid NOT NULL,
	"event_id" uuid,
	"text" text NOT NULL,
	"photo_ids" uuid[] NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "posts_not_empty" CHECK ("posts"."text" <> '' or cardinality("posts"."photo_ids") > 0),
	CONSTRAINT "posts_four_photos" CHECK (cardinality("posts"."photo_ids") <= 4)
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid NOT NULL,
	"post_id" uuid,
	"comment_id" uuid,
	"event_id" uuid,
	"reason" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone,
	CONSTRAINT "reports_once" UNIQUE NULLS NOT DISTINCT("post_id","comment_id","reporter_id"),
	CONSTRAINT "reports_one_subject" CHECK (num_nonnulls("reports"."post_id", "reports"."comment_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"bytes" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "broadcast_tallies" (
	"broadcast_id" uuid NOT NULL,
	"channel" text NOT NULL,
	"outcome" text NOT NULL,
	"count" integer NOT NULL,
	CONSTRAINT "broadcast_tallies_broadcast_id_channel_outcome_pk" PRIMARY KEY("broadcast_id","channel","outcome")
);
--> statement-breakpoint
CREATE TABLE "broadcasts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"author_id" uuid,
	"channels" text[] NOT NULL,
	"filter" jsonb NOT NULL,
	"subject" text NOT NULL,
	"body" text NOT NULL,
	"operational" boolean NOT NULL,
	"fingerprint" text NOT NULL,
	"recipient_count" integer NOT NULL,
	"pruned_read_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"send_at" timestamp (3) with time zone NOT NULL,
	"sent_at" timestamp (3) with time zone,
	"cancelled_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "deliveries" (
	"notification_id" bigint NOT NULL,
	"channel" text NOT NULL,
	"rank" smallint NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"attempts" smallint DEFAULT 0 NOT NULL,
	"device_ids" uuid[],
	"reached" boolean DEFAULT false NOT NULL,
	"broadcast_id" uuid,
	CONSTRAINT "deliveries_notification_id_channel_pk" PRIMARY KEY("notification_id","channel")
);
--> statement-breakpoint
CREATE TABLE "email_opt_outs" (
	"user_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	CONSTRAINT "email_opt_outs_user_id_owner_id_pk" PRIMARY KEY("user_id","owner_id")
);
--> statement-breakpoint
CREATE TABLE "muted_events" (
	"user_id" uuid NOT NULL,
	"event_id" uuid NOT NULL,
	CONSTRAINT "muted_events_user_id_event_id_pk" PRIMARY KEY("user_id","event_id")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" bigint PRIMARY KEY GENERATED BY DEFAULT AS IDENTITY (sequence name "notifications_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid,
	"guest_entry_id" uuid,
	"key" text NOT NULL,
	"category" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"link" text NOT NULL,
	"event_id" uuid,
	"actor_id" uuid,
	"thread_id" uuid,
	"registration_id" uuid,
	"broadcast_id" uuid,
	"priority" text,
	"series" text,
	"version" integer,
	"count" integer DEFAULT 1 NOT NULL,
	"replaced" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone,
	"read_at" timestamp (3) with time zone,
	CONSTRAINT "notifications_once" UNIQUE NULLS NOT DISTINCT("key","user_id")
);
--> statement-breakpoint
CREATE TABLE "push_devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"platform" text NOT NULL,
	"token" text NOT NULL,
	"keys" jsonb,
	"label" text NOT NULL,
	"local_keys" text[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "push_devices_sessionId_unique" UNIQUE("session_id"),
	CONSTRAINT "push_devices_token_unique" UNIQUE("token"),
	CONSTRAINT "push_devices_platform" CHECK ("push_devices"."platform" in ('ios', 'android', 'web')),
	CONSTRAINT "push_devices_web_keys" CHECK (("push_devices"."platform" = 'web') = ("push_devices"."keys" is not null))
);
--> statement-breakpoint
CREATE TABLE "spent_notice_keys" (
	"occasion" uuid NOT NULL,
	"person" uuid NOT NULL,
	CONSTRAINT "spent_notice_keys_occasion_person_pk" PRIMARY KEY("occasion","person")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"registration_id" uuid NOT NULL,
	"event_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"gateway" text NOT NULL,
	"status" text NOT NULL,
	"amount_cents" integer NOT NULL,
	"currency" text NOT NULL,
	"reference" text,
	"decline_reason" text,
	"to_distance_id" uuid,
	"to_fee_cents" integer,
	"check_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "payments_status" CHECK ("payments"."status" in ('charging', 'succeeded', 'declined', 'abandoned')),
	CONSTRAINT "payments_positive" CHECK ("payments"."amount_cents" > 0)
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"payment_id" uuid NOT NULL,
	"registration_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"amount_cents" integer NOT NULL,
	"round" integer DEFAULT 0 NOT NULL,
	"failures" integer DEFAULT 0 NOT NULL,
	"last_error" text,
	"next_try_at" timestamp (3) with time zone NOT NULL,
	"reference" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"confirmed_at" timestamp (3) with time zone,
	CONSTRAINT "refunds_positive" CHECK ("refunds"."amount_cents" > 0)
);
--> statement-breakpoint
CREATE TABLE "test_gateway_ledger" (
	"key" text PRIMARY KEY NOT NULL,
	"charge_key" text,
	"amount_cents" integer NOT NULL,
	"refunded_cents" integer DEFAULT 0 NOT NULL,
	"currency" text NOT NULL,
	"refusal" text
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id"),
	CONSTRAINT "blocks_someone_else" CHECK ("blocks"."blocker_id" <> "blocks"."blocked_id")
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"follower_id" uuid NOT NULL,
	"followee_id" uuid NOT NULL,
	"approved" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "follows_follower_id_followee_id_pk" PRIMARY KEY("follower_id","followee_id"),
	CONSTRAINT "follows_someone_else" CHECK ("follows"."follower_id" <> "follows"."followee_id")
);
--> statement-breakpoint
CREATE TABLE "discount_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"code" text NOT NULL,
	"amount_cents" integer,
	"percent" integer,
	"max_uses" integer,
	"expires_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "discount_codes_one_kind" CHECK (("discount_codes"."amount_cents" is null) <> ("discount_codes"."percent" is null)),
	CONSTRAINT "discount_codes_in_range" CHECK ("discount_codes"."amount_cents" > 0 and "discount_codes"."percent" between 1 and 100 and "discount_codes"."max_uses" > 0)
);
--> statement-breakpoint
CREATE TABLE "merch_lines" (
	"registration_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"size" text NOT NULL,
	"qty" integer NOT NULL,
	"price_cents" integer NOT NULL,
	CONSTRAINT "merch_lines_registration_id_item_id_size_pk" PRIMARY KEY("registration_id","item_id","size"),
	CONSTRAINT "merch_lines_positive" CHECK ("merch_lines"."qty" > 0)
);
--> statement-breakpoint
CREATE TABLE "registrations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"distance_id" uuid NOT NULL,
	"user_id" uuid,
	"athlete_name" text NOT NULL,
	"search_name" text DEFAULT '' NOT NULL,
	"added_by_director" boolean DEFAULT false NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"hold_expires_at" timestamp (3) with time zone,
	"charging" boolean DEFAULT false NOT NULL,
	"held_until" timestamp (3) with time zone GENERATED ALWAYS AS (case when status <> 'pending' then null when charging then '9999-01-01 00:00+00'::timestamptz else hold_expires_at end) STORED,
	"payment_ref" text,
	"amount_cents" integer NOT NULL,
	"fee_cents" integer DEFAULT 0 NOT NULL,
	"discount_cents" integer DEFAULT 0 NOT NULL,
	"discount_code_id" uuid,
	"refund_requested_at" timestamp (3) with time zone,
	"birth_date" date,
	"gender" text,
	"emergency_contact" text,
	"guardian_name" text,
	"email" text,
	"shirt_size" text,
	"waiver_version" integer,
	"waiver_accepted_at" timestamp (3) with time zone,
	"show_to_followers" boolean DEFAULT false NOT NULL,
	"ticket_code" text NOT NULL,
	"bib" integer,
	"checked_in_at" timestamp (3) with time zone,
	"merch_collected_at" timestamp (3) with time zone,
	"goal_seconds" integer,
	"goal_note" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"paid_at" timestamp (3) with time zone,
	CONSTRAINT "registrations_status" CHECK ("registrations"."status" in ('pending', 'paid', 'refunded', 'cancelled')),
	CONSTRAINT "registrations_positive" CHECK ("registrations"."amount_cents" >= 0 and "registrations"."bib" > 0)
);
--> statement-breakpoint
CREATE TABLE "waiting_list" (
	"id" bigint PRIMARY KEY GENERATED BY DEFAULT AS IDENTITY (sequence name "waiting_list_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"distance_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"status" text DEFAULT 'waiting' NOT NULL,
	"offer_expires_at" timestamp (3) with time zone,
	"used_by_payment_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "waiting_list_status" CHECK ("waiting_list"."status" in ('waiting', 'offered', 'used', 'expired', 'left'))
);
--> statement-breakpoint
CREATE TABLE "results" (
	"registration_id" uuid PRIMARY KEY NOT NULL,
	"event_id" uuid NOT NULL,
	"distance_id" uuid NOT NULL,
	"bib" integer NOT NULL,
	"finish_seconds" integer,
	"place" integer,
	"status" text NOT NULL,
	"disqualified" boolean DEFAULT false NOT NULL,
	CONSTRAINT "results_status" CHECK ("results"."status" in ('finished', 'dnf', 'dns')),
	CONSTRAINT "results_time_if_finished" CHECK (("results"."status" = 'finished') = ("results"."finish_seconds" is not null))
);
--> statement-breakpoint
CREATE TABLE "race_alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"sender_id" uuid,
	"kind" text NOT NULL,
	"message" text NOT NULL,
	"recipient_count" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "race_alerts_kind" CHECK ("race_alerts"."kind" in ('hold', 'resumed', 'safety'))
);
--> statement-breakpoint
CREATE TABLE "reminder_turns" (
	"key" text PRIMARY KEY NOT NULL,
	"taken_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "schedule_notices" (
	"event_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"facts" jsonb NOT NULL,
	"announced_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "schedule_notices_event_id_sequence_pk" PRIMARY KEY("event_id","sequence")
);
--> statement-breakpoint
CREATE TABLE "search_alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"place_label" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"radius_km" double precision NOT NULL,
	"type" text,
	"min_meters" integer,
	"max_meters" integer,
	"from_date" date,
	"to_date" date,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "search_alerts_once" UNIQUE NULLS NOT DISTINCT("user_id","lat","lon","radius_km","type","min_meters","max_meters","from_date","to_date"),
	CONSTRAINT "search_alerts_radius" CHECK ("search_alerts"."radius_km" > 0 and "search_alerts"."radius_km" <= 500)
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sweep_turns" (
	"name" text PRIMARY KEY NOT NULL,
	"next_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"thread_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"revision" integer NOT NULL,
	"sender_id" uuid NOT NULL,
	"client_id" text,
	"kind" text DEFAULT 'text' NOT NULL,
	"text" text NOT NULL,
	"search_text" text NOT NULL,
	"photo_ids" uuid[] NOT NULL,
	"mentions" jsonb NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"edited_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "thread_marks" (
	"thread_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"read_seq" integer DEFAULT 0 NOT NULL,
	"muted" boolean DEFAULT false NOT NULL,
	"has_written" boolean DEFAULT false NOT NULL,
	"acknowledged_round" integer DEFAULT 0 NOT NULL,
	"acknowledged_at" timestamp (3) with time zone,
	CONSTRAINT "thread_marks_thread_id_user_id_pk" PRIMARY KEY("thread_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "thread_members" (
	"thread_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "thread_members_thread_id_user_id_pk" PRIMARY KEY("thread_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "threads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"purpose" text DEFAULT 'discussion' NOT NULL,
	"event_id" uuid,
	"title" text DEFAULT '' NOT NULL,
	"search_title" text DEFAULT '' NOT NULL,
	"author_id" uuid NOT NULL,
	"once_key" text,
	"audience" text,
	"audience_role" text,
	"audience_shift_id" uuid,
	"last_seq" integer DEFAULT 0 NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"last_message_at" timestamp (3) with time zone NOT NULL,
	"notice_due_at" timestamp (3) with time zone,
	"pinned" boolean DEFAULT false NOT NULL,
	"locked" boolean DEFAULT false NOT NULL,
	"round" integer DEFAULT 1 NOT NULL,
	"nudged_at" timestamp (3) with time zone,
	"urgency" text,
	"claimed_by_id" uuid,
	"resolved_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "threads_onceKey_unique" UNIQUE("once_key"),
	CONSTRAINT "threads_kind" CHECK ("threads"."kind" in ('direct', 'group', 'directorBoard')),
	CONSTRAINT "threads_board_has_audience" CHECK (num_nonnulls("threads"."event_id", "threads"."audience") = case when "threads"."kind" = 'directorBoard' then 2 else 0 end)
);
--> statement-breakpoint
CREATE TABLE "assignments" (
	"shift_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"status" text NOT NULL,
	"status_since" timestamp (3) with time zone NOT NULL,
	"turn" bigserial NOT NULL,
	"approved" boolean DEFAULT false NOT NULL,
	CONSTRAINT "assignments_shift_id_user_id_pk" PRIMARY KEY("shift_id","user_id"),
	CONSTRAINT "assignments_status" CHECK ("assignments"."status" in ('invited', 'requested', 'confirmed', 'declined', 'waitlisted', 'arrived', 'noShow'))
);
--> statement-breakpoint
CREATE TABLE "crew_links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"shift_id" uuid,
	"token" text NOT NULL,
	"email" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "crew_links_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "crew_removals" (
	"event_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "crew_removals_event_id_user_id_pk" PRIMARY KEY("event_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "shifts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"role" text NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"slots" integer NOT NULL,
	"can_check_in" boolean DEFAULT false NOT NULL,
	"invite_only" boolean DEFAULT false NOT NULL,
	"meeting_point" text DEFAULT '' NOT NULL,
	"instructions" text DEFAULT '' NOT NULL,
	"lead_id" uuid,
	"help_asked_at" timestamp (3) with time zone,
	CONSTRAINT "shifts_end_after_start" CHECK ("shifts"."ends_at" > "shifts"."starts_at"),
	CONSTRAINT "shifts_have_slots" CHECK ("shifts"."slots" > 0)
);
--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "co_directors" ADD CONSTRAINT "co_directors_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "co_directors" ADD CONSTRAINT "co_directors_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "distances" ADD CONSTRAINT "distances_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_cover_id_media_id_fk" FOREIGN KEY ("cover_id") REFERENCES "public"."media"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "merch_items" ADD CONSTRAINT "merch_items_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saves" ADD CONSTRAINT "saves_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saves" ADD CONSTRAINT "saves_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waivers" ADD CONSTRAINT "waivers_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_comment_id_comments_id_fk" FOREIGN KEY ("comment_id") REFERENCES "public"."comments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "broadcast_tallies" ADD CONSTRAINT "broadcast_tallies_broadcast_id_broadcasts_id_fk" FOREIGN KEY ("broadcast_id") REFERENCES "public"."broadcasts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "broadcasts" ADD CONSTRAINT "broadcasts_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "broadcasts" ADD CONSTRAINT "broadcasts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "email_opt_outs" ADD CONSTRAINT "email_opt_outs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "email_opt_outs" ADD CONSTRAINT "email_opt_outs_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "muted_events" ADD CONSTRAINT "muted_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "muted_events" ADD CONSTRAINT "muted_events_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_devices" ADD CONSTRAINT "push_devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_devices" ADD CONSTRAINT "push_devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_registration_id_registrations_id_fk" FOREIGN KEY ("registration_id") REFERENCES "public"."registrations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_registration_id_registrations_id_fk" FOREIGN KEY ("registration_id") REFERENCES "public"."registrations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_follower_id_users_id_fk" FOREIGN KEY ("follower_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_followee_id_users_id_fk" FOREIGN KEY ("followee_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "discount_codes" ADD CONSTRAINT "discount_codes_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "merch_lines" ADD CONSTRAINT "merch_lines_registration_id_registrations_id_fk" FOREIGN KEY ("registration_id") REFERENCES "public"."registrations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "merch_lines" ADD CONSTRAINT "merch_lines_item_id_merch_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."merch_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "registrations" ADD CONSTRAINT "registrations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "registrations" ADD CONSTRAINT "registrations_discount_code_id_discount_codes_id_fk" FOREIGN KEY ("discount_code_id") REFERENCES "public"."discount_codes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "registrations" ADD CONSTRAINT "registrations_distance" FOREIGN KEY ("event_id","distance_id") REFERENCES "public"."distances"("event_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waiting_list" ADD CONSTRAINT "waiting_list_distance_id_distances_id_fk" FOREIGN KEY ("distance_id") REFERENCES "public"."distances"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waiting_list" ADD CONSTRAINT "waiting_list_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "results" ADD CONSTRAINT "results_registration_id_registrations_id_fk" FOREIGN KEY ("registration_id") REFERENCES "public"."registrations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "results" ADD CONSTRAINT "results_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "results" ADD CONSTRAINT "results_distance_id_distances_id_fk" FOREIGN KEY ("distance_id") REFERENCES "public"."distances"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "race_alerts" ADD CONSTRAINT "race_alerts_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "race_alerts" ADD CONSTRAINT "race_alerts_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedule_notices" ADD CONSTRAINT "schedule_notices_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_alerts" ADD CONSTRAINT "search_alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_marks" ADD CONSTRAINT "thread_marks_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_marks" ADD CONSTRAINT "thread_marks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_members" ADD CONSTRAINT "thread_members_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_members" ADD CONSTRAINT "thread_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_audience_shift_id_shifts_id_fk" FOREIGN KEY ("audience_shift_id") REFERENCES "public"."shifts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_claimed_by_id_users_id_fk" FOREIGN KEY ("claimed_by_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crew_links" ADD CONSTRAINT "crew_links_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crew_links" ADD CONSTRAINT "crew_links_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crew_removals" ADD CONSTRAINT "crew_removals_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crew_removals" ADD CONSTRAINT "crew_removals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_lead_id_users_id_fk" FOREIGN KEY ("lead_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "identities_by_user" ON "identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_by_name" ON "users" USING btree ("search_name","id");--> statement-breakpoint
CREATE INDEX "co_directors_by_user" ON "co_directors" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "distances_by_start" ON "distances" USING btree ("start_time");--> statement-breakpoint
CREATE INDEX "events_by_owner" ON "events" USING btree ("owner_id","start_date");--> statement-breakpoint
CREATE INDEX "events_by_end" ON "events" USING btree ("ends_at") WHERE "events"."status" = 'published';--> statement-breakpoint
CREATE INDEX "events_by_close" ON "events" USING btree ("registration_closes_at") WHERE "events"."status" = 'published';--> statement-breakpoint
CREATE INDEX "events_by_place" ON "events" USING btree ("geohash" text_pattern_ops,"last_start_at","start_date","lat","lon","first_start_at","registration_closes_at","id","type","distance_meters") WHERE "events"."status" = 'published';--> statement-breakpoint
CREATE INDEX "events_by_publication" ON "events" USING btree ("published_at");--> statement-breakpoint
CREATE INDEX "merch_items_by_event" ON "merch_items" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "saves_by_event" ON "saves" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "comments_by_post" ON "comments" USING btree ("post_id","created_at");--> statement-breakpoint
CREATE INDEX "comments_by_event" ON "comments" USING btree ("event_id","created_at");--> statement-breakpoint
CREATE INDEX "comments_by_author" ON "comments" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "posts_by_author" ON "posts" USING btree ("author_id","created_at");--> statement-breakpoint
CREATE INDEX "posts_by_event" ON "posts" USING btree ("event_id","created_at");--> statement-breakpoint
CREATE INDEX "reports_open" ON "reports" USING btree ("event_id","created_at") WHERE "reports"."closed_at" is null;--> statement-breakpoint
CREATE INDEX "media_by_owner" ON "media" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "broadcasts_by_event" ON "broadcasts" USING btree ("event_id","created_at");--> statement-breakpoint
CREATE INDEX "broadcasts_waiting" ON "broadcasts" USING btree ("send_at") WHERE "broadcasts"."sent_at" is null and "broadcasts"."cancelled_at" is null;--> statement-breakpoint
CREATE INDEX "deliveries_in_order" ON "deliveries" USING btree ("channel","rank","due_at");--> statement-breakpoint
CREATE INDEX "notifications_by_user" ON "notifications" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("user_id") WHERE "notifications"."read_at" is null and not "notifications"."replaced";--> statement-breakpoint
CREATE INDEX "notifications_by_series" ON "notifications" USING btree ("series","user_id") WHERE "notifications"."series" is not null and not "notifications"."replaced";--> statement-breakpoint
CREATE INDEX "notifications_read_broadcasts" ON "notifications" USING btree ("broadcast_id") WHERE "notifications"."broadcast_id" is not null and "notifications"."read_at" is not null;--> statement-breakpoint
CREATE INDEX "push_devices_by_user" ON "push_devices" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "payments_one_at_a_time" ON "payments" USING btree ("registration_id") WHERE "payments"."status" = 'charging';--> statement-breakpoint
CREATE INDEX "payments_by_registration" ON "payments" USING btree ("registration_id");--> statement-breakpoint
CREATE INDEX "payments_by_event" ON "payments" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "payments_to_check" ON "payments" USING btree ("check_at") WHERE "payments"."check_at" is not null;--> statement-breakpoint
CREATE INDEX "payments_for_switches" ON "payments" USING btree ("to_distance_id") WHERE "payments"."status" = 'charging' and "payments"."to_distance_id" is not null;--> statement-breakpoint
CREATE INDEX "refunds_by_registration" ON "refunds" USING btree ("registration_id");--> statement-breakpoint
CREATE INDEX "refunds_by_payment" ON "refunds" USING btree ("payment_id");--> statement-breakpoint
CREATE INDEX "refunds_owed" ON "refunds" USING btree ("next_try_at") WHERE "refunds"."confirmed_at" is null;--> statement-breakpoint
CREATE INDEX "blocks_by_blocked" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "follows_by_followee" ON "follows" USING btree ("followee_id");--> statement-breakpoint
CREATE UNIQUE INDEX "discount_codes_of_event" ON "discount_codes" USING btree ("event_id","code");--> statement-breakpoint
CREATE INDEX "merch_lines_by_item" ON "merch_lines" USING btree ("item_id");--> statement-breakpoint
CREATE UNIQUE INDEX "registrations_one_per_distance" ON "registrations" USING btree ("distance_id","user_id") WHERE "registrations"."status" in ('pending', 'paid');--> statement-breakpoint
CREATE UNIQUE INDEX "registrations_bib" ON "registrations" USING btree ("event_id","bib") WHERE "registrations"."bib" is not null;--> statement-breakpoint
CREATE INDEX "registrations_by_event" ON "registrations" USING btree ("event_id","search_name","id");--> statement-breakpoint
CREATE INDEX "registrations_by_user" ON "registrations" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "registrations_holds" ON "registrations" USING btree ("distance_id","held_until") WHERE "registrations"."held_until" is not null;--> statement-breakpoint
CREATE INDEX "registrations_by_discount" ON "registrations" USING btree ("discount_code_id") WHERE "registrations"."discount_code_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "waiting_list_once" ON "waiting_list" USING btree ("distance_id","user_id") WHERE "waiting_list"."status" in ('waiting', 'offered');--> statement-breakpoint
CREATE INDEX "waiting_list_by_user" ON "waiting_list" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "results_by_place" ON "results" USING btree ("event_id","distance_id",coalesce("place", case "status" when 'dnf' then 2000000000 else 2000000001 end),"bib");--> statement-breakpoint
CREATE INDEX "race_alerts_by_event" ON "race_alerts" USING btree ("event_id","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_in_order" ON "messages" USING btree ("thread_id","seq");--> statement-breakpoint
CREATE INDEX "messages_by_revision" ON "messages" USING btree ("thread_id","revision");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_once" ON "messages" USING btree ("sender_id","thread_id","client_id");--> statement-breakpoint
CREATE INDEX "thread_marks_by_user" ON "thread_marks" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "thread_members_by_user" ON "thread_members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "threads_by_event" ON "threads" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "threads_by_shift" ON "threads" USING btree ("audience_shift_id") WHERE "threads"."audience_shift_id" is not null;--> statement-breakpoint
CREATE INDEX "threads_to_notice" ON "threads" USING btree ("notice_due_at") WHERE "threads"."notice_due_at" is not null;--> statement-breakpoint
CREATE INDEX "assignments_by_user" ON "assignments" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "crew_links_by_event" ON "crew_links" USING btree ("event_id");--> statement-breakpoint
CREATE UNIQUE INDEX "crew_links_one_per_address" ON "crew_links" USING btree ("shift_id","email");--> statement-breakpoint
CREATE INDEX "shifts_by_event" ON "shifts" USING btree ("event_id","starts_at");--> statement-breakpoint
CREATE INDEX "shifts_by_start" ON "shifts" USING btree ("starts_at");--> statement-breakpoint
CREATE INDEX "shifts_by_lead" ON "shifts" USING btree ("lead_id");