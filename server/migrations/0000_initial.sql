CREATE TYPE "public"."alert_event_type" AS ENUM('opened', 'repeated', 'reminded', 'cancelled', 'late_cancel');--> statement-breakpoint
CREATE TYPE "public"."alert_state" AS ENUM('pending', 'open', 'cancelled', 'acknowledged');--> statement-breakpoint
CREATE TYPE "public"."alert_type" AS ENUM('sos', 'fall', 'battery', 'zone_entry', 'zone_exit', 'out_of_zone', 'inactivity');--> statement-breakpoint
CREATE TYPE "public"."membership_role" AS ENUM('owner', 'member');--> statement-breakpoint
CREATE TYPE "public"."fix_source" AS ENUM('gps', 'cell', 'wifi');--> statement-breakpoint
CREATE TYPE "public"."emergency_event_type" AS ENUM('sos', 'fall', 'fall_cancel');--> statement-breakpoint
CREATE TYPE "public"."push_kind" AS ENUM('alert', 'repeated', 'reminder', 'acknowledged', 'device_offline', 'test');--> statement-breakpoint
CREATE TYPE "public"."push_platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TYPE "public"."rule_type" AS ENUM('out_of_zone', 'inactivity');--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"display_name" text NOT NULL,
	"phone" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deletion_requested_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "password_resets" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"failed_attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "alert_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "alert_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"alert_id" uuid NOT NULL,
	"type" "alert_event_type" NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alert_recipients" (
	"alert_id" uuid NOT NULL,
	"account_id" uuid NOT NULL,
	"first_sent_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "alert_recipients_alert_id_account_id_pk" PRIMARY KEY("alert_id","account_id")
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "alerts_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"device_key" integer NOT NULL,
	"type" "alert_type" NOT NULL,
	"state" "alert_state" NOT NULL,
	"ref_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"occurred_at" timestamp (3) with time zone NOT NULL,
	"fall_deadline_at" timestamp (3) with time zone,
	"implausible_at_ms" bigint,
	"opened_at" timestamp (3) with time zone,
	"last_press_at" timestamp (3) with time zone,
	"last_press_received_at" timestamp (3) with time zone,
	"next_reminder_at" timestamp (3) with time zone,
	"lat" double precision,
	"lng" double precision,
	"accuracy_m" real,
	"fix_at" timestamp (3) with time zone,
	"position_description" jsonb,
	"battery_pct" smallint,
	"zone_names" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"rule_minutes" smallint,
	"ack_at" timestamp (3) with time zone,
	"ack_by" uuid
);
--> statement-breakpoint
CREATE TABLE "auto_answer_numbers" (
	"device_key" integer NOT NULL,
	"phone" text NOT NULL,
	"list_index" integer NOT NULL,
	"membership_id" uuid,
	CONSTRAINT "auto_answer_numbers_device_key_phone_pk" PRIMARY KEY("device_key","phone")
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"device_key" integer NOT NULL,
	"email" text NOT NULL,
	"code_hash" text NOT NULL,
	"failed_attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"device_key" integer NOT NULL,
	"account_id" uuid NOT NULL,
	"role" "membership_role" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sos_contacts" (
	"device_key" integer NOT NULL,
	"call_order" smallint NOT NULL,
	"name" text NOT NULL,
	"phone" text NOT NULL,
	CONSTRAINT "sos_contacts_device_key_call_order_pk" PRIMARY KEY("device_key","call_order")
);
--> statement-breakpoint
CREATE TABLE "device_photos" (
	"device_key" integer PRIMARY KEY NOT NULL,
	"version" uuid DEFAULT gen_random_uuid() NOT NULL,
	"jpeg" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "device_states" (
	"device_key" integer PRIMARY KEY NOT NULL,
	"unpaired_at" timestamp (3) with time zone,
	"last_seen_at" timestamp (3) with time zone,
	"online_since" timestamp (3) with time zone,
	"offline_check_at" timestamp (3) with time zone,
	"offline_push_at" timestamp (3) with time zone,
	"battery_pct" smallint,
	"battery_at" timestamp (3) with time zone,
	"is_battery_armed" boolean DEFAULT true NOT NULL,
	"last_fix_at" timestamp (3) with time zone,
	"last_moved_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"key" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "devices_key_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"imei" text NOT NULL,
	"wearer_name" text NOT NULL,
	"time_zone" text NOT NULL,
	"emergency_notes" text DEFAULT '' NOT NULL,
	"position_interval_min" smallint DEFAULT 5 NOT NULL,
	CONSTRAINT "devices_id_unique" UNIQUE("id"),
	CONSTRAINT "devices_imei_unique" UNIQUE("imei")
);
--> statement-breakpoint
CREATE TABLE "fixes" (
	"at" timestamp (3) with time zone NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"device_key" integer NOT NULL,
	"accuracy_m" real NOT NULL,
	"source" "fix_source" NOT NULL,
	"moving" boolean,
	CONSTRAINT "fixes_device_key_at_pk" PRIMARY KEY("device_key","at")
);
--> statement-breakpoint
CREATE TABLE "pendants" (
	"imei" text PRIMARY KEY NOT NULL,
	"sim_number" text NOT NULL,
	"config_version" integer DEFAULT 0 NOT NULL,
	"confirmed_config_version" integer DEFAULT 0 NOT NULL,
	"config_confirmed_at" timestamp (3) with time zone,
	"unpaired_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "event_receipts" (
	"device_key" integer NOT NULL,
	"type" "emergency_event_type" NOT NULL,
	"reported_at_ms" bigint NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "event_receipts_device_key_type_reported_at_ms_pk" PRIMARY KEY("device_key","type","reported_at_ms")
);
--> statement-breakpoint
CREATE TABLE "push_deliveries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "push_deliveries_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"token" text NOT NULL,
	"membership_id" uuid,
	"alert_id" uuid,
	"kind" "push_kind" NOT NULL,
	"is_emergency" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"failed_attempt_count" integer DEFAULT 0 NOT NULL,
	"available_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"account_id" uuid NOT NULL,
	"platform" "push_platform" NOT NULL,
	"locale" text NOT NULL,
	"allows_critical_alerts" boolean NOT NULL,
	"is_permitted" boolean DEFAULT true NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rules" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" integer GENERATED ALWAYS AS IDENTITY (sequence name "rules_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"device_key" integer NOT NULL,
	"type" "rule_type" NOT NULL,
	"minutes" smallint NOT NULL,
	"enabled" boolean NOT NULL,
	"enabled_at" timestamp (3) with time zone NOT NULL,
	"fired_at" timestamp (3) with time zone,
	"zone_ids" uuid[] NOT NULL,
	"outside_since" timestamp (3) with time zone,
	"deadline_at" timestamp (3) with time zone,
	"active_from" text,
	"active_to" text
);
--> statement-breakpoint
CREATE TABLE "zones" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" integer GENERATED ALWAYS AS IDENTITY (sequence name "zones_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"device_key" integer NOT NULL,
	"name" text NOT NULL,
	"center_lat" double precision NOT NULL,
	"center_lng" double precision NOT NULL,
	"radius_m" integer NOT NULL,
	"notify_entry" boolean NOT NULL,
	"notify_exit" boolean NOT NULL,
	"last_inside" boolean,
	"entered_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "password_resets" ADD CONSTRAINT "password_resets_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_events" ADD CONSTRAINT "alert_events_alert_id_alerts_id_fk" FOREIGN KEY ("alert_id") REFERENCES "public"."alerts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_recipients" ADD CONSTRAINT "alert_recipients_alert_id_alerts_id_fk" FOREIGN KEY ("alert_id") REFERENCES "public"."alerts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_recipients" ADD CONSTRAINT "alert_recipients_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_device_key_devices_key_fk" FOREIGN KEY ("device_key") REFERENCES "public"."devices"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_ack_by_accounts_id_fk" FOREIGN KEY ("ack_by") REFERENCES "public"."accounts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auto_answer_numbers" ADD CONSTRAINT "auto_answer_numbers_device_key_devices_key_fk" FOREIGN KEY ("device_key") REFERENCES "public"."devices"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auto_answer_numbers" ADD CONSTRAINT "auto_answer_numbers_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_device_key_devices_key_fk" FOREIGN KEY ("device_key") REFERENCES "public"."devices"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_device_key_devices_key_fk" FOREIGN KEY ("device_key") REFERENCES "public"."devices"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sos_contacts" ADD CONSTRAINT "sos_contacts_device_key_devices_key_fk" FOREIGN KEY ("device_key") REFERENCES "public"."devices"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_photos" ADD CONSTRAINT "device_photos_device_key_devices_key_fk" FOREIGN KEY ("device_key") REFERENCES "public"."devices"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_states" ADD CONSTRAINT "device_states_device_key_devices_key_fk" FOREIGN KEY ("device_key") REFERENCES "public"."devices"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_imei_pendants_imei_fk" FOREIGN KEY ("imei") REFERENCES "public"."pendants"("imei") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fixes" ADD CONSTRAINT "fixes_device_key_devices_key_fk" FOREIGN KEY ("device_key") REFERENCES "public"."devices"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_receipts" ADD CONSTRAINT "event_receipts_device_key_devices_key_fk" FOREIGN KEY ("device_key") REFERENCES "public"."devices"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_deliveries" ADD CONSTRAINT "push_deliveries_token_push_tokens_token_fk" FOREIGN KEY ("token") REFERENCES "public"."push_tokens"("token") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_deliveries" ADD CONSTRAINT "push_deliveries_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_deliveries" ADD CONSTRAINT "push_deliveries_alert_id_alerts_id_fk" FOREIGN KEY ("alert_id") REFERENCES "public"."alerts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rules" ADD CONSTRAINT "rules_device_key_devices_key_fk" FOREIGN KEY ("device_key") REFERENCES "public"."devices"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "zones" ADD CONSTRAINT "zones_device_key_devices_key_fk" FOREIGN KEY ("device_key") REFERENCES "public"."devices"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "accounts_email_index" ON "accounts" USING btree ("email") WHERE "accounts"."deletion_requested_at" IS NULL;--> statement-breakpoint
CREATE INDEX "accounts_deletion_index" ON "accounts" USING btree ("deletion_requested_at") WHERE "accounts"."deletion_requested_at" IS NOT NULL;--> statement-breakpoint
CREATE INDEX "password_resets_expires_at_index" ON "password_resets" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "rate_limits_expire_index" ON "rate_limits" USING btree ("expire");--> statement-breakpoint
CREATE INDEX "sessions_account_id_index" ON "sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "sessions_last_used_at_index" ON "sessions" USING btree ("last_used_at");--> statement-breakpoint
CREATE INDEX "alert_events_alert_id_index" ON "alert_events" USING btree ("alert_id");--> statement-breakpoint
CREATE INDEX "alert_recipients_account_id_index" ON "alert_recipients" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "alerts_page_index" ON "alerts" USING btree ("device_key","created_at","occurred_at","sequence_number");--> statement-breakpoint
CREATE INDEX "alerts_unresolved_index" ON "alerts" USING btree ("device_key","type") WHERE "alerts"."state" IN ('pending', 'open');--> statement-breakpoint
CREATE INDEX "alerts_fall_deadline_index" ON "alerts" USING btree ("fall_deadline_at") WHERE "alerts"."state" = 'pending';--> statement-breakpoint
CREATE INDEX "alerts_reminder_index" ON "alerts" USING btree ("next_reminder_at") WHERE "alerts"."next_reminder_at" IS NOT NULL;--> statement-breakpoint
CREATE INDEX "alerts_ack_by_index" ON "alerts" USING btree ("ack_by") WHERE "alerts"."ack_by" IS NOT NULL;--> statement-breakpoint
CREATE INDEX "auto_answer_numbers_membership_id_index" ON "auto_answer_numbers" USING btree ("membership_id");--> statement-breakpoint
CREATE UNIQUE INDEX "invites_device_key_email_index" ON "invites" USING btree ("device_key","email");--> statement-breakpoint
CREATE INDEX "invites_email_index" ON "invites" USING btree ("email");--> statement-breakpoint
CREATE INDEX "invites_expires_at_index" ON "invites" USING btree ("expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_device_key_account_id_index" ON "memberships" USING btree ("device_key","account_id");--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_owner_index" ON "memberships" USING btree ("device_key") WHERE "memberships"."role" = 'owner';--> statement-breakpoint
CREATE INDEX "memberships_account_id_index" ON "memberships" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "device_states_offline_check_index" ON "device_states" USING btree ("offline_check_at") WHERE "device_states"."offline_check_at" IS NOT NULL;--> statement-breakpoint
CREATE INDEX "device_states_offline_push_index" ON "device_states" USING btree ("offline_push_at") WHERE "device_states"."offline_push_at" IS NOT NULL;--> statement-breakpoint
CREATE INDEX "pendants_unconfirmed_index" ON "pendants" USING btree ("imei") WHERE "pendants"."confirmed_config_version" < "pendants"."config_version";--> statement-breakpoint
CREATE INDEX "push_deliveries_due_index" ON "push_deliveries" USING btree ("is_emergency","available_at","sequence_number");--> statement-breakpoint
CREATE INDEX "push_deliveries_token_index" ON "push_deliveries" USING btree ("token","is_emergency","sequence_number");--> statement-breakpoint
CREATE INDEX "push_deliveries_membership_id_index" ON "push_deliveries" USING btree ("membership_id");--> statement-breakpoint
CREATE INDEX "push_deliveries_alert_id_index" ON "push_deliveries" USING btree ("alert_id");--> statement-breakpoint
CREATE INDEX "push_tokens_account_id_index" ON "push_tokens" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "push_tokens_session_id_index" ON "push_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "rules_device_key_sequence_number_index" ON "rules" USING btree ("device_key","sequence_number");--> statement-breakpoint
CREATE INDEX "rules_deadline_index" ON "rules" USING btree ("deadline_at") WHERE "rules"."deadline_at" IS NOT NULL;--> statement-breakpoint
CREATE INDEX "zones_device_key_sequence_number_index" ON "zones" USING btree ("device_key","sequence_number");