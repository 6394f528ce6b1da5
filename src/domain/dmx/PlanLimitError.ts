export type PlanLimit = "rows" | "units" | "pdfUnits";

export class PlanLimitError extends Error {
  override readonly name = "PlanLimitError";

  constructor(
    readonly limit: PlanLimit,
    readonly maximum: number,
  ) {
    super(`The plan exceeds the "${limit}" limit of ${maximum}`);
  }
}
