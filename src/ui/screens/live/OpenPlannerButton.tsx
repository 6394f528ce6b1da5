import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { RaisedButton } from "../../components/controls/RaisedButton";

export function OpenPlannerButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <RaisedButton
      label="Open Planner"
      variant="accent"
      onPress={() => navigation.navigate("Tabs", { screen: "Planner" })}
    />
  );
}
