INSERT INTO "catalogue_clock" ("stamp") VALUES ('epoch');
