CREATE TABLE "ai_jobs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "ai_jobs_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"idempotency_key" text NOT NULL,
	"prompt" text NOT NULL,
	"params" jsonb NOT NULL,
	"brand_color" text,
	"status" text DEFAULT 'pending' NOT NULL,
	"result_urls" text[] DEFAULT '{}' NOT NULL,
	"content_type" text,
	"occasion_id" text,
	"credits_charged" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ai_results" (
	"job_id" uuid NOT NULL,
	"result_index" integer NOT NULL,
	"document" jsonb NOT NULL,
	"brand_overlay" jsonb NOT NULL,
	"composition" jsonb,
	"combination_key" text NOT NULL,
	CONSTRAINT "ai_results_job_id_result_index_pk" PRIMARY KEY("job_id","result_index")
);
--> statement-breakpoint
CREATE TABLE "chat_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "chat_messages_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"idempotency_key" text NOT NULL,
	"role" text NOT NULL,
	"text" text NOT NULL,
	"suggestions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"template_ids" uuid[] DEFAULT '{}' NOT NULL,
	"follow_ups" text[] DEFAULT '{}' NOT NULL,
	"context" jsonb
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"target_kind" text NOT NULL,
	"target_id" uuid NOT NULL,
	"result_index" integer DEFAULT 0 NOT NULL,
	"reason" text NOT NULL,
	"comment" text,
	"request_text" text NOT NULL,
	"reported_text" text NOT NULL,
	CONSTRAINT "reports_target_unique" UNIQUE("user_id","target_id","result_index")
);
--> statement-breakpoint
ALTER TABLE "ai_jobs" ADD CONSTRAINT "ai_jobs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ai_results" ADD CONSTRAINT "ai_results_job_id_ai_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."ai_jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "ai_jobs_user_id_sequence_index" ON "ai_jobs" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "ai_jobs_user_id_idempotency_key_index" ON "ai_jobs" USING btree ("user_id","idempotency_key");--> statement-breakpoint
CREATE INDEX "ai_jobs_unfinished_index" ON "ai_jobs" USING btree ("created_at") WHERE "ai_jobs"."status" in ('pending', 'running');--> statement-breakpoint
CREATE INDEX "chat_messages_user_id_sequence_index" ON "chat_messages" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "chat_messages_user_id_idempotency_key_role_index" ON "chat_messages" USING btree ("user_id","idempotency_key","role");