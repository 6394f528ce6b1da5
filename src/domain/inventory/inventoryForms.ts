import { z } from "zod";
import { createIntegerTextSchema } from "../forms/numberText";
import { createTextSchema } from "../forms/text";
import { MAX_LOCATION_NAME_LENGTH, MAX_NOTES_LENGTH, MAX_QUANTITY } from "./inventory";

export const locationNameSchema = createTextSchema(MAX_LOCATION_NAME_LENGTH).min(
  1,
  "Enter the location's name.",
);

export const locationIdSchema = z.string().min(1, "Choose a location.");

export const stockFormSchema = z.object({
  locationId: locationIdSchema,
  quantity: createIntegerTextSchema(0, MAX_QUANTITY),
  notes: createTextSchema(MAX_NOTES_LENGTH),
});

export type StockFormText = z.input<typeof stockFormSchema>;
export type StockFormValues = z.output<typeof stockFormSchema>;
