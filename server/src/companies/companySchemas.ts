import { z } from "zod";
import { MAX_COMPANY_NAME_LENGTH } from "../config/limits.js";
import { idSchema, timestampSchema } from "../http/commonSchemas.js";

export const ROLES = ["owner", "member"] as const;
const roleSchema = z.enum(ROLES).meta({ id: "Role" });
export type Role = z.infer<typeof roleSchema>;

const companyNameSchema = z.string().trim().min(1).max(MAX_COMPANY_NAME_LENGTH);

export const createCompanySchema = z
  .object({
    id: idSchema.optional().describe("Client-generated. Sending it again returns the same company."),
    name: companyNameSchema,
  })
  .meta({ id: "CreateCompany" });
export type CreateCompany = z.infer<typeof createCompanySchema>;

export const renameCompanySchema = z.object({ name: companyNameSchema }).meta({ id: "RenameCompany" });
export type RenameCompany = z.infer<typeof renameCompanySchema>;

export const changeRoleSchema = z.object({ role: z.enum(ROLES) }).meta({ id: "ChangeRole" });
export type ChangeRole = z.infer<typeof changeRoleSchema>;

export const transferOwnershipSchema = z.object({ userId: idSchema }).meta({ id: "TransferOwnership" });
export type TransferOwnership = z.infer<typeof transferOwnershipSchema>;

export const companySchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    ownerId: z.uuid().describe("The owner who joined first. A company can have several owners."),
    createdAt: timestampSchema,
    role: roleSchema,
    memberCount: z.int(),
  })
  .meta({ id: "Company" });
export type Company = z.infer<typeof companySchema>;

export const companyListSchema = z.object({ companies: z.array(companySchema) }).meta({ id: "CompanyList" });
export type CompanyList = z.infer<typeof companyListSchema>;

const memberSchema = z
  .object({
    userId: z.uuid(),
    displayName: z.string(),
    email: z.string(),
    role: roleSchema,
    joinedAt: timestampSchema,
  })
  .meta({ id: "Member" });
export type Member = z.infer<typeof memberSchema>;

export const memberListSchema = z.object({ members: z.array(memberSchema) }).meta({ id: "MemberList" });
export type MemberList = z.infer<typeof memberListSchema>;

export const membershipSchema = z
  .object({ companyId: z.uuid(), companyName: z.string(), role: roleSchema, joinedAt: timestampSchema })
  .meta({ id: "Membership" });
export type Membership = z.infer<typeof membershipSchema>;
