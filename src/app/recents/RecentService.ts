import { z } from "zod";
import type { DeviceAdapters } from "../../device/adapters";
import { fixtureSummarySchema } from "../../domain/catalogue/favourite";
import type { FixtureSummary } from "../../domain/catalogue/fixture";
import type { Observable } from "../../domain/state/ObservableState";
import type { DocumentStorage } from "../../storage/DocumentStorage";
import { StoredDocument } from "../../storage/StoredDocument";

const MAX_RECENT_COUNT = 100;

const recentViewSchema = z.object({ fixture: fixtureSummarySchema, viewedAt: z.iso.datetime() }).readonly();
export type RecentView = z.infer<typeof recentViewSchema>;

/** The fixtures last opened on this device, newest first. */
export class RecentService {
  readonly state: Observable<readonly RecentView[]>;
  private readonly document: StoredDocument<readonly RecentView[]>;

  constructor(
    private readonly device: Pick<DeviceAdapters, "getTime">,
    documents: DocumentStorage,
  ) {
    this.document = new StoredDocument<readonly RecentView[]>(documents, {
      key: "recents",
      schemaVersion: 1,
      schema: z.array(recentViewSchema),
      initialValue: [],
      userDataLabel: "recent fixtures",
    });
    this.state = this.document;
  }

  load(): Promise<void> {
    return this.document.load();
  }

  recordView(fixture: FixtureSummary): Promise<void> {
    const viewedAt = new Date(this.device.getTime()).toISOString();
    // Parsing drops the modes and media of a FixtureDetail.
    return this.insertView(recentViewSchema.parse({ fixture, viewedAt }), 0);
  }

  /** Puts `view` at `index`, replacing an earlier view of the same fixture. */
  insertView(view: RecentView, index: number): Promise<void> {
    return this.document.update((views) => {
      const others = views.filter(({ fixture }) => fixture.id !== view.fixture.id);
      return [...others.slice(0, index), view, ...others.slice(index)].slice(0, MAX_RECENT_COUNT);
    });
  }

  removeView(fixtureId: string): Promise<void> {
    return this.document.update((views) => views.filter(({ fixture }) => fixture.id !== fixtureId));
  }

  clearHistory(): Promise<void> {
    return this.document.update(() => []);
  }
}
