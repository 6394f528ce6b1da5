import type { HistoryEntry, HistoryFilter } from "../../domain/inventory/history";
import { ObservableState } from "../../domain/state/ObservableState";
import type { CompanyService } from "../company/CompanyService";

export interface HistoryState {
  /** Newest first. */
  readonly entries: readonly HistoryEntry[];
  readonly status: "has_more" | "loading" | "failed" | "complete";
  readonly error?: unknown;
}

/** Reads a company's history page by page. It is not kept on the device. */
export class InventoryHistoryFeed {
  readonly state = new ObservableState<HistoryState>({ entries: [], status: "has_more" });

  constructor(
    private readonly companies: Pick<CompanyService, "send">,
    private readonly companyId: string,
    private readonly filter: HistoryFilter,
  ) {}

  /** Never rejects: a failure becomes the status `failed`, and the next call retries. */
  async loadNextPage(): Promise<void> {
    const { entries, status } = this.state.getSnapshot();
    if (status === "loading" || status === "complete") return;
    this.state.setSnapshot({ entries, status: "loading" });
    const { companyId } = this;
    const query = { ...this.filter, before: entries.at(-1)?.revision };
    try {
      const page = await this.companies.send(companyId, (http) =>
        http.GET("/companies/{companyId}/inventory/history", { params: { path: { companyId }, query } }),
      );
      this.state.setSnapshot({
        entries: [...entries, ...page.entries],
        status: page.nextCursor === null ? "complete" : "has_more",
      });
    } catch (error) {
      this.state.setSnapshot({ entries, status: "failed", error });
    }
  }
}
