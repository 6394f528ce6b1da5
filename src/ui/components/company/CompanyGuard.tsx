import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { Company } from "../../../domain/company/company";
import { useSelectedCompany } from "../../hooks/useCompany";
import { useUser } from "../../hooks/useUser";
import { RaisedButton } from "../controls/RaisedButton";
import { StatusMessage } from "../feedback/StatusMessage";
import { Page } from "../layout/Page";
import { SignInPrompt } from "./SignInPrompt";

interface CompanyGuardProps {
  readonly companyId: string;
  /** The page's title when the company cannot be shown. */
  readonly title: string;
  readonly children: (company: Company) => ReactElement;
}

/** Renders a stack screen of the selected company, or says why the user can no longer see it. */
export function CompanyGuard({ companyId, title, children }: CompanyGuardProps): ReactElement {
  const navigation = useNavigation();
  const company = useSelectedCompany();
  const isSignedIn = useUser() !== null;
  if (company?.id === companyId) return children(company);
  return (
    <Page title={title}>
      {isSignedIn ? (
        <StatusMessage
          icon="account-lock-outline"
          tone="error"
          title="You are not a member of this company"
          message="Its inventory has been removed from this device. An owner can invite you again."
        >
          <RaisedButton
            label="Go to Company"
            variant="accent"
            onPress={() => navigation.dispatch(StackActions.popTo("Tabs", { screen: "Company" }))}
          />
        </StatusMessage>
      ) : (
        <SignInPrompt />
      )}
    </Page>
  );
}
