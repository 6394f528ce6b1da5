import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { TextButton } from "../../components/controls/TextButton";
import { Card } from "../../components/layout/Card";
import { Page } from "../../components/layout/Page";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { useAction } from "../../hooks/useAction";
import { useServices } from "../../hooks/useServices";
import { spacing } from "../../theme/theme";

const SOURCES = [
  {
    name: "Open Fixture Library",
    copyright: "© Florian Edelmann, Felix Edelmann and the Open Fixture Library contributors",
    projectUrl: "https://github.com/OpenLightingProject/open-fixture-library",
    licence: "MIT licence",
    licenceUrl: "https://github.com/OpenLightingProject/open-fixture-library/blob/master/LICENSE",
  },
  {
    name: "Q Light Controller Plus (QLC+)",
    copyright: "© Heikki Junnila, Massimo Callegari and the QLC+ contributors",
    projectUrl: "https://github.com/mcallegari/qlcplus",
    licence: "Apache licence 2.0",
    licenceUrl: "https://www.apache.org/licenses/LICENSE-2.0",
  },
] as const;

export function DataCreditsScreen(): ReactElement {
  const openUrl = useAction(useServices().device.openUrl);
  return (
    <Page title="Data credits">
      <ScrollContent>
        <AppText>
          The catalogue is built from the fixture definitions of two open projects, with additions from GDTF
          files and Rigbook&apos;s editors. Each fixture names its source.
        </AppText>
        {SOURCES.map(({ name, copyright, projectUrl, licence, licenceUrl }) => (
          <Card key={name} style={styles.card}>
            <AppText role="heading" variant="heading">
              {name}
            </AppText>
            <AppText tone="textSecondary">{copyright}</AppText>
            <View style={styles.links}>
              <TextButton
                icon="open-in-new"
                label="Project"
                accessibilityLabel={`Project: ${name}`}
                onPress={() => openUrl.run(projectUrl)}
              />
              <TextButton icon="scale-balance" label={licence} onPress={() => openUrl.run(licenceUrl)} />
            </View>
          </Card>
        ))}
        <AppText variant="caption" tone="textSecondary">
          A figure that no source gives reads “Not listed”. Check anything critical, such as a rigging load,
          against the manufacturer&apos;s manual.
        </AppText>
        <AppText variant="caption" tone="textSecondary">
          Brand and product names belong to their owners. Neither they nor these projects endorse Rigbook.
        </AppText>
      </ScrollContent>
    </Page>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
  links: { flexDirection: "row", flexWrap: "wrap", marginLeft: -spacing.md },
});
