import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SummaryRow } from "../components/controls/SummaryRow";
import { FieldError } from "../components/forms/FieldError";
import { useInventory } from "../hooks/useCompany";
import { spacing } from "../theme/theme";
import { useLocationDialogs } from "./useLocationDialogs";

interface LocationFieldProps {
  readonly label: string;
  /** Empty until a location is chosen. */
  readonly locationId: string;
  /** Without it the field is read-only. */
  readonly onChange?: (locationId: string) => void;
  readonly excludedLocationId?: string;
  readonly error?: string;
}

export function LocationField(props: LocationFieldProps): ReactElement {
  const { label, locationId, onChange, excludedLocationId, error } = props;
  const location = useInventory((view) => view.getLocation(locationId));
  const { chooseLocation } = useLocationDialogs();

  async function changeLocation(): Promise<void> {
    const chosenId = await chooseLocation({ title: label, excludedLocationId });
    if (chosenId !== null) onChange?.(chosenId);
  }

  return (
    <View style={styles.field}>
      <SummaryRow
        icon="map-marker-outline"
        label={label}
        value={location?.name ?? "Choose"}
        valueTone={location ? "text" : "link"}
        onPress={onChange && changeLocation}
      />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
