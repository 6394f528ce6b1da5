import type { ReactElement } from "react";
import type { FailedWrite } from "../../../app/queue/WriteQueue";
import { formatCount } from "../../../domain/format/numbers";
import { useAction } from "../../hooks/useAction";
import { useDialogs } from "../../hooks/useDialogs";
import { useItemCycle } from "../../hooks/useItemCycle";
import { useObservable } from "../../hooks/useObservable";
import { useServices } from "../../hooks/useServices";
import { TextButton } from "../controls/TextButton";
import { Notice } from "./Notice";

interface QueueStatusProps {
  /** Shows only the failed writes of this kind. */
  readonly kind?: string;
  /** For a screen that marks each pending item itself, where a notice would move the controls being tapped. */
  readonly isPendingHidden?: boolean;
}

/** The queued changes that are waiting for upload, and those that the server refused. */
export function QueueStatus({ kind, isPendingHidden = false }: QueueStatusProps): ReactElement {
  return (
    <>
      <FailedWriteNotice kind={kind} />
      {!isPendingHidden && <PendingWritesNotice />}
    </>
  );
}

function PendingWritesNotice(): ReactElement | null {
  const { writeQueue, sync } = useServices();
  const pendingCount = useObservable(writeQueue.state, (state) => state.pendingCount);
  const isOnline = useObservable(sync.isOnline);
  if (pendingCount === 0) return null;
  return (
    <Notice
      kind="warning"
      icon={isOnline ? "cloud-upload-outline" : "cloud-off-outline"}
      title={`${formatCount(pendingCount, "change")} waiting to upload`}
      message={`Saved on this device. ${isOnline ? "Rigbook keeps trying." : "Rigbook uploads when you reconnect."}`}
    />
  );
}

function FailedWriteNotice({ kind }: Pick<QueueStatusProps, "kind">): ReactElement | null {
  const { writeQueue } = useServices();
  const { confirmAction } = useDialogs();
  const failed = useObservable(writeQueue.state).failed.filter(
    (write) => write.kind === (kind ?? write.kind),
  );
  const { item: write, positionSuffix, showNext } = useItemCycle(failed);
  const retry = useAction(({ id }: FailedWrite) => writeQueue.retry(id));
  const discard = useAction(async ({ id, description }: FailedWrite) => {
    const message = `“${description}” will not be sent.`;
    if (
      await confirmAction({
        title: "Discard this change?",
        message,
        confirmLabel: "Discard",
        isDestructive: true,
      })
    )
      await writeQueue.discard(id);
  });
  if (!write) return null;
  return (
    <Notice kind="error" title={`Failed${positionSuffix}: ${write.description}`} message={write.reason}>
      {failed.length > 1 && (
        <TextButton label="Next" accessibilityLabel="Next failed change" onPress={showNext} />
      )}
      <TextButton label="Retry" onPress={() => retry.run(write)} />
      <TextButton label="Discard" tone="error" onPress={() => discard.run(write)} />
    </Notice>
  );
}
