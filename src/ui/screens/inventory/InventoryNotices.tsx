import type { ReactElement } from "react";
import { ConflictNotice } from "../../components/company/ConflictNotice";
import { QueueStatus } from "../../components/feedback/QueueStatus";

export function InventoryNotices(): ReactElement {
  return (
    <>
      <QueueStatus kind="inventory" isPendingHidden />
      <ConflictNotice />
    </>
  );
}
