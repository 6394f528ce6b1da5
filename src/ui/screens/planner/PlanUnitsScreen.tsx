import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { formatAddress, formatChannel } from "../../../domain/dmx/address";
import type { Plan } from "../../../domain/dmx/plan";
import { formatMode, formatUnitNumber } from "../../../domain/dmx/planLabels";
import { getEndAddress } from "../../../domain/dmx/unitLayout";
import { type CheckedUnit, listCheckedUnits } from "../../../domain/dmx/unitWarnings";
import { formatCount } from "../../../domain/format/numbers";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { Page } from "../../components/layout/Page";
import type { StackScreenProps } from "../../navigation/routes";
import { spacing } from "../../theme/theme";
import { ColumnList } from "./ColumnList";
import { PlanLoader } from "./PlanLoader";
import { PressableCard } from "./PressableCard";
import { WarningLine } from "./WarningLine";

function UnitCard({ unit }: { readonly unit: CheckedUnit }): ReactElement {
  const navigation = useNavigation();
  const { row, universe, address, warnings } = unit;
  const unitName = `${formatUnitNumber(unit)} · ${row.fixtureName}`;
  return (
    <PressableCard
      label={[unitName, formatAddress(unit), ...warnings].join(", ")}
      onPress={() =>
        navigation.navigate("DipSwitch", { address, universe, footprint: row.footprint, unitName })
      }
      style={styles.card}
    >
      <View style={styles.names}>
        <AppText variant="strong" numberOfLines={2}>
          {unitName}
        </AppText>
        <AppText variant="caption" tone="textSecondary">
          {[formatMode(row), row.position].filter(Boolean).join(" · ")}
        </AppText>
        {warnings.length > 0 && <WarningLine message={warnings.join(" · ")} />}
      </View>
      <View style={styles.address}>
        <AppText variant="figureHeading" tone={warnings.length > 0 ? "error" : "text"}>
          {formatAddress(unit)}
        </AppText>
        <AppText variant="figureCaption" tone="textSecondary">
          to {formatChannel(getEndAddress(address, row.footprint))}
        </AppText>
      </View>
      <Icon name="dip-switch" tone="link" />
    </PressableCard>
  );
}

function UnitsView({ plan, rowId }: { readonly plan: Plan; readonly rowId?: string }): ReactElement {
  const units = useMemo(
    () => listCheckedUnits(plan.rows).filter((unit) => rowId === undefined || unit.row.id === rowId),
    [plan.rows, rowId],
  );
  return (
    <Page title="Units" subtitle={plan.rows.find(({ id }) => id === rowId)?.fixtureName ?? plan.name}>
      <ColumnList
        data={units}
        keyExtractor={(unit) => String(unit.unitNumber)}
        renderItem={(unit) => <UnitCard unit={unit} />}
        header={
          <AppText variant="caption" tone="textSecondary">
            {formatCount(units.length, "unit")}. Tap one to see its DIP switches.
          </AppText>
        }
      />
    </Page>
  );
}

export function PlanUnitsScreen({ route }: StackScreenProps<"PlanUnits">): ReactElement {
  const { planId, rowId } = route.params;
  return <PlanLoader planId={planId}>{(plan) => <UnitsView plan={plan} rowId={rowId} />}</PlanLoader>;
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.sm },
  names: { flex: 1 },
  address: { alignItems: "flex-end" },
});
