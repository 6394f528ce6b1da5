import { z } from "zod";

export const MAX_COMPANY_NAME_LENGTH = 80;

const roleSchema = z.enum(["owner", "member"]);

const memberSchema = z.object({
  userId: z.string(),
  displayName: z.string(),
  email: z.string(),
  role: roleSchema,
  joinedAt: z.string(),
});

const inviteSchema = z.object({
  id: z.string(),
  companyName: z.string(),
  email: z.string(),
  /** Null for a deleted account. */
  invitedByName: z.string().nullable(),
  expiresAt: z.string(),
});

const companySchema = z.object({
  id: z.string(),
  name: z.string(),
  /** The signed-in user's role. */
  role: roleSchema,
  members: z.array(memberSchema).readonly(),
  /** Pending and expired invites. Empty unless `role` is owner. */
  invites: z.array(inviteSchema).readonly(),
});

/** Tells the user that they lost access to a company. */
const removalNoticeSchema = z.object({
  companyId: z.string(),
  companyName: z.string(),
  discardedChangeCount: z.int(),
});

/** Everything that the device knows of one account's companies, apart from their inventories. */
export const companyDirectorySchema = z.object({
  /** False until the server has answered once. */
  isDownloaded: z.boolean(),
  companies: z.array(companySchema).readonly(),
  selectedCompanyId: z.string().nullable(),
  /** Invites addressed to this account. */
  invitations: z.array(inviteSchema).readonly(),
  removalNotices: z.array(removalNoticeSchema).readonly(),
});

export type Role = z.infer<typeof roleSchema>;
export type Member = Readonly<z.infer<typeof memberSchema>>;
export type Invite = Readonly<z.infer<typeof inviteSchema>>;
export type Company = Readonly<z.infer<typeof companySchema>>;
export type RemovalNotice = Readonly<z.infer<typeof removalNoticeSchema>>;
export type CompanyDirectory = Readonly<z.infer<typeof companyDirectorySchema>>;

export const EMPTY_DIRECTORY: CompanyDirectory = {
  isDownloaded: false,
  companies: [],
  selectedCompanyId: null,
  invitations: [],
  removalNotices: [],
};

export const ROLE_LABELS: Readonly<Record<Role, string>> = { owner: "Owner", member: "Member" };

export function isLastOwner({ members }: Company, userId: string): boolean {
  const owners = members.filter(({ role }) => role === "owner");
  return owners.length === 1 && owners[0]?.userId === userId;
}

export function isExpired({ expiresAt }: Invite, time: number): boolean {
  return Date.parse(expiresAt) <= time;
}
