CREATE TABLE "template_grants" (
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"template_id" uuid NOT NULL,
	CONSTRAINT "template_grants_user_id_template_id_pk" PRIMARY KEY("user_id","template_id")
);
--> statement-breakpoint
ALTER TABLE "template_grants" ADD CONSTRAINT "template_grants_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
INSERT INTO "template_grants" ("user_id", "template_id")
SELECT "user_id", "template_id" FROM "template_unlocks"
UNION
SELECT "designs"."user_id", "designs"."template_id"
FROM "designs" JOIN "users" ON "users"."id" = "designs"."user_id"
WHERE "designs"."template_id" IS NOT NULL AND "users"."premium_until" IS NOT NULL;
