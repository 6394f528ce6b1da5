import { z } from "zod";
import { emailSchema } from "../accounts/accountSchemas.js";
import { idSchema, timestampSchema } from "../http/commonSchemas.js";

export const INVITE_STATUSES = ["pending", "accepted", "declined", "revoked", "expired"] as const;

export const createInviteSchema = z
  .object({
    id: idSchema.optional().describe("Client-generated. Sending it again returns the same invite."),
    email: emailSchema,
  })
  .meta({ id: "CreateInvite" });
export type CreateInvite = z.infer<typeof createInviteSchema>;

export const inviteSchema = z
  .object({
    id: z.uuid(),
    companyId: z.uuid(),
    companyName: z.string(),
    email: z.string(),
    status: z.enum(INVITE_STATUSES),
    invitedByName: z.string().nullable(),
    createdAt: timestampSchema,
    expiresAt: timestampSchema,
  })
  .meta({ id: "Invite" });
export type Invite = z.infer<typeof inviteSchema>;

export const inviteListSchema = z.object({ invites: z.array(inviteSchema) }).meta({ id: "InviteList" });
export type InviteList = z.infer<typeof inviteListSchema>;
