import type { Channel, DmxMode, FixtureDetail } from "../../src/domain/catalogue/fixture";

/** A string is the function of a plain 8-bit channel. */
type ChannelInput = string | (Partial<Channel> & { function: string });

export function buildMode(channelInputs: readonly ChannelInput[], name = "Standard"): DmxMode {
  const channels = channelInputs.map((input, index): Channel => ({
    number: index + 1,
    defaultValue: null,
    resolution: "8bit",
    valueRanges: [],
    ...(typeof input === "string" ? { function: input } : input),
  }));
  return { id: `mode-${name}`, name, footprint: channels.length, channels };
}

export function buildFixture(name: string, overrides: Partial<FixtureDetail> = {}): FixtureDetail {
  const modes = overrides.modes ?? [buildMode(["Dimmer"])];
  return {
    id: `fixture-${name}`,
    brandId: "brand-test",
    brandName: "Test",
    name,
    aliases: [],
    type: "par",
    bodyShape: "par",
    powerW: null,
    footprints: modes.map((mode) => mode.footprint),
    thumbnailKey: null,
    weightKg: null,
    ipRating: null,
    widthMm: null,
    heightMm: null,
    depthMm: null,
    beamAngleMinDeg: null,
    beamAngleMaxDeg: null,
    lightSource: null,
    dmxConnector: null,
    powerConnector: null,
    source: "editor",
    media: [],
    ...overrides,
    modes,
  };
}
