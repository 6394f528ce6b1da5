import type { ReactElement } from "react";
import { describeProblem } from "../../../domain/stockImport/stockPreview";
import { SummaryRow } from "../../components/controls/SummaryRow";
import { ReviewList, type ReviewSectionProps } from "./ReviewList";

export function ProblemSection({ plan, header }: ReviewSectionProps): ReactElement {
  return (
    <ReviewList
      header={header}
      hint="These rows are left out. Correct them in the file and import it again: nothing is doubled."
      items={plan.preview.problems}
      renderItem={(problem) => (
        <SummaryRow
          icon="alert-circle-outline"
          tone="error"
          label={`Row ${problem.rowNumber}`}
          description={describeProblem(problem)}
        />
      )}
    />
  );
}
