import { z } from "zod";
import { favouriteSchema } from "../accountSync/favouriteSchemas.js";
import { planSchema } from "../accountSync/planSchemas.js";
import { membershipSchema } from "../companies/companySchemas.js";
import { ticketSchema } from "../support/supportSchemas.js";
import { userSchema } from "./accountSchemas.js";

export const accountExportSchema = z
  .object({
    user: userSchema,
    favourites: z.array(favouriteSchema),
    plans: z.array(planSchema),
    memberships: z.array(membershipSchema),
    supportTickets: z.array(ticketSchema),
  })
  .meta({ id: "AccountExport" });
export type AccountExport = z.infer<typeof accountExportSchema>;
