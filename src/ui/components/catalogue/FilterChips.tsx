import { memo, type ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { FIXTURE_TYPES } from "../../../domain/catalogue/fixture";
import { FIXTURE_TYPE_LABELS } from "../../../domain/catalogue/labels";
import { footprintTextSchema } from "../../../domain/dmx/addressForms";
import { formatCount } from "../../../domain/format/numbers";
import { formatPowerRange, type PowerRange, type SearchFilters } from "../../../domain/search/filters";
import { useKnownBrands } from "../../hooks/useBrandListing";
import { useDialogs } from "../../hooks/useDialogs";
import { spacing } from "../../theme/theme";
import { Chip } from "../controls/Chip";
import { PowerFilterDialog } from "./PowerFilterDialog";

const TYPE_OPTIONS = FIXTURE_TYPES.map((type) => ({ value: type, label: FIXTURE_TYPE_LABELS[type] }));

interface FilterChipProps<T> {
  readonly name: string;
  /** Null while the filter is off. */
  readonly valueLabel: string | null;
  /** Resolves to null when the user chooses nothing. */
  readonly chooseValue: () => Promise<T | null>;
  readonly onChange: (value: T | null) => void;
}

/** Asks for a value while the filter is off, and clears the filter while it is on. */
function FilterChip<T>({ name, valueLabel, chooseValue, onChange }: FilterChipProps<T>): ReactElement {
  return valueLabel === null ? (
    <Chip
      label={name}
      accessibilityLabel={`Filter by ${name.toLowerCase()}`}
      trailingIcon="chevron-down"
      onPress={() => void chooseValue().then((value) => value !== null && onChange(value))}
    />
  ) : (
    <Chip
      isSelected
      label={valueLabel}
      accessibilityLabel={`${valueLabel}, clear ${name.toLowerCase()} filter`}
      trailingIcon="close"
      onPress={() => onChange(null)}
    />
  );
}

interface FilterChipsProps {
  readonly filters: SearchFilters;
  readonly onChange: (filters: SearchFilters) => void;
}

export const FilterChips = memo(function FilterChips({ filters, onChange }: FilterChipsProps): ReactElement {
  const { chooseOption, promptValue, showDialog } = useDialogs();
  const brands = useKnownBrands();
  const brandName = brands?.find(({ id }) => id === filters.brandId)?.name ?? "Unlisted brand";

  const chooseBrand = (): Promise<string | null> =>
    chooseOption({
      title: "Filter by brand",
      options: (brands ?? []).map(({ id, name, aliases, fixtureCount }) => ({
        value: id,
        label: name,
        keywords: aliases,
        detail: formatCount(fixtureCount, "fixture"),
      })),
    });

  const promptFootprint = (): Promise<number | null> =>
    promptValue({
      title: "Filter by footprint",
      field: {
        label: "Number of channels",
        hint: "Finds fixtures that have a mode with exactly this many channels.",
        inputMode: "numeric",
      },
      schema: footprintTextSchema,
      confirmLabel: "Apply",
    });

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.frame}
      contentContainerStyle={styles.chips}
    >
      <FilterChip
        name="Type"
        valueLabel={filters.type && FIXTURE_TYPE_LABELS[filters.type]}
        chooseValue={() => chooseOption({ title: "Filter by type", options: TYPE_OPTIONS })}
        onChange={(type) => onChange({ ...filters, type })}
      />
      {brands && (
        <FilterChip
          name="Brand"
          valueLabel={filters.brandId && brandName}
          chooseValue={chooseBrand}
          onChange={(brandId) => onChange({ ...filters, brandId })}
        />
      )}
      <FilterChip
        name="Power"
        valueLabel={filters.power && formatPowerRange(filters.power)}
        chooseValue={() => showDialog<PowerRange>((close) => <PowerFilterDialog onClose={close} />)}
        onChange={(power) => onChange({ ...filters, power })}
      />
      <FilterChip
        name="Footprint"
        valueLabel={filters.footprint === null ? null : formatCount(filters.footprint, "channel")}
        chooseValue={promptFootprint}
        onChange={(footprint) => onChange({ ...filters, footprint })}
      />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  frame: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
