ALTER TABLE "source_records" ADD COLUMN "brand_id" uuid NOT NULL;--> statement-breakpoint
CREATE INDEX "source_records_brand_id_index" ON "source_records" USING btree ("brand_id");