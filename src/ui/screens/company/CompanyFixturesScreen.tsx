import type { ReactElement } from "react";
import { CompanyGuard } from "../../components/company/CompanyGuard";
import { RaisedButton } from "../../components/controls/RaisedButton";
import { StatusMessage } from "../../components/feedback/StatusMessage";
import { Page } from "../../components/layout/Page";
import { useInventory } from "../../hooks/useCompany";
import type { StackScreenProps } from "../../navigation/routes";
import { FixtureBrowser } from "../home/FixtureBrowser";

const TITLE = "Our fixtures";

/** The company view: the catalogue's search, limited to the fixtures that the company owns. */
export function CompanyFixturesScreen({
  navigation,
  route,
}: StackScreenProps<"CompanyFixtures">): ReactElement {
  const { companyId } = route.params;
  const fixtureIds = useInventory((view) => view.getOwnedFixtureIds());
  return (
    <CompanyGuard companyId={companyId} title={TITLE}>
      {(company) => (
        <Page title={TITLE} subtitle={company.name}>
          {fixtureIds.size > 0 ? (
            <FixtureBrowser fixtureIds={fixtureIds} />
          ) : (
            <StatusMessage
              icon="spotlight-beam"
              title="No fixtures in stock"
              message="The fixtures in the company's inventory appear here, with their quantities."
            >
              <RaisedButton
                label="Open the inventory"
                variant="accent"
                onPress={() => navigation.navigate("Inventory", { companyId })}
              />
            </StatusMessage>
          )}
        </Page>
      )}
    </CompanyGuard>
  );
}
