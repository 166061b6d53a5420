CREATE TABLE "exports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"design_id" uuid NOT NULL,
	"format" text NOT NULL,
	"quality" text NOT NULL,
	"status" text NOT NULL,
	"progress" double precision DEFAULT 0 NOT NULL,
	"error" text,
	"media_id" uuid,
	"thumbnail_media_id" uuid,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"byte_length" integer,
	"duration_sec" double precision,
	"is_current" boolean NOT NULL,
	"render_input" jsonb,
	"idempotency_key" text,
	"started_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone,
	"change_sequence" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "exports" ADD CONSTRAINT "exports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exports" ADD CONSTRAINT "exports_design_id_designs_id_fk" FOREIGN KEY ("design_id") REFERENCES "public"."designs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exports" ADD CONSTRAINT "exports_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exports" ADD CONSTRAINT "exports_thumbnail_media_id_media_id_fk" FOREIGN KEY ("thumbnail_media_id") REFERENCES "public"."media"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "exports_user_id_change_sequence_id_index" ON "exports" USING btree ("user_id","change_sequence","id");--> statement-breakpoint
CREATE INDEX "exports_design_id_index" ON "exports" USING btree ("design_id");--> statement-breakpoint
CREATE UNIQUE INDEX "exports_media_id_index" ON "exports" USING btree ("media_id");--> statement-breakpoint
CREATE INDEX "exports_thumbnail_media_id_index" ON "exports" USING btree ("thumbnail_media_id");--> statement-breakpoint
CREATE UNIQUE INDEX "exports_user_id_idempotency_key_index" ON "exports" USING btree ("user_id","idempotency_key");--> statement-breakpoint
CREATE INDEX "exports_started_at_index" ON "exports" USING btree ("started_at");--> statement-breakpoint
CREATE INDEX "exports_in_progress_index" ON "exports" USING btree ("user_id") WHERE "exports"."status" in ('queued', 'rendering');