import { COMPANY_ERROR_MESSAGES } from "../../../app/company/companyErrors";
import { type Company, isLastOwner, ROLE_LABELS } from "../../../domain/company/company";
import { companyNameSchema } from "../../../domain/company/companyForms";
import { formatCount } from "../../../domain/format/numbers";
import { useAction } from "../../hooks/useAction";
import { useDialogs } from "../../hooks/useDialogs";
import { useServices } from "../../hooks/useServices";
import { useMemberActions } from "./useMemberActions";

const NEW_COMPANY = "new";
const NAME_PROMPT = {
  field: { label: "Company name", autoCapitalize: "words" },
  schema: companyNameSchema,
  errorMessages: COMPANY_ERROR_MESSAGES,
} as const;

/** Each action asks its own questions and shows its own errors. */
interface CompanyActions {
  readonly createCompany: () => Promise<unknown>;
  readonly switchCompany: () => Promise<unknown>;
  readonly renameCompany: (company: Company) => Promise<unknown>;
  readonly leaveCompany: (company: Company) => Promise<unknown>;
  readonly deleteCompany: (company: Company) => Promise<unknown>;
}

export function useCompanyActions(): CompanyActions {
  const { companies, inventory, device, writeQueue } = useServices();
  const { chooseOption, confirmAction, promptValue } = useDialogs();
  const { transferOwnership } = useMemberActions();

  function createCompany(): Promise<unknown> {
    const companyId = device.createId();
    const onSubmit = (name: string): Promise<void> => companies.create(companyId, name);
    return promptValue({ ...NAME_PROMPT, title: "New company", confirmLabel: "Create", onSubmit });
  }

  function renameCompany({ id, name: initialText }: Company): Promise<unknown> {
    const onSubmit = (name: string): Promise<void> => companies.rename(id, name);
    return promptValue({
      ...NAME_PROMPT,
      title: "Rename company",
      confirmLabel: "Rename",
      initialText,
      onSubmit,
    });
  }

  async function switchCompany(): Promise<void> {
    const state = companies.state.getSnapshot();
    const options = state.companies.map(({ id, name, role }) => ({
      value: id,
      label: name,
      detail: ROLE_LABELS[role],
    }));
    const companyId = await chooseOption({
      title: "Your companies",
      options: [...options, { value: NEW_COMPANY, label: "New company", icon: "plus" }],
      selectedValue: state.selectedCompany?.id,
    });
    if (companyId === NEW_COMPANY) await createCompany();
    else if (companyId !== null) await companies.select(companyId);
  }

  async function offerTransfer(company: Company): Promise<void> {
    const others = company.members.filter(({ role }) => role !== "owner");
    const runAction = await chooseOption({
      title: "Transfer ownership first",
      message: `You are the only owner of ${company.name}. ${
        others.length > 0 ? "Choose who takes it over." : "Invite someone to take it over, or delete it."
      }`,
      options: [
        ...others.map((member) => ({
          value: () => transferOwnership(company, member),
          label: member.displayName,
          description: member.email,
        })),
        {
          value: () => deleteCompany(company),
          label: "Delete company",
          icon: "trash-can-outline",
          isDestructive: true,
        },
      ],
    });
    await runAction?.();
  }

  async function leaveCompany(company: Company): Promise<void> {
    if (isLastOwner(company, companies.state.getSnapshot().userId ?? "")) return offerTransfer(company);
    const unsentNote =
      writeQueue.getUnsentCount() > 0 ? " Changes to it that can't be uploaded will be lost." : "";
    const isConfirmed = await confirmAction({
      title: `Leave ${company.name}?`,
      message: `Its inventory will be removed from this device, and you'll need a new invite to return.${unsentNote}`,
      confirmLabel: "Leave",
      isDestructive: true,
    });
    if (isConfirmed) await companies.leave(company.id);
  }

  async function deleteCompany({ id, name, members }: Company): Promise<void> {
    const units = formatCount(inventory.state.getSnapshot().view.getTotals().unitCount, "unit");
    const isConfirmed = await confirmAction({
      title: `Delete ${name}?`,
      message: `Its inventory of ${units}, its locations and its history will be deleted for ${formatCount(members.length, "member")}. This can't be undone.`,
      confirmLabel: "Delete company",
      isDestructive: true,
    });
    if (isConfirmed) await companies.delete(id);
  }

  return {
    createCompany,
    renameCompany,
    switchCompany: useAction(switchCompany).run,
    leaveCompany: useAction(leaveCompany, COMPANY_ERROR_MESSAGES).run,
    deleteCompany: useAction(deleteCompany, COMPANY_ERROR_MESSAGES).run,
  };
}
