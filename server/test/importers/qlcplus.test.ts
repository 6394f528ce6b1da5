import { describe, expect, it } from "vitest";
import {
  createQlcFile,
  createQlcMode,
  getCause,
  listChannelField,
  listRanges,
  parseFixture,
} from "./files.js";

const parseRecord = (options: Parameters<typeof createQlcFile>[0]) =>
  parseFixture(createQlcFile(options)).record;

const parseChannels = (channels: string, names: string[]) =>
  parseRecord({ channels, modes: createQlcMode(names) });

const POSITION_CHANNELS = `
  <Channel Name="Pan" Preset="PositionPan"/><Channel Name="Pan fine" Preset="PositionPanFine"/>
  <Channel Name="Tilt" Preset="PositionTilt"/><Channel Name="Y trim"><Group Byte="1">Tilt</Group></Channel>`;

describe("QLC+ channels", () => {
  it("orders the slots by Number, not by their position in the file", () => {
    const modes = `<Mode Name="2ch"><Channel Number="1">Pan</Channel><Channel Number="0">Tilt</Channel></Mode>`;
    expect(listChannelField(parseRecord({ channels: POSITION_CHANNELS, modes }), "function")).toEqual([
      "Tilt",
      "Pan",
    ]);
  });

  it("pairs coarse and fine channels that are not adjacent", () => {
    const record = parseChannels(POSITION_CHANNELS, ["Pan", "Tilt", "Pan fine", "Y trim"]);
    expect(listChannelField(record, "resolution")).toEqual([
      "16bit_coarse",
      "16bit_coarse",
      "16bit_fine",
      "16bit_fine",
    ]);
  });

  it("keeps a channel 8-bit in a mode without its fine byte", () => {
    const record = parseChannels(POSITION_CHANNELS, ["Pan", "Tilt", "Pan fine"]);
    expect(listChannelField(record, "resolution")).toEqual(["16bit_coarse", "8bit", "16bit_fine"]);
  });

  it("recognises an unflagged fine channel by its name", () => {
    const record = parseChannels(`<Channel Name="Zoom"/><Channel Name="Zoom (fine)"/>`, [
      "Zoom",
      "Zoom (fine)",
    ]);
    expect(listChannelField(record, "resolution")).toEqual(["16bit_coarse", "16bit_fine"]);
  });

  it("does not pair a wrongly flagged channel with its neighbour", () => {
    const channels = `<Channel Name="Dimmer"/><Channel Name="Strobe"><Group Byte="1">Shutter</Group></Channel>`;
    expect(listChannelField(parseChannels(channels, ["Dimmer", "Strobe"]), "resolution")?.[0]).toBe("8bit");
  });

  it("has a default value only where the file states one", () => {
    const record = parseChannels(`<Channel Name="Pan" Default="128"/><Channel Name="Tilt"/>`, [
      "Pan",
      "Tilt",
    ]);
    expect(listChannelField(record, "defaultValue")).toEqual([128, null]);
  });

  it("matches a channel name that contains a line break", () => {
    const record = parseChannels(`<Channel Name="Gobo&#10;wheel&#10;"/>`, ["Gobo\nwheel\n"]);
    expect(listChannelField(record, "function")).toEqual(["Gobo wheel"]);
  });

  it("refuses a mode that names an undefined channel", () => {
    expect(getCause(createQlcFile({ modes: createQlcMode(["Iris"]) }))).toContain('undefined channel "Iris"');
  });

  it("refuses a gap in the channel numbers", () => {
    const modes = `<Mode Name="Gap"><Channel Number="0">Dimmer</Channel><Channel Number="2">Dimmer</Channel></Mode>`;
    expect(getCause(createQlcFile({ modes }))).toBe('mode "Gap" has channel Number 2 where 1 is expected');
  });

  it("omits an empty mode with a warning", () => {
    const modes = createQlcMode(["Dimmer"]) + createQlcMode([], { name: "Empty" });
    const { record, warnings } = parseFixture(createQlcFile({ modes }));
    expect(record.modes).toHaveLength(1);
    expect(warnings).toEqual(['mode "Empty" is omitted: it has 0 channels, expected 1 to 512']);
  });
});

