CREATE TYPE "public"."auth_provider" AS ENUM('password', 'google', 'microsoft');--> statement-breakpoint
CREATE TYPE "public"."connected_service" AS ENUM('google', 'm365', 'googleTasks', 'msTodo');--> statement-breakpoint
CREATE TYPE "public"."action_item_status" AS ENUM('open', 'done');--> statement-breakpoint
CREATE TYPE "public"."attachment_kind" AS ENUM('photo', 'file', 'audio');--> statement-breakpoint
CREATE TYPE "public"."kpi_band" AS ENUM('red', 'yellow', 'green');--> statement-breakpoint
CREATE TYPE "public"."note_kind" AS ENUM('note', 'decision');--> statement-breakpoint
CREATE TYPE "public"."meeting_status" AS ENUM('scheduled', 'live', 'ended');--> statement-breakpoint
CREATE TYPE "public"."task_provider" AS ENUM('googleTasks', 'msTodo');--> statement-breakpoint
CREATE TYPE "public"."kpi_value_type" AS ENUM('number', 'amount', 'percent');--> statement-breakpoint
CREATE TYPE "public"."meeting_source" AS ENUM('device', 'm365', 'google', 'huddle', 'manual');--> statement-breakpoint
CREATE TYPE "public"."change_outcome" AS ENUM('applied', 'superseded');--> statement-breakpoint
CREATE TYPE "public"."entity" AS ENUM('company', 'person', 'series', 'seriesInvitee', 'seriesTopic', 'kpi', 'meeting', 'participant', 'agendaTopic', 'noteBlock', 'actionItem', 'attachment', 'kpiValue', 'taskLink');--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"admin_id" uuid NOT NULL,
	"trial_ends_at" bigint NOT NULL,
	"wrapped_key" text NOT NULL,
	"key_version" integer NOT NULL,
	"created_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"token_hash" text NOT NULL,
	"created_at" bigint NOT NULL,
	"expires_at" bigint NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"person_id" uuid NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"auth_provider" "auth_provider" NOT NULL,
	"password_hash" text,
	"two_factor" boolean NOT NULL,
	"time_zone" text NOT NULL,
	"created_at" bigint NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "connections" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"service" "connected_service" NOT NULL,
	"subject" text NOT NULL,
	"address" text,
	"wrapped_token" text,
	"memory" jsonb,
	"attempts" integer NOT NULL,
	"lease" uuid,
	"held_until" bigint NOT NULL,
	CONSTRAINT "connections_user_service" UNIQUE("user_id","service")
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"email" text NOT NULL,
	"inviter_id" uuid NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "worker_heartbeats" (
	"worker_id" text PRIMARY KEY NOT NULL,
	"seen_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "action_items" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" bigint NOT NULL,
	"edit_times" jsonb NOT NULL,
	"meeting_id" uuid NOT NULL,
	"origin_meeting_id" uuid NOT NULL,
	"meeting_ids" uuid[] NOT NULL,
	"series_id" uuid,
	"topic_id" uuid,
	"title" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"creator_id" uuid NOT NULL,
	"created_at" bigint NOT NULL,
	"due_date" date NOT NULL,
	"status" "action_item_status" NOT NULL,
	"done_at" bigint,
	"last_reminder_at" bigint,
	"removed" boolean NOT NULL,
	CONSTRAINT "action_items_id_company_id_pk" PRIMARY KEY("id","company_id"),
	CONSTRAINT "action_items_title" CHECK (length("action_items"."title") between 1 and 300)
);
--> statement-breakpoint
CREATE TABLE "attachments" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" bigint NOT NULL,
	"edit_times" jsonb NOT NULL,
	"meeting_id" uuid NOT NULL,
	"kind" "attachment_kind" NOT NULL,
	"file_name" text NOT NULL,
	"mime_type" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"duration_seconds" integer,
	"remote_key" text,
	"creator_id" uuid NOT NULL,
	"created_at" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	CONSTRAINT "attachments_id_company_id_pk" PRIMARY KEY("id","company_id"),
	CONSTRAINT "attachments_name" CHECK (length("attachments"."file_name") between 1 and 300),
	CONSTRAINT "attachments_audio_stays_local" CHECK ("attachments"."kind" <> 'audio' or "attachments"."remote_key" is null)
);
--> statement-breakpoint
CREATE TABLE "kpi_values" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" bigint NOT NULL,
	"edit_times" jsonb NOT NULL,
	"kpi_id" uuid NOT NULL,
	"meeting_id" uuid NOT NULL,
	"meeting_start_at" bigint NOT NULL,
	"value" text NOT NULL,
	"band" "kpi_band" NOT NULL,
	"removed" boolean NOT NULL,
	CONSTRAINT "kpi_values_id_company_id_pk" PRIMARY KEY("id","company_id")
);
--> statement-breakpoint
CREATE TABLE "note_blocks" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" bigint NOT NULL,
	"edit_times" jsonb NOT NULL,
	"meeting_id" uuid NOT NULL,
	"topic_id" uuid,
	"kind" "note_kind" NOT NULL,
	"body_ciphertext" text NOT NULL,
	"revision" uuid,
	"author_id" uuid NOT NULL,
	"editor_id" uuid,
	"created_at" bigint NOT NULL,
	"parked" boolean NOT NULL,
	"removed" boolean NOT NULL,
	"replaced" jsonb NOT NULL,
	"dismissed_revision" uuid,
	CONSTRAINT "note_blocks_id_company_id_pk" PRIMARY KEY("id","company_id"),
	CONSTRAINT "note_blocks_sealed" CHECK (case when "note_blocks"."removed" then "note_blocks"."body_ciphertext" = '' else "note_blocks"."body_ciphertext" like 'mw1.%' end)
);
--> statement-breakpoint
CREATE TABLE "agenda_topics" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" bigint NOT NULL,
	"edit_times" jsonb NOT NULL,
	"meeting_id" uuid NOT NULL,
	"series_topic_id" uuid,
	"order" integer NOT NULL,
	"title" text NOT NULL,
	"planned_minutes" integer NOT NULL,
	"actual_seconds" integer NOT NULL,
	"parked" boolean NOT NULL,
	"removed" boolean NOT NULL,
	CONSTRAINT "agenda_topics_id_company_id_pk" PRIMARY KEY("id","company_id"),
	CONSTRAINT "agenda_topics_title" CHECK (length("agenda_topics"."title") between 1 and 300),
	CONSTRAINT "agenda_topics_minutes" CHECK ("agenda_topics"."planned_minutes" between 1 and 240)
);
--> statement-breakpoint
CREATE TABLE "meetings" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" bigint NOT NULL,
	"edit_times" jsonb NOT NULL,
	"series_id" uuid,
	"slot" date,
	"source" "meeting_source" NOT NULL,
	"external_event_id" text,
	"creator_id" uuid NOT NULL,
	"title" text NOT NULL,
	"start_at" bigint NOT NULL,
	"end_at" bigint NOT NULL,
	"status" "meeting_status" NOT NULL,
	"started_at" bigint,
	"ended_at" bigint,
	"minutes_sent_at" bigint,
	"mailing" jsonb,
	"timer" jsonb,
	"timer_revision" uuid,
	"cancelled" boolean NOT NULL,
	"deleted" boolean NOT NULL,
	CONSTRAINT "meetings_id_company_id_pk" PRIMARY KEY("id","company_id"),
	CONSTRAINT "meetings_title" CHECK (length("meetings"."title") between 1 and 300),
	CONSTRAINT "meetings_length" CHECK ("meetings"."end_at" > "meetings"."start_at")
);
--> statement-breakpoint
CREATE TABLE "participants" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" bigint NOT NULL,
	"edit_times" jsonb NOT NULL,
	"meeting_id" uuid NOT NULL,
	"person_id" uuid NOT NULL,
	"order" integer NOT NULL,
	"attended" boolean NOT NULL,
	"removed" boolean NOT NULL,
	CONSTRAINT "participants_id_company_id_pk" PRIMARY KEY("id","company_id")
);
--> statement-breakpoint
CREATE TABLE "company_records" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" bigint NOT NULL,
	"edit_times" jsonb NOT NULL,
	"name" text NOT NULL,
	"trial_ends_at" bigint NOT NULL,
	"member_ids" uuid[] NOT NULL,
	"admin_id" uuid NOT NULL,
	CONSTRAINT "company_records_id_company_id_pk" PRIMARY KEY("id","company_id")
);
--> statement-breakpoint
CREATE TABLE "people" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" bigint NOT NULL,
	"edit_times" jsonb NOT NULL,
	"name" text NOT NULL,
	"email" text,
	"user_id" uuid,
	"creator_id" uuid,
	CONSTRAINT "people_id_company_id_pk" PRIMARY KEY("id","company_id"),
	CONSTRAINT "people_name" CHECK (length("people"."name") between 1 and 300)
);
--> statement-breakpoint
CREATE TABLE "task_links" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" bigint NOT NULL,
	"edit_times" jsonb NOT NULL,
	"user_id" uuid NOT NULL,
	"provider" "task_provider" NOT NULL,
	"connected" boolean NOT NULL,
	CONSTRAINT "task_links_id_company_id_pk" PRIMARY KEY("id","company_id")
);
--> statement-breakpoint
CREATE TABLE "push_devices" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	"enabled" boolean NOT NULL,
	"chosen_at" bigint NOT NULL,
	"digests" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_messages" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"reminder" jsonb NOT NULL,
	"expires_at" bigint NOT NULL,
	"taken_by" text[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "push_messages_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "reminded_owners" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"last_reminder_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "kpis" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" bigint NOT NULL,
	"edit_times" jsonb NOT NULL,
	"series_id" uuid NOT NULL,
	"order" integer NOT NULL,
	"name" text NOT NULL,
	"value_type" "kpi_value_type" NOT NULL,
	"currency" text,
	"yellow_target" text NOT NULL,
	"green_target" text NOT NULL,
	"higher_is_better" boolean NOT NULL,
	"archived" boolean NOT NULL,
	CONSTRAINT "kpis_id_company_id_pk" PRIMARY KEY("id","company_id"),
	CONSTRAINT "kpis_name" CHECK (length("kpis"."name") between 1 and 300)
);
--> statement-breakpoint
CREATE TABLE "series" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" bigint NOT NULL,
	"edit_times" jsonb NOT NULL,
	"title" text NOT NULL,
	"creator_id" uuid NOT NULL,
	"source" "meeting_source" NOT NULL,
	"recurrence_rule" text,
	"first_start" text,
	"time_zone" text NOT NULL,
	"length_minutes" integer NOT NULL,
	"title_from" bigint NOT NULL,
	"schedule_from" date,
	"generated" jsonb,
	CONSTRAINT "series_id_company_id_pk" PRIMARY KEY("id","company_id"),
	CONSTRAINT "series_title" CHECK (length("series"."title") between 1 and 300)
);
--> statement-breakpoint
CREATE TABLE "series_invitees" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" bigint NOT NULL,
	"edit_times" jsonb NOT NULL,
	"series_id" uuid NOT NULL,
	"person_id" uuid NOT NULL,
	"order" integer NOT NULL,
	"removed" boolean NOT NULL,
	"applies_from" bigint NOT NULL,
	CONSTRAINT "series_invitees_id_company_id_pk" PRIMARY KEY("id","company_id")
);
--> statement-breakpoint
CREATE TABLE "series_topics" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" bigint NOT NULL,
	"edit_times" jsonb NOT NULL,
	"series_id" uuid NOT NULL,
	"order" integer NOT NULL,
	"title" text NOT NULL,
	"planned_minutes" integer NOT NULL,
	"removed" boolean NOT NULL,
	"applies_from" bigint NOT NULL,
	CONSTRAINT "series_topics_id_company_id_pk" PRIMARY KEY("id","company_id"),
	CONSTRAINT "series_topics_title" CHECK (length("series_topics"."title") between 1 and 300),
	CONSTRAINT "series_topics_minutes" CHECK ("series_topics"."planned_minutes" between 1 and 240)
);
--> statement-breakpoint
CREATE TABLE "challenges" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"intent" jsonb NOT NULL,
	"code_hash" text NOT NULL,
	"tries_left" integer NOT NULL,
	"code_expires_at" bigint NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "provider_attempts" (
	"state_hash" text PRIMARY KEY NOT NULL,
	"provider" "auth_provider" NOT NULL,
	"purpose" text NOT NULL,
	"nonce" text NOT NULL,
	"return_url" text NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "provider_identities" (
	"provider" "auth_provider" NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "provider_identities_provider_subject_pk" PRIMARY KEY("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "company_clocks" (
	"company_id" uuid PRIMARY KEY NOT NULL,
	"stamp" bigint NOT NULL,
	"previous" bigint NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "feed" (
	"company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"record_id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"entity" "entity" NOT NULL,
	"weight" integer NOT NULL,
	"removed" boolean NOT NULL,
	CONSTRAINT "feed_record_id_entity_user_id_company_id_pk" PRIMARY KEY("record_id","entity","user_id","company_id")
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"change_id" uuid NOT NULL,
	"outcome" "change_outcome" NOT NULL,
	"stored_on" date DEFAULT now() NOT NULL,
	CONSTRAINT "receipts_user_id_company_id_change_id_pk" PRIMARY KEY("user_id","company_id","change_id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connections" ADD CONSTRAINT "connections_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_inviter_id_users_id_fk" FOREIGN KEY ("inviter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "action_items" ADD CONSTRAINT "action_items_meeting_fk" FOREIGN KEY ("meeting_id","company_id") REFERENCES "public"."meetings"("id","company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "action_items" ADD CONSTRAINT "action_items_origin_fk" FOREIGN KEY ("origin_meeting_id","company_id") REFERENCES "public"."meetings"("id","company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "action_items" ADD CONSTRAINT "action_items_series_fk" FOREIGN KEY ("series_id","company_id") REFERENCES "public"."series"("id","company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "action_items" ADD CONSTRAINT "action_items_topic_fk" FOREIGN KEY ("topic_id","company_id") REFERENCES "public"."agenda_topics"("id","company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "action_items" ADD CONSTRAINT "action_items_owner_fk" FOREIGN KEY ("owner_id","company_id") REFERENCES "public"."people"("id","company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "action_items" ADD CONSTRAINT "action_items_creator_fk" FOREIGN KEY ("creator_id","company_id") REFERENCES "public"."people"("id","company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_meeting_fk" FOREIGN KEY ("meeting_id","company_id") REFERENCES "public"."meetings"("id","company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_creator_fk" FOREIGN KEY ("creator_id","company_id") REFERENCES "public"."people"("id","company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kpi_values" ADD CONSTRAINT "kpi_values_kpi_fk" FOREIGN KEY ("kpi_id","company_id") REFERENCES "public"."kpis"("id","company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kpi_values" ADD CONSTRAINT "kpi_values_meeting_fk" FOREIGN KEY ("meeting_id","company_id") REFERENCES "public"."meetings"("id","company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "note_blocks" ADD CONSTRAINT "note_blocks_meeting_fk" FOREIGN KEY ("meeting_id","company_id") REFERENCES "public"."meetings"("id","company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "note_blocks" ADD CONSTRAINT "note_blocks_topic_fk" FOREIGN KEY ("topic_id","company_id") REFERENCES "public"."agenda_topics"("id","company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "note_blocks" ADD CONSTRAINT "note_blocks_author_fk" FOREIGN KEY ("author_id","company_id") REFERENCES "public"."people"("id","company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "note_blocks" ADD CONSTRAINT "note_blocks_editor_fk" FOREIGN KEY ("editor_id","company_id") REFERENCES "public"."people"("id","company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agenda_topics" ADD CONSTRAINT "agenda_topics_meeting_fk" FOREIGN KEY ("meeting_id","company_id") REFERENCES "public"."meetings"("id","company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agenda_topics" ADD CONSTRAINT "agenda_topics_origin_fk" FOREIGN KEY ("series_topic_id","company_id") REFERENCES "public"."series_topics"("id","company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meetings" ADD CONSTRAINT "meetings_series_fk" FOREIGN KEY ("series_id","company_id") REFERENCES "public"."series"("id","company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meetings" ADD CONSTRAINT "meetings_creator_fk" FOREIGN KEY ("creator_id","company_id") REFERENCES "public"."people"("id","company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "participants" ADD CONSTRAINT "participants_meeting_fk" FOREIGN KEY ("meeting_id","company_id") REFERENCES "public"."meetings"("id","company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "participants" ADD CONSTRAINT "participants_person_fk" FOREIGN KEY ("person_id","company_id") REFERENCES "public"."people"("id","company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "company_records" ADD CONSTRAINT "company_records_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "people" ADD CONSTRAINT "people_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "people" ADD CONSTRAINT "people_creator_fk" FOREIGN KEY ("creator_id","company_id") REFERENCES "public"."people"("id","company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_links" ADD CONSTRAINT "task_links_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_devices" ADD CONSTRAINT "push_devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_messages" ADD CONSTRAINT "push_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminded_owners" ADD CONSTRAINT "reminded_owners_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kpis" ADD CONSTRAINT "kpis_series_fk" FOREIGN KEY ("series_id","company_id") REFERENCES "public"."series"("id","company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "series" ADD CONSTRAINT "series_creator_fk" FOREIGN KEY ("creator_id","company_id") REFERENCES "public"."people"("id","company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "series_invitees" ADD CONSTRAINT "series_invitees_series_fk" FOREIGN KEY ("series_id","company_id") REFERENCES "public"."series"("id","company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "series_invitees" ADD CONSTRAINT "series_invitees_person_fk" FOREIGN KEY ("person_id","company_id") REFERENCES "public"."people"("id","company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "series_topics" ADD CONSTRAINT "series_topics_series_fk" FOREIGN KEY ("series_id","company_id") REFERENCES "public"."series"("id","company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "provider_identities" ADD CONSTRAINT "provider_identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "company_clocks" ADD CONSTRAINT "company_clocks_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_company_id_index" ON "users" USING btree ("company_id");--> statement-breakpoint
CREATE UNIQUE INDEX "invitations_company_id_email_index" ON "invitations" USING btree ("company_id","email");--> statement-breakpoint
CREATE INDEX "invitations_email_index" ON "invitations" USING btree ("email");--> statement-breakpoint
CREATE INDEX "action_items_meeting_ids_index" ON "action_items" USING gin ("meeting_ids") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "action_items_meeting_index" ON "action_items" USING btree ("meeting_id") WHERE "action_items"."meeting_id" is not null;--> statement-breakpoint
CREATE INDEX "action_items_origin_index" ON "action_items" USING btree ("origin_meeting_id") WHERE "action_items"."origin_meeting_id" is not null;--> statement-breakpoint
CREATE INDEX "action_items_series_index" ON "action_items" USING btree ("series_id") WHERE "action_items"."series_id" is not null;--> statement-breakpoint
CREATE INDEX "action_items_topic_index" ON "action_items" USING btree ("topic_id") WHERE "action_items"."topic_id" is not null;--> statement-breakpoint
CREATE INDEX "action_items_owner_index" ON "action_items" USING btree ("owner_id") WHERE "action_items"."owner_id" is not null;--> statement-breakpoint
CREATE INDEX "action_items_creator_index" ON "action_items" USING btree ("creator_id") WHERE "action_items"."creator_id" is not null;--> statement-breakpoint
CREATE INDEX "attachments_meeting_index" ON "attachments" USING btree ("meeting_id") WHERE "attachments"."meeting_id" is not null;--> statement-breakpoint
CREATE INDEX "attachments_creator_index" ON "attachments" USING btree ("creator_id") WHERE "attachments"."creator_id" is not null;--> statement-breakpoint
CREATE INDEX "attachments_remote_key_index" ON "attachments" USING btree ("remote_key");--> statement-breakpoint
CREATE INDEX "kpi_values_kpi_index" ON "kpi_values" USING btree ("kpi_id") WHERE "kpi_values"."kpi_id" is not null;--> statement-breakpoint
CREATE INDEX "kpi_values_meeting_index" ON "kpi_values" USING btree ("meeting_id") WHERE "kpi_values"."meeting_id" is not null;--> statement-breakpoint
CREATE INDEX "note_blocks_meeting_index" ON "note_blocks" USING btree ("meeting_id") WHERE "note_blocks"."meeting_id" is not null;--> statement-breakpoint
CREATE INDEX "note_blocks_topic_index" ON "note_blocks" USING btree ("topic_id") WHERE "note_blocks"."topic_id" is not null;--> statement-breakpoint
CREATE INDEX "note_blocks_author_index" ON "note_blocks" USING btree ("author_id") WHERE "note_blocks"."author_id" is not null;--> statement-breakpoint
CREATE INDEX "note_blocks_editor_index" ON "note_blocks" USING btree ("editor_id") WHERE "note_blocks"."editor_id" is not null;--> statement-breakpoint
CREATE INDEX "agenda_topics_meeting_index" ON "agenda_topics" USING btree ("meeting_id") WHERE "agenda_topics"."meeting_id" is not null;--> statement-breakpoint
CREATE INDEX "agenda_topics_origin_index" ON "agenda_topics" USING btree ("series_topic_id") WHERE "agenda_topics"."series_topic_id" is not null;--> statement-breakpoint
CREATE INDEX "meetings_status_company_id_start_at_index" ON "meetings" USING btree ("status","company_id","start_at");--> statement-breakpoint
CREATE INDEX "meetings_series_index" ON "meetings" USING btree ("series_id") WHERE "meetings"."series_id" is not null;--> statement-breakpoint
CREATE INDEX "meetings_creator_index" ON "meetings" USING btree ("creator_id") WHERE "meetings"."creator_id" is not null;--> statement-breakpoint
CREATE INDEX "participants_meeting_index" ON "participants" USING btree ("meeting_id") WHERE "participants"."meeting_id" is not null;--> statement-breakpoint
CREATE INDEX "participants_person_index" ON "participants" USING btree ("person_id") WHERE "participants"."person_id" is not null;--> statement-breakpoint
CREATE INDEX "company_records_company_id_index" ON "company_records" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "people_company_id_email_index" ON "people" USING btree ("company_id","email");--> statement-breakpoint
CREATE INDEX "people_user_id_index" ON "people" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "people_creator_index" ON "people" USING btree ("creator_id") WHERE "people"."creator_id" is not null;--> statement-breakpoint
CREATE INDEX "task_links_company_id_user_id_index" ON "task_links" USING btree ("company_id","user_id");--> statement-breakpoint
CREATE INDEX "kpis_series_index" ON "kpis" USING btree ("series_id") WHERE "kpis"."series_id" is not null;--> statement-breakpoint
CREATE INDEX "series_company_id_index" ON "series" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "series_creator_index" ON "series" USING btree ("creator_id") WHERE "series"."creator_id" is not null;--> statement-breakpoint
CREATE INDEX "series_invitees_series_index" ON "series_invitees" USING btree ("series_id") WHERE "series_invitees"."series_id" is not null;--> statement-breakpoint
CREATE INDEX "series_invitees_person_index" ON "series_invitees" USING btree ("person_id") WHERE "series_invitees"."person_id" is not null;--> statement-breakpoint
CREATE INDEX "series_topics_series_index" ON "series_topics" USING btree ("series_id") WHERE "series_topics"."series_id" is not null;--> statement-breakpoint
CREATE INDEX "challenges_email_index" ON "challenges" USING btree ("email");--> statement-breakpoint
CREATE INDEX "provider_identities_user_id_index" ON "provider_identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "feed_pull_index" ON "feed" USING btree ("user_id","company_id","stamp","entity","record_id");