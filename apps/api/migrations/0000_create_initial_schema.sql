CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"parent_token_hash" text
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_token_hash" text,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"recipient_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"failed_attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"phone" text,
	"email" text,
	"password_hash" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"default_brand_kit_id" uuid,
	"language" text DEFAULT 'en' NOT NULL,
	"category_id" text,
	"premium_until" timestamp (3) with time zone,
	"change_sequence" bigint DEFAULT 0 NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_phone_unique" UNIQUE("phone"),
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "catalog_versions" (
	"version" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "categories" (
	"id" text PRIMARY KEY NOT NULL,
	"name" jsonb NOT NULL,
	"icon" text NOT NULL,
	"sort_index" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "occasion_dates" (
	"occasion_id" text NOT NULL,
	"date" date NOT NULL,
	"is_approximate" boolean NOT NULL,
	CONSTRAINT "occasion_dates_occasion_id_date_pk" PRIMARY KEY("occasion_id","date")
);
--> statement-breakpoint
CREATE TABLE "occasions" (
	"id" text PRIMARY KEY NOT NULL,
	"name" jsonb NOT NULL,
	"recurring" boolean NOT NULL,
	"languages" text[] NOT NULL,
	"fixed_date" text
);
--> statement-breakpoint
CREATE TABLE "template_counts" (
	"language" text NOT NULL,
	"aspect" text NOT NULL,
	"message_id" text NOT NULL,
	"category_id" text NOT NULL,
	"occasion_id" text,
	"content_type" text NOT NULL,
	"type" text NOT NULL,
	"tier" text NOT NULL,
	"template_count" integer NOT NULL,
	"min_sort_key" integer NOT NULL,
	"max_sort_key" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "templates" (
	"id" uuid PRIMARY KEY NOT NULL,
	"type" text NOT NULL,
	"title" text NOT NULL,
	"message_id" text NOT NULL,
	"category_id" text NOT NULL,
	"occasion_id" text,
	"content_type" text NOT NULL,
	"language" text NOT NULL,
	"aspect" text NOT NULL,
	"tier" text NOT NULL,
	"credit_cost" integer NOT NULL,
	"duration_sec" integer,
	"brand_overlay" jsonb NOT NULL,
	"composition" jsonb NOT NULL,
	"layout_id" text NOT NULL,
	"main_artwork_id" text,
	"content_hash" text NOT NULL,
	"sort_key" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "credit_ledger" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "credit_ledger_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid,
	"delta" integer NOT NULL,
	"reason" text NOT NULL,
	"ref_id" text NOT NULL,
	"product_id" text,
	"description" text,
	"refunded_reason" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "credit_ledger_delta_sign" CHECK (case when "credit_ledger"."reason" in ('purchase', 'refund') then "credit_ledger"."delta" > 0 else "credit_ledger"."delta" < 0 end)
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"product_id" text NOT NULL,
	"store_transaction_id" text NOT NULL,
	"expires_at" timestamp (3) with time zone,
	"verified_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "purchases_storeTransactionId_unique" UNIQUE("store_transaction_id")
);
--> statement-breakpoint
CREATE TABLE "applied_writes" (
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"record_id" uuid NOT NULL,
	"idempotency_key" text NOT NULL,
	CONSTRAINT "applied_writes_user_id_record_id_idempotency_key_pk" PRIMARY KEY("user_id","record_id","idempotency_key")
);
--> statement-breakpoint
CREATE TABLE "brand_kits" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"name" text NOT NULL,
	"logo_path" text,
	"phone" text,
	"email" text,
	"website" text,
	"address" text,
	"tagline" text,
	"primary_color" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "designs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"brand_kit_id" uuid,
	"template_id" uuid,
	"source" text NOT NULL,
	"type" text NOT NULL,
	"title" text NOT NULL,
	"layers_json" jsonb,
	"music_track_id" text,
	"status" text DEFAULT 'draft' NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"change_sequence" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"purpose" text NOT NULL,
	"content_type" text NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"byte_length" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "template_unlocks" (
	"design_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"template_id" uuid NOT NULL,
	"idempotency_key" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "occasion_dates" ADD CONSTRAINT "occasion_dates_occasion_id_occasions_id_fk" FOREIGN KEY ("occasion_id") REFERENCES "public"."occasions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "templates" ADD CONSTRAINT "templates_category_id_categories_id_fk" FOREIGN KEY ("category_id") REFERENCES "public"."categories"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "templates" ADD CONSTRAINT "templates_occasion_id_occasions_id_fk" FOREIGN KEY ("occasion_id") REFERENCES "public"."occasions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credit_ledger" ADD CONSTRAINT "credit_ledger_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applied_writes" ADD CONSTRAINT "applied_writes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "brand_kits" ADD CONSTRAINT "brand_kits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "designs" ADD CONSTRAINT "designs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "designs" ADD CONSTRAINT "designs_brand_kit_id_brand_kits_id_fk" FOREIGN KEY ("brand_kit_id") REFERENCES "public"."brand_kits"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "template_unlocks" ADD CONSTRAINT "template_unlocks_design_id_designs_id_fk" FOREIGN KEY ("design_id") REFERENCES "public"."designs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "template_unlocks" ADD CONSTRAINT "template_unlocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "refresh_tokens_session_id_index" ON "refresh_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "template_counts_language_aspect_category_id_index" ON "template_counts" USING btree ("language","aspect","category_id");--> statement-breakpoint
CREATE UNIQUE INDEX "templates_sort_key_index" ON "templates" USING btree ("sort_key");--> statement-breakpoint
CREATE INDEX "templates_category_id_sort_key_index" ON "templates" USING btree ("category_id","sort_key");--> statement-breakpoint
CREATE INDEX "templates_occasion_id_sort_key_index" ON "templates" USING btree ("occasion_id","sort_key");--> statement-breakpoint
CREATE INDEX "templates_content_type_sort_key_index" ON "templates" USING btree ("content_type","sort_key");--> statement-breakpoint
CREATE INDEX "templates_message_id_sort_key_index" ON "templates" USING btree ("message_id","sort_key");--> statement-breakpoint
CREATE INDEX "credit_ledger_user_id_sequence_index" ON "credit_ledger" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "credit_ledger_idempotency_index" ON "credit_ledger" USING btree ("user_id","reason","ref_id",coalesce("refunded_reason", ''));--> statement-breakpoint
CREATE INDEX "purchases_user_id_index" ON "purchases" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "applied_writes_created_at_index" ON "applied_writes" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "brand_kits_user_id_index" ON "brand_kits" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "designs_user_id_change_sequence_id_index" ON "designs" USING btree ("user_id","change_sequence","id");--> statement-breakpoint
CREATE INDEX "designs_brand_kit_id_index" ON "designs" USING btree ("brand_kit_id");--> statement-breakpoint
CREATE INDEX "media_user_id_index" ON "media" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "template_unlocks_user_id_idempotency_key_index" ON "template_unlocks" USING btree ("user_id","idempotency_key");