import { format } from "date-fns/format";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Plan } from "../../../domain/dmx/plan";
import { analysePlan } from "../../../domain/dmx/planAnalysis";
import { summariseAddressErrors } from "../../../domain/dmx/planLabels";
import { formatCount } from "../../../domain/format/numbers";
import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/controls/IconButton";
import { colours, radii, spacing } from "../../theme/theme";
import { ColumnList } from "./ColumnList";
import { PressableCard } from "./PressableCard";
import { UniverseBar } from "./universes/UniverseBar";
import { WarningLine } from "./WarningLine";

const MAX_BAR_COUNT = 4;

interface PlanListProps {
  readonly plans: readonly Plan[];
  readonly selectedId?: string;
  readonly header?: ReactNode;
  readonly onSelect: (plan: Plan) => void;
  readonly onShowMenu?: (plan: Plan) => void;
}

export function PlanList({ plans, selectedId, header, onSelect, onShowMenu }: PlanListProps): ReactElement {
  function renderPlan(plan: Plan): ReactElement {
    const analysis = analysePlan(plan.rows);
    const { unitCount, universeCount } = analysis.totals;
    const summary =
      unitCount === 0
        ? "No fixtures yet"
        : `${formatCount(unitCount, "fixture")} · ${formatCount(universeCount, "universe")}`;
    const errorSummary = summariseAddressErrors(analysis);
    const isSelected = plan.id === selectedId;
    return (
      <View style={[styles.item, isSelected && styles.selectedItem]}>
        <PressableCard
          label={[plan.name, summary, errorSummary, isSelected && "open"].filter(Boolean).join(", ")}
          onPress={() => onSelect(plan)}
          style={styles.card}
        >
          <AppText variant="heading" numberOfLines={2}>
            {plan.name}
          </AppText>
          <AppText variant="caption" tone="textSecondary">
            {summary} · {format(new Date(plan.updatedAt), "d\u00A0MMM\u00A0yyyy")}
          </AppText>
          {errorSummary && <WarningLine message={errorSummary} />}
          {unitCount > 0 && (
            <View style={styles.bars}>
              {analysis.universeMaps.slice(0, MAX_BAR_COUNT).map((map) => (
                <UniverseBar key={map.universe} map={map} height={spacing.xs} />
              ))}
            </View>
          )}
        </PressableCard>
        {onShowMenu && (
          <IconButton
            icon="dots-vertical"
            tone="textSecondary"
            label={`Options for ${plan.name}`}
            onPress={() => onShowMenu(plan)}
          />
        )}
      </View>
    );
  }

  return <ColumnList data={plans} keyExtractor={(plan) => plan.id} renderItem={renderPlan} header={header} />;
}

const styles = StyleSheet.create({
  item: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderColor: colours.surface,
    borderRadius: radii.card,
    backgroundColor: colours.surface,
  },
  selectedItem: { borderColor: colours.accent },
  card: { flex: 1, gap: spacing.xs },
  bars: { gap: spacing.xs, paddingTop: spacing.xs },
});
