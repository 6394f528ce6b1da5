import { type ReactElement, useEffect, useRef, useState } from "react";
import type { PickedFile } from "../../../device/adapters";
import { formatNumber } from "../../../domain/format/numbers";
import {
  MAX_FILE_MEGABYTES,
  MAX_FILE_ROW_COUNT,
  type StockPreview,
} from "../../../domain/stockImport/stockPreview";
import { ApiError, getRefusalCode } from "../../../protocol/ApiError";
import { AppText } from "../../components/AppText";
import { RaisedButton } from "../../components/controls/RaisedButton";
import { SummaryRow } from "../../components/controls/SummaryRow";
import { TextButton } from "../../components/controls/TextButton";
import { Notice } from "../../components/feedback/Notice";
import { LoadingMessage } from "../../components/feedback/StatusMessage";
import { actionBarStyles } from "../../components/layout/ActionBar";
import { Page } from "../../components/layout/Page";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { SectionHeading } from "../../components/layout/SectionHeading";
import { useAction } from "../../hooks/useAction";
import { useObservable } from "../../hooks/useObservable";
import { useServices } from "../../hooks/useServices";
import { describeImportError } from "./importErrors";

interface FileStepProps {
  readonly companyId: string;
  readonly onPreview: (preview: StockPreview) => void;
}

export function FileStep({ companyId, onPreview }: FileStepProps): ReactElement {
  const { stockImport, sync } = useServices();
  const isOnline = useObservable(sync.isOnline);
  const [uploadingFileName, setUploadingFileName] = useState<string | null>(null);
  const [failure, setFailure] = useState<{ file: PickedFile; error: unknown } | null>(null);
  const upload = useRef<AbortController | null>(null);
  useEffect(() => () => upload.current?.abort(), []);

  async function uploadFile(file: PickedFile): Promise<void> {
    const controller = new AbortController();
    upload.current = controller;
    setFailure(null);
    setUploadingFileName(file.name);
    try {
      onPreview(await stockImport.previewFile(companyId, file, controller.signal));
    } catch (error) {
      if (controller.signal.aborted) return;
      setFailure({ file, error });
      setUploadingFileName(null);
    }
  }

  function cancelUpload(): void {
    upload.current?.abort();
    setUploadingFileName(null);
  }

  const chooseFile = useAction(async () => {
    const file = await stockImport.pickFile();
    if (file) await uploadFile(file);
  });

  if (uploadingFileName !== null) {
    return (
      <Page
        title="Import stock"
        footer={
          <RaisedButton
            label="Cancel"
            variant="neutral"
            onPress={cancelUpload}
            style={actionBarStyles.button}
          />
        }
      >
        <LoadingMessage label={`Reading ${uploadingFileName}…`} />
      </Page>
    );
  }
  const canRetry = failure?.error instanceof ApiError && getRefusalCode(failure.error) === null;
  return (
    <Page
      title="Import stock"
      footer={
        <RaisedButton
          label="Choose a file"
          icon="file-table-outline"
          variant="accent"
          isDisabled={!isOnline}
          onPress={chooseFile.run}
          style={actionBarStyles.button}
        />
      }
    >
      <ScrollContent tabIndex={0}>
        {!isOnline && (
          <Notice
            kind="warning"
            icon="cloud-off-outline"
            title="Available when online"
            message="Importing a stock list needs a connection."
          />
        )}
        {failure && (
          <Notice
            kind="error"
            title={`Couldn't read ${failure.file.name}`}
            message={describeImportError(failure.error)}
          >
            {canRetry && <TextButton label="Try again" onPress={() => uploadFile(failure.file)} />}
          </Notice>
        )}
        <AppText role="heading" variant="title">
          Start from your spreadsheet
        </AppText>
        <AppText tone="textSecondary">
          Choose a CSV or Excel (XLSX) file. You check every match first, and nothing changes until you
          confirm.
        </AppText>
        <SectionHeading title="Columns, in any order" />
        <SummaryRow
          icon="spotlight-beam"
          label="Fixture"
          description="Or Model, Product, Item"
          value="Required"
          valueTone="accent"
        />
        <SummaryRow
          icon="counter"
          label="Quantity"
          description="Or Qty, Count, Stock"
          value="Required"
          valueTone="accent"
        />
        <SummaryRow
          icon="map-marker-outline"
          label="Location"
          description="Or Warehouse, Site, Room"
          value="Optional"
        />
        <SummaryRow icon="tag-outline" label="Brand" description="Or Manufacturer, Make" value="Optional" />
        <SummaryRow
          icon="note-text-outline"
          label="Notes"
          description="Or Comments, Remarks"
          value="Optional"
        />
        <AppText variant="caption" tone="textSecondary">
          {`Up to ${formatNumber(MAX_FILE_ROW_COUNT)} rows and ${MAX_FILE_MEGABYTES} MB. The file's quantities replace the present ones, so importing it twice doubles nothing.`}
        </AppText>
      </ScrollContent>
    </Page>
  );
}