describe("QLC+ value ranges", () => {
  it("reads labels and colours from capabilities", () => {
    const channels = `<Channel Name="Colour">
      <Capability Min="9" Max="12" Preset="ColorDoubleMacro" Res1="#FF0000" Res2="#0000ff">red &amp; blue</Capability>
      <Capability Min="0" Max="8" Preset="GoboMacro" Res1="Others/open.svg">Open</Capability>
    </Channel>`;
    expect(listRanges(parseChannels(channels, ["Colour"]))).toEqual([
      "0-8 Open",
      "9-12 Red & blue #ff0000 #0000ff",
    ]);
  });

  it("labels a preset with its direction", () => {
    const record = parseChannels(`<Channel Name="Speed" Preset="SpeedPanTiltFastSlow"/>`, ["Speed"]);
    expect(listRanges(record)).toEqual(["0-255 Fast to slow"]);
  });

  it("drops a range that only repeats the channel's name", () => {
    const channels = `<Channel Name="Red"><Capability Min="0" Max="255">red</Capability></Channel>`;
    expect(parseChannels(channels, ["Red"]).valueRangeSets).toEqual([]);
  });

  it("stores a set once for the channels that share it", () => {
    const channels = ["A", "B"].map(
      (name) => `<Channel Name="${name}"><Capability Min="0" Max="9">Off</Capability></Channel>`,
    );
    expect(parseChannels(channels.join(""), ["A", "B"]).valueRangeSets).toHaveLength(1);
  });
});

describe("QLC+ specifications", () => {
  it("reads the fixture's Physical element", () => {
    const physical = `<Physical><Bulb Type="LED"/><Dimensions Weight="5.6" Width="302" Height="360" Depth="250"/>
      <Lens DegreesMin="11" DegreesMax="58"/><Technical PowerConsumption="260" DmxConnector="5-pin"/></Physical>`;
    expect(parseRecord({ physical })).toMatchObject({
      powerW: 260,
      weightKg: 5.6,
      widthMm: 302,
      heightMm: 360,
      depthMm: 250,
      beamAngleMinDeg: 11,
      beamAngleMaxDeg: 58,
      lightSource: "LED",
      dmxConnector: "5-pin",
    });
  });

  it("treats zeros and placeholders as unknown", () => {
    const physical = `<Physical><Bulb Type=""/><Dimensions Weight="0" Width="0" Height="0" Depth="0"/>
      <Technical PowerConsumption="0" DmxConnector="Other"/></Physical>`;
    expect(parseRecord({ physical })).toMatchObject({
      powerW: null,
      weightKg: null,
      widthMm: null,
      lightSource: null,
      dmxConnector: null,
    });
  });

  it("takes the highest power of the modes", () => {
    const modes = [100, 250, 180].map((power) =>
      createQlcMode(["Dimmer"], {
        name: `${power} W`,
        physical: `<Physical><Technical PowerConsumption="${power}"/></Physical>`,
      }),
    );
    expect(parseRecord({ modes: modes.join("") }).powerW).toBe(250);
  });

  it.each([
    ["Flood 600 IP65", "IP65"],
    ["Tube IP 20", "IP20"],
    ["Strip 65", null],
    ["Par IP 54x3W", null],
  ])("reads the IP rating of %s as %s", (name, ipRating) => {
    expect(parseRecord({ name }).ipRating).toBe(ipRating);
  });

  it("does not take a connector's rating for the fixture's", () => {
    const physical = `<Physical><Technical DmxConnector="3-pin IP65"/></Physical>`;
    expect(parseRecord({ physical }).ipRating).toBeNull();
  });
});
