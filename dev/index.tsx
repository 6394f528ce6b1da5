import { registerRootComponent } from "expo";
import { RigbookApp } from "../src/ui/RigbookApp";
import { createBrowserAdapters } from "./browser/createBrowserAdapters";

void createBrowserAdapters().then((device) => registerRootComponent(() => <RigbookApp device={device} />));
