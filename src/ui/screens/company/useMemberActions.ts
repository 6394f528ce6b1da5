import { COMPANY_ERROR_MESSAGES } from "../../../app/company/companyErrors";
import type { Company, Member } from "../../../domain/company/company";
import type { Option } from "../../components/dialogs/OptionDialog";
import { useAction } from "../../hooks/useAction";
import { useDialogs } from "../../hooks/useDialogs";
import { useServices } from "../../hooks/useServices";

type MemberAction = (company: Company, member: Member) => Promise<unknown>;

interface MemberActions {
  readonly openMemberMenu: MemberAction;
  /** Rejects when the server refuses. */
  readonly transferOwnership: MemberAction;
}

/** What an owner can do to another member. */
export function useMemberActions(): MemberActions {
  const { members } = useServices();
  const { chooseOption, confirmAction } = useDialogs();

  async function transferOwnership(company: Company, { userId, displayName }: Member): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Transfer ownership to ${displayName}?`,
      message: `You will stay a member of ${company.name}, but can no longer invite, remove or rename.`,
      confirmLabel: "Transfer",
    });
    if (isConfirmed) await members.transferOwnership(company.id, userId);
  }

  async function removeMember(company: Company, { userId, displayName }: Member): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Remove ${displayName}?`,
      message: `They lose access to ${company.name} at once. Counts that they haven't uploaded will be lost.`,
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (isConfirmed) await members.remove(company.id, userId);
  }

  async function openMemberMenu(company: Company, member: Member): Promise<void> {
    const makeMember: Option<MemberAction> = {
      value: () => members.setRole(company.id, member.userId, "member"),
      label: "Make member",
      description: "Edits the inventory only",
      icon: "account-outline",
    };
    const makeOwner: Option<MemberAction> = {
      value: () => members.setRole(company.id, member.userId, "owner"),
      label: "Make owner",
      description: "Runs the company together with you",
      icon: "account-star-outline",
    };
    const transfer: Option<MemberAction> = {
      value: transferOwnership,
      label: "Transfer ownership",
      description: "Takes your place as owner",
      icon: "account-switch-outline",
    };
    const runAction = await chooseOption<MemberAction>({
      title: member.displayName,
      options: [
        ...(member.role === "owner" ? [makeMember] : [makeOwner, transfer]),
        {
          value: removeMember,
          label: "Remove from company",
          icon: "account-remove-outline",
          isDestructive: true,
        },
      ],
    });
    await runAction?.(company, member);
  }

  return { openMemberMenu: useAction(openMemberMenu, COMPANY_ERROR_MESSAGES).run, transferOwnership };
}
