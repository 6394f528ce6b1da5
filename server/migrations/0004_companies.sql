CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"inventory_revision" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" text NOT NULL,
	"joined_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "memberships_company_id_user_id_pk" PRIMARY KEY("company_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "inventory_history" (
	"company_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"operation_id" uuid NOT NULL,
	"action" text NOT NULL,
	"lost" boolean NOT NULL,
	"user_id" uuid,
	"fixture_id" uuid,
	"location_id" uuid NOT NULL,
	"location_name" text NOT NULL,
	"other_location_name" text,
	"old_quantity" integer,
	"new_quantity" integer,
	"moved_quantity" integer,
	"old_notes" text NOT NULL,
	"new_notes" text NOT NULL,
	"conflict_updated_at" timestamp (3) with time zone,
	"conflict_user_id" uuid,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "inventory_history_pk" PRIMARY KEY("company_id","revision")
);
--> statement-breakpoint
CREATE TABLE "inventory_items" (
	"id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"fixture_id" uuid NOT NULL,
	"location_id" uuid NOT NULL,
	"quantity" integer NOT NULL,
	"notes" text NOT NULL,
	"deleted" boolean NOT NULL,
	"operation_id" uuid NOT NULL,
	"updated_by" uuid,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"counted_at" timestamp (3) with time zone,
	"revision" bigint NOT NULL,
	CONSTRAINT "inventory_items_pk" PRIMARY KEY("location_id","fixture_id"),
	CONSTRAINT "quantity_range" CHECK ("inventory_items"."quantity" between 0 and 9999),
	CONSTRAINT "notes_length" CHECK (length("inventory_items"."notes") <= 500)
);
--> statement-breakpoint
CREATE TABLE "inventory_operations" (
	"company_id" uuid NOT NULL,
	"operation_id" uuid NOT NULL,
	"status" text NOT NULL,
	"code" text,
	CONSTRAINT "inventory_operations_pk" PRIMARY KEY("company_id","operation_id")
);
--> statement-breakpoint
CREATE TABLE "locations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"deleted" boolean NOT NULL,
	"merged_into_id" uuid,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "locations_company_id_id_unique" UNIQUE("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"email" text NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"invited_by" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inventory_history" ADD CONSTRAINT "inventory_history_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inventory_history" ADD CONSTRAINT "inventory_history_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inventory_history" ADD CONSTRAINT "inventory_history_fixture_id_fixtures_id_fk" FOREIGN KEY ("fixture_id") REFERENCES "public"."fixtures"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inventory_history" ADD CONSTRAINT "inventory_history_conflict_user_id_users_id_fk" FOREIGN KEY ("conflict_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inventory_items" ADD CONSTRAINT "inventory_items_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inventory_items" ADD CONSTRAINT "inventory_items_fixture_id_fixtures_id_fk" FOREIGN KEY ("fixture_id") REFERENCES "public"."fixtures"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inventory_items" ADD CONSTRAINT "inventory_items_updated_by_users_id_fk" FOREIGN KEY ("updated_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inventory_items" ADD CONSTRAINT "inventory_items_location_fk" FOREIGN KEY ("company_id","location_id") REFERENCES "public"."locations"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inventory_operations" ADD CONSTRAINT "inventory_operations_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "locations" ADD CONSTRAINT "locations_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_invited_by_users_id_fk" FOREIGN KEY ("invited_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "inventory_history_operation_index" ON "inventory_history" USING btree ("operation_id");--> statement-breakpoint
CREATE INDEX "inventory_history_fixture_index" ON "inventory_history" USING btree ("company_id","fixture_id","revision");--> statement-breakpoint
CREATE INDEX "inventory_history_user_index" ON "inventory_history" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "inventory_history_conflict_index" ON "inventory_history" USING btree ("conflict_user_id","company_id","revision") WHERE "inventory_history"."conflict_user_id" is not null;--> statement-breakpoint
CREATE INDEX "inventory_items_revision_index" ON "inventory_items" USING btree ("company_id","revision");--> statement-breakpoint
CREATE INDEX "inventory_items_updated_by_index" ON "inventory_items" USING btree ("updated_by");--> statement-breakpoint
CREATE INDEX "locations_revision_index" ON "locations" USING btree ("company_id","revision");--> statement-breakpoint
CREATE UNIQUE INDEX "invites_email_company_id_index" ON "invites" USING btree ("email","company_id") WHERE "invites"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "invites_company_id_index" ON "invites" USING btree ("company_id");