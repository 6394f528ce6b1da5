import type { ReactElement } from "react";
import { Badge } from "../Badge";

export function PendingBadge(): ReactElement {
  return <Badge label="Pending" tone="accent" />;
}
