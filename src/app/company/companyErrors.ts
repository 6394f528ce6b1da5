import { EDIT_REFUSAL_MESSAGES } from "../../domain/inventory/InventoryEditError";

/** User text for the error codes of the company routes. */
export const COMPANY_ERROR_MESSAGES: Readonly<Record<string, string>> = {
  ...EDIT_REFUSAL_MESSAGES,
  not_a_member: "You are not a member of this company.",
  owner_required: "Only an owner of the company can do this.",
  last_owner: "A company needs an owner. Transfer ownership first.",
  member_not_found: "This person is no longer a member.",
  already_member: "This person is already a member.",
  invite_limit: "The company has too many pending invites. Revoke some first.",
  invite_not_found: "This invite no longer exists.",
  invite_expired: "This invite has expired. Ask an owner to send a new one.",
  invite_closed: "This invite has already been answered or revoked.",
};
