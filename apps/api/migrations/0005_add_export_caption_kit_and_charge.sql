ALTER TABLE "exports" ADD COLUMN "brand_kit_id" uuid;--> statement-breakpoint
ALTER TABLE "exports" ADD COLUMN "caption" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "exports" ADD COLUMN "credits_charged" integer DEFAULT 0 NOT NULL;