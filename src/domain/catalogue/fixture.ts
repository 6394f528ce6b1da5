export const FIXTURE_TYPES = [
  "moving_head",
  "wash",
  "spot",
  "beam",
  "profile",
  "par",
  "led_bar",
  "strobe",
  "other",
] as const;
export type FixtureType = (typeof FIXTURE_TYPES)[number];

/** Selects the illustration of a fixture that has no photo. */
export const BODY_SHAPES = [
  "moving_spot",
  "moving_beam",
  "moving_wash",
  "scanner",
  "profile",
  "fresnel",
  "par",
  "bar",
  "panel",
  "strobe",
  "blinder",
  "laser",
  "hazer",
  "dimmer",
  "effect",
] as const;
export type BodyShape = (typeof BODY_SHAPES)[number];

export const FIXTURE_SOURCES = ["editor", "gdtf", "ofl", "qlcplus"] as const;
export type FixtureSource = (typeof FIXTURE_SOURCES)[number];

export const CHANNEL_RESOLUTIONS = ["8bit", "16bit_coarse", "16bit_fine"] as const;
export type ChannelResolution = (typeof CHANNEL_RESOLUTIONS)[number];

/** The fields that lists and search need. A null figure is one that no source lists. */
export interface FixtureSummary {
  readonly id: string;
  readonly brandId: string;
  readonly brandName: string;
  readonly name: string;
  readonly aliases: readonly string[];
  readonly type: FixtureType;
  readonly bodyShape: BodyShape;
  readonly powerW: number | null;
  /** Distinct mode footprints in ascending order. */
  readonly footprints: readonly number[];
  /** File key of the first photo's thumbnail. */
  readonly thumbnailKey: string | null;
}

/** An inclusive span of 8-bit DMX values. */
export interface ValueRange {
  readonly from: number;
  readonly to: number;
  readonly label: string;
  /** `#rrggbb` values; empty when the range selects no colour. */
  readonly colours: readonly string[];
}

export interface Channel {
  /** 1-based slot within the mode. */
  readonly number: number;
  readonly function: string;
  readonly defaultValue: number | null;
  readonly resolution: ChannelResolution;
  readonly valueRanges: readonly ValueRange[];
}

export interface DmxMode {
  readonly id: string;
  readonly name: string;
  readonly footprint: number;
  readonly channels: readonly Channel[];
}

/** A photo or manual. A manual known only by URL has `sourceUrl` and a null `fileKey`. */
export interface Media {
  readonly id: string;
  readonly kind: "photo" | "manual";
  readonly title: string;
  readonly fileKey: string | null;
  readonly bytes: number | null;
  readonly thumbnailKey: string | null;
  readonly thumbnailBytes: number | null;
  readonly sourceUrl: string | null;
}

export interface FixtureDetail extends FixtureSummary {
  readonly weightKg: number | null;
  readonly ipRating: string | null;
  readonly widthMm: number | null;
  readonly heightMm: number | null;
  readonly depthMm: number | null;
  readonly beamAngleMinDeg: number | null;
  readonly beamAngleMaxDeg: number | null;
  readonly lightSource: string | null;
  readonly dmxConnector: string | null;
  readonly powerConnector: string | null;
  /** The source that supplied the modes. */
  readonly source: FixtureSource;
  readonly modes: readonly DmxMode[];
  readonly media: readonly Media[];
}
