import { z } from "zod";
import { createIntegerTextSchema } from "../forms/numberText";
import { MAX_LOCATION_NAME_LENGTH, MAX_NOTES_LENGTH, MAX_QUANTITY } from "./inventory";

export const locationNameSchema = z
  .string()
  .trim()
  .min(1, "Enter the location's name.")
  .max(MAX_LOCATION_NAME_LENGTH, `Use at most ${MAX_LOCATION_NAME_LENGTH} characters.`);

export const locationIdSchema = z.string().min(1, "Choose a location.");

export const stockFormSchema = z.object({
  locationId: locationIdSchema,
  quantity: createIntegerTextSchema(0, MAX_QUANTITY),
  notes: z.string().trim().max(MAX_NOTES_LENGTH, `Use at most ${MAX_NOTES_LENGTH} characters.`),
});

export type StockFormText = z.input<typeof stockFormSchema>;
export type StockFormValues = z.output<typeof stockFormSchema>;
