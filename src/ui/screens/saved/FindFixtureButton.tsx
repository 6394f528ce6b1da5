import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { RaisedButton } from "../../components/controls/RaisedButton";

export function FindFixtureButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <RaisedButton
      label="Find a fixture"
      variant="accent"
      onPress={() => navigation.navigate("Tabs", { screen: "Fixtures" })}
    />
  );
}
