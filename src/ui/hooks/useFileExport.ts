import { useState } from "react";
import type { FileExport } from "../../device/adapters";
import { describePlanLimit } from "../../domain/dmx/planLabels";
import { PlanLimitError } from "../../domain/dmx/PlanLimitError";
import { createSafeFileName } from "../../domain/export/fileName";
import { useToast } from "../components/feedback/ToastProvider";
import { useServices } from "./useServices";

interface FileExporter {
  /** Builds the file and opens the share sheet. Never rejects; resolves to whether it succeeded. */
  readonly exportFile: (createExport: () => FileExport | Promise<FileExport>) => Promise<boolean>;
  readonly isExporting: boolean;
}

export function useFileExport(): FileExporter {
  const { sharing } = useServices().device;
  const showToast = useToast();
  const [isExporting, setIsExporting] = useState(false);

  async function exportFile(createExport: () => FileExport | Promise<FileExport>): Promise<boolean> {
    setIsExporting(true);
    try {
      const fileExport = await createExport();
      await sharing.shareFile({ ...fileExport, baseName: createSafeFileName(fileExport.baseName) });
      return true;
    } catch (error) {
      const message =
        error instanceof PlanLimitError
          ? describePlanLimit(error)
          : "Couldn't export the file. Nothing was lost. Try again.";
      showToast({ message, isError: true });
      return false;
    } finally {
      setIsExporting(false);
    }
  }

  return { exportFile, isExporting };
}
