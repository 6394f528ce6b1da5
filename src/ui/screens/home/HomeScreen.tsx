import type { RouteProp } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { TabParamList } from "../../navigation/routes";
import { FixtureBrowser } from "./FixtureBrowser";

export function HomeScreen({ route }: { readonly route: RouteProp<TabParamList, "Fixtures"> }): ReactElement {
  return <FixtureBrowser brandRequest={route.params} />;
}
