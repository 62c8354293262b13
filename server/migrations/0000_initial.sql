CREATE TYPE "public"."agent_capability" AS ENUM('generate', 'summarise', 'answer', 'automate');--> statement-breakpoint
CREATE TYPE "public"."agent_failure_reason" AS ENUM('timeout', 'unreachable', 'unauthorized', 'notFound', 'contextExceeded', 'emptyAnswer', 'modelError', 'sourceDeleted');--> statement-breakpoint
CREATE TYPE "public"."agent_run_status" AS ENUM('queued', 'running', 'done', 'failed', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."api_token_scope" AS ENUM('read', 'write');--> statement-breakpoint
CREATE TYPE "public"."approval_state" AS ENUM('pending', 'approved', 'rejected', 'expired');--> statement-breakpoint
CREATE TYPE "public"."bot_run_status" AS ENUM('running', 'waiting', 'succeeded', 'failed', 'rejected', 'expired', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."bot_status" AS ENUM('active', 'paused', 'error');--> statement-breakpoint
CREATE TYPE "public"."file_access" AS ENUM('room', 'members', 'owners');--> statement-breakpoint
CREATE TYPE "public"."file_purpose" AS ENUM('document', 'attachment');--> statement-breakpoint
CREATE TYPE "public"."sender_kind" AS ENUM('user', 'agent', 'bot', 'system');--> statement-breakpoint
CREATE TYPE "public"."notification_kind" AS ENUM('mention', 'threadReply', 'taskAssigned', 'automationDetached', 'approval', 'botStopped');--> statement-breakpoint
CREATE TYPE "public"."notification_level" AS ENUM('all', 'mentions', 'none');--> statement-breakpoint
CREATE TYPE "public"."retention_run_status" AS ENUM('running', 'succeeded', 'failed');--> statement-breakpoint
CREATE TYPE "public"."automation_kind" AS ENUM('agent', 'bot', 'serviceAccount', 'webhook');--> statement-breakpoint
CREATE TYPE "public"."room_role" AS ENUM('owner', 'member');--> statement-breakpoint
CREATE TYPE "public"."room_type" AS ENUM('channel', 'group', 'direct', 'crossTeam');--> statement-breakpoint
CREATE TYPE "public"."sign_in_method" AS ENUM('password', 'magicLink', 'invitation');--> statement-breakpoint
CREATE TYPE "public"."account_attempt_kind" AS ENUM('password', 'magicLink');--> statement-breakpoint
CREATE TYPE "public"."task_priority" AS ENUM('low', 'medium', 'high', 'urgent');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('member', 'admin');--> statement-breakpoint
CREATE TYPE "public"."webhook_delivery_status" AS ENUM('pending', 'retrying', 'delivered', 'failed');--> statement-breakpoint
CREATE TYPE "public"."webhook_direction" AS ENUM('in', 'out');--> statement-breakpoint
CREATE TABLE "agent_runs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"agent_id" uuid NOT NULL,
	"room_id" uuid NOT NULL,
	"thread_parent_id" uuid,
	"requested_by" uuid NOT NULL,
	"requester_kind" text NOT NULL,
	"requester_name" text NOT NULL,
	"source_message_id" uuid,
	"prompt" text NOT NULL,
	"capability" "agent_capability",
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"status" "agent_run_status" DEFAULT 'queued' NOT NULL,
	"result_message_id" uuid,
	"failure_reason" "agent_failure_reason",
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "agents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"system_prompt" text NOT NULL,
	"model" text NOT NULL,
	"capabilities" "agent_capability"[] NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "model_providers" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"base_url" text NOT NULL,
	"encrypted_api_key" text,
	"max_context_tokens" integer NOT NULL,
	"has_passed_test" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "api_tokens" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"service_account_id" uuid,
	"name" text DEFAULT '' NOT NULL,
	"scope" "api_token_scope" NOT NULL,
	"token_hash" text NOT NULL,
	"token_suffix" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone,
	CONSTRAINT "api_tokens_service_account_unique" UNIQUE("service_account_id"),
	CONSTRAINT "api_tokens_token_hash_unique" UNIQUE("token_hash"),
	CONSTRAINT "api_tokens_single_owner" CHECK (num_nonnulls(user_id, service_account_id) = 1)
);
--> statement-breakpoint
CREATE TABLE "service_accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audit_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"action" text NOT NULL,
	"actor_id" uuid,
	"target_id" uuid,
	"target_name" text,
	"details" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"ip_address" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "room_automations" (
	"room_id" uuid NOT NULL,
	"kind" "automation_kind" NOT NULL,
	"automation_id" uuid NOT NULL,
	CONSTRAINT "room_automations_room_id_automation_id_pk" PRIMARY KEY("room_id","automation_id")
);
--> statement-breakpoint
CREATE TABLE "approvals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"bot_id" uuid NOT NULL,
	"run_id" uuid NOT NULL,
	"room_id" uuid NOT NULL,
	"message_id" uuid NOT NULL,
	"sequence" bigint NOT NULL,
	"updated_sequence" bigint NOT NULL,
	"requested_by" uuid,
	"approver_ids" uuid[] NOT NULL,
	"escalation_approver_ids" uuid[] DEFAULT '{}' NOT NULL,
	"state" "approval_state" DEFAULT 'pending' NOT NULL,
	"decided_by" uuid,
	"decided_at" timestamp (3) with time zone,
	"escalated_at" timestamp (3) with time zone,
	"withdrawn_at" timestamp (3) with time zone,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bot_runs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "bot_runs_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"bot_id" uuid NOT NULL,
	"room_id" uuid NOT NULL,
	"status" "bot_run_status" DEFAULT 'running' NOT NULL,
	"actions" jsonb NOT NULL,
	"completed_action_count" integer DEFAULT 0 NOT NULL,
	"template_values" jsonb NOT NULL,
	"source_message_id" uuid,
	"requested_by" uuid,
	"error_code" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"finished_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "bots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"trigger" jsonb NOT NULL,
	"actions" jsonb NOT NULL,
	"status" "bot_status" NOT NULL,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"next_run_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "routed_messages" (
	"message_id" uuid PRIMARY KEY NOT NULL,
	"source_message_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "avatars" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"object_key" text NOT NULL,
	"size_bytes" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "file_versions" (
	"file_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"object_key" text NOT NULL,
	"size_bytes" bigint NOT NULL,
	"mime" text NOT NULL,
	"thumbnail" jsonb,
	"client_temp_id" text,
	"uploaded_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "file_versions_file_id_version_pk" PRIMARY KEY("file_id","version")
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"room_id" uuid NOT NULL,
	"folder_id" uuid,
	"purpose" "file_purpose" NOT NULL,
	"name" text NOT NULL,
	"normalized_name" text NOT NULL,
	"search_vector" "tsvector" NOT NULL,
	"sequence" bigint,
	"current_version" integer DEFAULT 1 NOT NULL,
	"version_count" integer DEFAULT 1 NOT NULL,
	"access" "file_access" DEFAULT 'room' NOT NULL,
	"allowed_user_ids" uuid[] DEFAULT '{}' NOT NULL,
	"created_by" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "folders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"room_id" uuid NOT NULL,
	"parent_id" uuid,
	"name" text NOT NULL,
	"normalized_name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "unreferenced_objects" (
	"object_key" text PRIMARY KEY NOT NULL,
	"delete_after" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"role" "user_role" NOT NULL,
	"code_hash" text NOT NULL,
	"is_for_imported_user" boolean NOT NULL,
	"invited_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invitations_email_unique" UNIQUE("email"),
	CONSTRAINT "invitations_code_hash_unique" UNIQUE("code_hash")
);
--> statement-breakpoint
CREATE TABLE "job_runners" (
	"id" text PRIMARY KEY NOT NULL,
	"heartbeat_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mentions" (
	"message_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"room_id" uuid NOT NULL,
	"thread_parent_id" uuid,
	"sequence" bigint NOT NULL,
	CONSTRAINT "mentions_message_id_user_id_pk" PRIMARY KEY("message_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"room_id" uuid NOT NULL,
	"sequence" bigint NOT NULL,
	"updated_sequence" bigint NOT NULL,
	"thread_parent_id" uuid,
	"sender_kind" "sender_kind" NOT NULL,
	"sender_id" uuid NOT NULL,
	"sender_name" text,
	"client_temp_id" text,
	"text" text NOT NULL,
	"body" jsonb NOT NULL,
	"plain_text" text NOT NULL,
	"search_vector" "tsvector",
	"mentions" uuid[] DEFAULT '{}' NOT NULL,
	"mentions_all" boolean DEFAULT false NOT NULL,
	"attachment_ids" uuid[] DEFAULT '{}' NOT NULL,
	"photo_sizes" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"approval_id" uuid,
	"agent_answer" jsonb,
	"reply_count" integer DEFAULT 0 NOT NULL,
	"replier_ids" uuid[] DEFAULT '{}' NOT NULL,
	"last_reply_at" timestamp (3) with time zone,
	"pinned_by" uuid,
	"pinned_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"edited_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "reactions" (
	"message_id" uuid NOT NULL,
	"emoji" text NOT NULL,
	"user_id" uuid NOT NULL,
	"sequence" bigint NOT NULL,
	CONSTRAINT "reactions_message_id_emoji_user_id_pk" PRIMARY KEY("message_id","emoji","user_id")
);
--> statement-breakpoint
CREATE TABLE "saved_messages" (
	"id" bigint GENERATED ALWAYS AS IDENTITY (sequence name "saved_messages_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"message_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "saved_messages_message_id_user_id_pk" PRIMARY KEY("message_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "thread_read_markers" (
	"thread_parent_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"last_read_sequence" bigint NOT NULL,
	CONSTRAINT "thread_read_markers_thread_parent_id_user_id_pk" PRIMARY KEY("thread_parent_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "notification_preferences" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"level" "notification_level" NOT NULL,
	"quiet_hours" jsonb,
	"mail_enabled" boolean NOT NULL,
	"mailed_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"room_id" uuid NOT NULL,
	"kind" "notification_kind" NOT NULL,
	"message_id" uuid,
	"thread_parent_id" uuid,
	"sequence" bigint NOT NULL,
	"subject_id" uuid,
	"title" text,
	"body" text,
	"needs_action" boolean DEFAULT false NOT NULL,
	"is_read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "retention_runs" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "retention_runs_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"status" "retention_run_status" DEFAULT 'running' NOT NULL,
	"message_count" bigint DEFAULT 0 NOT NULL,
	"room_count" integer DEFAULT 0 NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"finished_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "dismissed_member_suggestions" (
	"room_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "dismissed_member_suggestions_room_id_user_id_pk" PRIMARY KEY("room_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "room_events" (
	"room_id" uuid NOT NULL,
	"sequence" bigint NOT NULL,
	"entity_id" uuid,
	"removed_user_id" uuid,
	"frame" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "room_events_room_id_sequence_pk" PRIMARY KEY("room_id","sequence")
);
--> statement-breakpoint
CREATE TABLE "room_members" (
	"room_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" "room_role" DEFAULT 'member' NOT NULL,
	"muted" boolean DEFAULT false NOT NULL,
	"joined_through_team" boolean DEFAULT false NOT NULL,
	"joined_sequence" bigint DEFAULT 0 NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	"last_read_sequence" bigint DEFAULT 0 NOT NULL,
	"last_read_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "room_members_room_id_user_id_pk" PRIMARY KEY("room_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "rooms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"type" "room_type" NOT NULL,
	"name" text,
	"normalized_channel_name" text,
	"direct_member_ids" uuid[],
	"team_ids" uuid[] DEFAULT '{}' NOT NULL,
	"topic" text,
	"member_count" integer DEFAULT 0 NOT NULL,
	"inherits_retention" boolean DEFAULT true NOT NULL,
	"retention_days" integer,
	"archived" boolean DEFAULT false NOT NULL,
	"automation_kinds" "automation_kind"[] DEFAULT '{}' NOT NULL,
	"last_sequence" bigint DEFAULT 0 NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"sign_in_method" "sign_in_method" NOT NULL,
	"device_name" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"refreshed_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "account_attempts" (
	"kind" "account_attempt_kind" NOT NULL,
	"email" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "account_attempts_kind_email_pk" PRIMARY KEY("kind","email")
);
--> statement-breakpoint
CREATE TABLE "magic_codes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"guess_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "slack_conversations" (
	"slack_id" text PRIMARY KEY NOT NULL,
	"room_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"imported_until" bigint
);
--> statement-breakpoint
CREATE TABLE "deleted_tasks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"list_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "task_lists" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"room_id" uuid NOT NULL,
	"name" text DEFAULT 'Tasks' NOT NULL,
	"stages" text[] DEFAULT '{"To do","In progress","Done"}' NOT NULL,
	"sequence" bigint DEFAULT 0 NOT NULL,
	"updated_sequence" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"list_id" uuid NOT NULL,
	"room_id" uuid NOT NULL,
	"title" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"assignee_ids" uuid[] DEFAULT '{}' NOT NULL,
	"priority" "task_priority" DEFAULT 'medium' NOT NULL,
	"stage" text NOT NULL,
	"position" double precision NOT NULL,
	"due_at" date,
	"source_message_id" uuid,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"field_timestamps" jsonb NOT NULL,
	"search_vector" "tsvector" NOT NULL,
	"sequence" bigint NOT NULL,
	"updated_sequence" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "team_members" (
	"team_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "team_members_team_id_user_id_pk" PRIMARY KEY("team_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "teams" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"normalized_name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "teams_normalized_name_unique" UNIQUE("normalized_name")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"display_name" text NOT NULL,
	"email" text NOT NULL,
	"username" text NOT NULL,
	"normalized_username" text NOT NULL,
	"password_hash" text,
	"avatar_file_id" uuid,
	"role" "user_role" DEFAULT 'member' NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"claimed" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_normalized_username_unique" UNIQUE("normalized_username")
);
--> statement-breakpoint
CREATE TABLE "webhook_deliveries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "webhook_deliveries_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"webhook_id" uuid NOT NULL,
	"event_type" text NOT NULL,
	"entity_id" uuid,
	"payload" text,
	"status" "webhook_delivery_status" DEFAULT 'pending' NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"response_status" integer,
	"error_code" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"next_attempt_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "webhooks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"direction" "webhook_direction" NOT NULL,
	"room_id" uuid NOT NULL,
	"target_url" text,
	"events" text[] DEFAULT '{}' NOT NULL,
	"enabled" boolean DEFAULT true NOT NULL,
	"encrypted_secret" text NOT NULL,
	"secret_suffix" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_received_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "workspaces" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text DEFAULT 'Roomstead' NOT NULL,
	"retention_defaults" jsonb DEFAULT '{"channel":null,"group":null,"direct":null,"crossTeam":null}'::jsonb NOT NULL,
	"push_previews" boolean DEFAULT false NOT NULL,
	"max_upload_bytes" integer DEFAULT 104857600 NOT NULL,
	"key_check_value" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "agent_runs" ADD CONSTRAINT "agent_runs_agent_id_agents_id_fk" FOREIGN KEY ("agent_id") REFERENCES "public"."agents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agent_runs" ADD CONSTRAINT "agent_runs_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "api_tokens" ADD CONSTRAINT "api_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "api_tokens" ADD CONSTRAINT "api_tokens_service_account_id_service_accounts_id_fk" FOREIGN KEY ("service_account_id") REFERENCES "public"."service_accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_automations" ADD CONSTRAINT "room_automations_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "approvals" ADD CONSTRAINT "approvals_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "approvals" ADD CONSTRAINT "approvals_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "approvals" ADD CONSTRAINT "approvals_requested_by_users_id_fk" FOREIGN KEY ("requested_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "approvals" ADD CONSTRAINT "approvals_decided_by_users_id_fk" FOREIGN KEY ("decided_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bot_runs" ADD CONSTRAINT "bot_runs_bot_id_bots_id_fk" FOREIGN KEY ("bot_id") REFERENCES "public"."bots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bot_runs" ADD CONSTRAINT "bot_runs_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bot_runs" ADD CONSTRAINT "bot_runs_requested_by_users_id_fk" FOREIGN KEY ("requested_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "routed_messages" ADD CONSTRAINT "routed_messages_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "avatars" ADD CONSTRAINT "avatars_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "file_versions" ADD CONSTRAINT "file_versions_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_folder_id_folders_id_fk" FOREIGN KEY ("folder_id") REFERENCES "public"."folders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "folders" ADD CONSTRAINT "folders_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "folders" ADD CONSTRAINT "folders_parent_id_folders_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."folders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_invited_by_users_id_fk" FOREIGN KEY ("invited_by") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mentions" ADD CONSTRAINT "mentions_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mentions" ADD CONSTRAINT "mentions_room_member_fk" FOREIGN KEY ("room_id","user_id") REFERENCES "public"."room_members"("room_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_thread_parent_id_messages_id_fk" FOREIGN KEY ("thread_parent_id") REFERENCES "public"."messages"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_pinned_by_users_id_fk" FOREIGN KEY ("pinned_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reactions" ADD CONSTRAINT "reactions_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_messages" ADD CONSTRAINT "saved_messages_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_messages" ADD CONSTRAINT "saved_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_read_markers" ADD CONSTRAINT "thread_read_markers_thread_parent_id_messages_id_fk" FOREIGN KEY ("thread_parent_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_read_markers" ADD CONSTRAINT "thread_read_markers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_preferences" ADD CONSTRAINT "notification_preferences_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_room_member_fk" FOREIGN KEY ("room_id","user_id") REFERENCES "public"."room_members"("room_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dismissed_member_suggestions" ADD CONSTRAINT "dismissed_member_suggestions_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dismissed_member_suggestions" ADD CONSTRAINT "dismissed_member_suggestions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_events" ADD CONSTRAINT "room_events_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_members" ADD CONSTRAINT "room_members_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_members" ADD CONSTRAINT "room_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rooms" ADD CONSTRAINT "rooms_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "magic_codes" ADD CONSTRAINT "magic_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_tasks" ADD CONSTRAINT "deleted_tasks_list_id_task_lists_id_fk" FOREIGN KEY ("list_id") REFERENCES "public"."task_lists"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_lists" ADD CONSTRAINT "task_lists_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_list_id_task_lists_id_fk" FOREIGN KEY ("list_id") REFERENCES "public"."task_lists"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_members" ADD CONSTRAINT "team_members_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_members" ADD CONSTRAINT "team_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "webhook_deliveries" ADD CONSTRAINT "webhook_deliveries_webhook_id_webhooks_id_fk" FOREIGN KEY ("webhook_id") REFERENCES "public"."webhooks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "webhooks" ADD CONSTRAINT "webhooks_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "agent_runs_requester_index" ON "agent_runs" USING btree ("room_id","requested_by","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "agent_runs_active_unique" ON "agent_runs" USING btree ("room_id","requested_by") WHERE status in ('queued', 'running') and requester_kind = 'user';--> statement-breakpoint
CREATE INDEX "api_tokens_user_index" ON "api_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "room_automations_automation_index" ON "room_automations" USING btree ("automation_id");--> statement-breakpoint
CREATE UNIQUE INDEX "approvals_message_unique" ON "approvals" USING btree ("message_id");--> statement-breakpoint
CREATE INDEX "approvals_room_index" ON "approvals" USING btree ("room_id","sequence");--> statement-breakpoint
CREATE INDEX "approvals_run_index" ON "approvals" USING btree ("run_id");--> statement-breakpoint
CREATE INDEX "bot_runs_bot_index" ON "bot_runs" USING btree ("bot_id","ordinal");--> statement-breakpoint
CREATE INDEX "bot_runs_unfinished_index" ON "bot_runs" USING btree ("room_id") WHERE bot_runs.finished_at is null;--> statement-breakpoint
CREATE INDEX "routed_messages_source_index" ON "routed_messages" USING btree ("source_message_id");--> statement-breakpoint
CREATE INDEX "file_versions_client_temp_id_index" ON "file_versions" USING btree ("uploaded_by","client_temp_id");--> statement-breakpoint
CREATE UNIQUE INDEX "files_name_unique" ON "files" USING btree ("room_id","normalized_name",coalesce(folder_id, room_id)) WHERE purpose = 'document';--> statement-breakpoint
CREATE INDEX "files_list_index" ON "files" USING btree ("room_id","purpose","folder_id","sequence");--> statement-breakpoint
CREATE INDEX "files_folder_index" ON "files" USING btree ("folder_id");--> statement-breakpoint
CREATE INDEX "files_search_index" ON "files" USING gin ("search_vector");--> statement-breakpoint
CREATE INDEX "files_unsent_index" ON "files" USING btree ("room_id") WHERE sequence is null;--> statement-breakpoint
CREATE UNIQUE INDEX "folders_name_unique" ON "folders" USING btree ("room_id","normalized_name",coalesce(parent_id, room_id));--> statement-breakpoint
CREATE INDEX "folders_parent_index" ON "folders" USING btree ("parent_id");--> statement-breakpoint
CREATE INDEX "mentions_room_member_index" ON "mentions" USING btree ("user_id","room_id","thread_parent_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_room_sequence_unique" ON "messages" USING btree ("room_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_client_temp_id_unique" ON "messages" USING btree ("sender_id","client_temp_id","room_id") WHERE "messages"."client_temp_id" is not null;--> statement-breakpoint
CREATE INDEX "messages_thread_index" ON "messages" USING btree ("thread_parent_id","sequence") WHERE "messages"."thread_parent_id" is not null;--> statement-breakpoint
CREATE INDEX "messages_pinned_index" ON "messages" USING btree ("room_id","sequence") WHERE "messages"."pinned_at" is not null;--> statement-breakpoint
CREATE INDEX "messages_unread_index" ON "messages" USING btree ("room_id","sequence","sender_id") WHERE thread_parent_id is null and deleted_at is null and sender_kind <> 'system';--> statement-breakpoint
CREATE INDEX "messages_attachment_index" ON "messages" USING gin ("attachment_ids") WHERE attachment_ids <> '{}';--> statement-breakpoint
CREATE INDEX "messages_created_at_index" ON "messages" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "messages_search_index" ON "messages" USING gin ("search_vector",(array[room_id, sender_id])) WITH (fastupdate=off) WHERE "messages"."search_vector" is not null;--> statement-breakpoint
CREATE INDEX "saved_messages_user_index" ON "saved_messages" USING btree ("user_id","id");--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_message_unique" ON "notifications" USING btree ("message_id","user_id");--> statement-breakpoint
CREATE INDEX "notifications_user_index" ON "notifications" USING btree ("user_id","needs_action","created_at","sequence","id");--> statement-breakpoint
CREATE INDEX "notifications_unread_index" ON "notifications" USING btree ("user_id","room_id") WHERE not "notifications"."is_read";--> statement-breakpoint
CREATE INDEX "notifications_thread_index" ON "notifications" USING btree ("thread_parent_id","user_id","sequence") WHERE "notifications"."thread_parent_id" is not null;--> statement-breakpoint
CREATE INDEX "notifications_subject_index" ON "notifications" USING btree ("subject_id") WHERE "notifications"."subject_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "retention_runs_running_unique" ON "retention_runs" USING btree ("status") WHERE status = 'running';--> statement-breakpoint
CREATE INDEX "room_members_user_index" ON "room_members" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "rooms_normalized_channel_name_unique" ON "rooms" USING btree ("normalized_channel_name");--> statement-breakpoint
CREATE UNIQUE INDEX "rooms_direct_member_ids_unique" ON "rooms" USING btree ("direct_member_ids");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "deleted_tasks_list_index" ON "deleted_tasks" USING btree ("list_id");--> statement-breakpoint
CREATE INDEX "task_lists_room_index" ON "task_lists" USING btree ("room_id","sequence");--> statement-breakpoint
CREATE INDEX "tasks_position_index" ON "tasks" USING btree ("list_id","stage","position");--> statement-breakpoint
CREATE INDEX "tasks_assignee_index" ON "tasks" USING gin ("assignee_ids");--> statement-breakpoint
CREATE INDEX "tasks_search_index" ON "tasks" USING gin ("search_vector");--> statement-breakpoint
CREATE INDEX "team_members_user_id_index" ON "team_members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "webhook_deliveries_log_index" ON "webhook_deliveries" USING btree ("webhook_id","position");--> statement-breakpoint
CREATE INDEX "webhook_deliveries_entity_index" ON "webhook_deliveries" USING btree ("entity_id");--> statement-breakpoint
CREATE INDEX "webhooks_room_index" ON "webhooks" USING btree ("room_id");--> statement-breakpoint
CREATE UNIQUE INDEX "workspaces_singleton_index" ON "workspaces" USING btree ((true));