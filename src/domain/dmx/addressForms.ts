import { createIntegerTextSchema } from "../forms/numberText";
import { MAX_UNIVERSE, UNIVERSE_SIZE } from "./address";

export const universeTextSchema = createIntegerTextSchema(1, MAX_UNIVERSE);
export const addressTextSchema = createIntegerTextSchema(1, UNIVERSE_SIZE);
export const footprintTextSchema = createIntegerTextSchema(1, UNIVERSE_SIZE);
