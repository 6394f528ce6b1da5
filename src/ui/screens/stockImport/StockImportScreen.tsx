import { type ReactElement, useState } from "react";
import type { ImportSummary, StockPreview } from "../../../domain/stockImport/stockPreview";
import { CompanyGuard } from "../../components/company/CompanyGuard";
import type { StackScreenProps } from "../../navigation/routes";
import { FileStep } from "./FileStep";
import { ResultStep } from "./ResultStep";
import { ReviewStep } from "./ReviewStep";

export function StockImportScreen({ route }: StackScreenProps<"StockImport">): ReactElement {
  const { companyId } = route.params;
  const [preview, setPreview] = useState<StockPreview | null>(null);
  const [summary, setSummary] = useState<ImportSummary | null>(null);

  function renderStep(): ReactElement {
    if (summary) return <ResultStep summary={summary} />;
    if (!preview) return <FileStep companyId={companyId} onPreview={setPreview} />;
    return (
      <ReviewStep
        companyId={companyId}
        preview={preview}
        onImported={setSummary}
        onRestart={() => setPreview(null)}
      />
    );
  }

  return (
    <CompanyGuard companyId={companyId} title="Import stock">
      {renderStep}
    </CompanyGuard>
  );
}
