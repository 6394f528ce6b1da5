CREATE TABLE "brand_downloads" (
	"brand_id" uuid PRIMARY KEY NOT NULL,
	"body" "bytea" NOT NULL,
	"photo_bytes" bigint NOT NULL,
	"manual_bytes" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "brands" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"aliases" text[] NOT NULL,
	"fixture_count" integer NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "catalogue_clock" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"stamp" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "catalogue_clock_single_row" CHECK ("catalogue_clock"."id")
);
--> statement-breakpoint
CREATE TABLE "fixture_contents" (
	"fixture_id" uuid PRIMARY KEY NOT NULL,
	"content_hash" text NOT NULL,
	"modes" json NOT NULL,
	"channels" json NOT NULL,
	"value_range_sets" json NOT NULL,
	"media" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "fixtures" (
	"id" uuid PRIMARY KEY NOT NULL,
	"brand_id" uuid NOT NULL,
	"brand_name" text NOT NULL,
	"name" text NOT NULL,
	"aliases" text[] NOT NULL,
	"type" text NOT NULL,
	"body_shape" text NOT NULL,
	"power_w" double precision,
	"footprints" integer[] NOT NULL,
	"thumbnail_key" text,
	"weight_kg" double precision,
	"ip_rating" text,
	"width_mm" double precision,
	"height_mm" double precision,
	"depth_mm" double precision,
	"beam_angle_min_deg" double precision,
	"beam_angle_max_deg" double precision,
	"light_source" text,
	"dmx_connector" text,
	"power_connector" text,
	"source" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "attachments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "attachments_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"fixture_id" uuid NOT NULL,
	"origin" text NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"file_key" text NOT NULL,
	"bytes" integer NOT NULL,
	"thumbnail_key" text,
	"thumbnail_bytes" integer,
	"source_url" text
);
--> statement-breakpoint
CREATE TABLE "source_records" (
	"fixture_id" uuid NOT NULL,
	"source" text NOT NULL,
	"record" json NOT NULL,
	CONSTRAINT "source_records_fixture_id_source_pk" PRIMARY KEY("fixture_id","source")
);
--> statement-breakpoint
CREATE TABLE "unpublished_fixtures" (
	"fixture_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "brand_downloads" ADD CONSTRAINT "brand_downloads_brand_id_brands_id_fk" FOREIGN KEY ("brand_id") REFERENCES "public"."brands"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fixture_contents" ADD CONSTRAINT "fixture_contents_fixture_id_fixtures_id_fk" FOREIGN KEY ("fixture_id") REFERENCES "public"."fixtures"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fixtures" ADD CONSTRAINT "fixtures_brand_id_brands_id_fk" FOREIGN KEY ("brand_id") REFERENCES "public"."brands"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "fixtures_updated_at_id_index" ON "fixtures" USING btree ("updated_at","id");--> statement-breakpoint
CREATE INDEX "fixtures_brand_id_index" ON "fixtures" USING btree ("brand_id");--> statement-breakpoint
CREATE INDEX "attachments_fixture_id_index" ON "attachments" USING btree ("fixture_id");