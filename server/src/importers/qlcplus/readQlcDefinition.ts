import type { DefinitionMode, FixtureDefinition } from "../definition.js";
import { ImportError } from "../ImportError.js";
import { assertWithinLimit, MAX_FOOTPRINT, MAX_MODE_COUNT } from "../limits.js";
import type { Specifications } from "../specifications.js";
import { collapseWhitespace } from "../text.js";
import { findChild, findChildren, type XmlElement } from "../xml.js";
import { assignResolutions, type QlcChannel, readChannel } from "./channels.js";

function readSpecifications(physical: XmlElement | undefined): Specifications {
  const getAttributes = (name: string): XmlElement["attributes"] =>
    findChild(physical, name)?.attributes ?? {};
  const { Weight, Width, Height, Depth } = getAttributes("Dimensions");
  const { PowerConsumption, DmxConnector } = getAttributes("Technical");
  const { DegreesMin, DegreesMax } = getAttributes("Lens");
  return {
    powerW: Number(PowerConsumption),
    weightKg: Number(Weight),
    dimensionsMm: [Width, Height, Depth].map(Number),
    beamAnglesDeg: [DegreesMin, DegreesMax].map(Number),
    lightSource: getAttributes("Bulb").Type,
    dmxConnector: DmxConnector,
  };
}

function readMode(element: XmlElement, channelsByName: ReadonlyMap<string, QlcChannel>): DefinitionMode {
  const name = element.attributes.Name ?? "";
  const slots = findChildren(element, "Channel")
    .map(({ attributes, text }) => ({
      index: Number(attributes.Number),
      channelName: collapseWhitespace(text),
    }))
    .sort((left, right) => left.index - right.index);
  assertWithinLimit(slots.length, MAX_FOOTPRINT, `the channel count of mode "${name}"`);

  const channels = slots.map(({ index, channelName }, expectedIndex) => {
    // QLC+ closes a gap in the numbering, while the fixture may not, so the addresses would be a guess.
    if (index !== expectedIndex) {
      throw new ImportError(`mode "${name}" has channel Number ${index} where ${expectedIndex} is expected`);
    }
    const channel = channelsByName.get(channelName);
    if (!channel) throw new ImportError(`mode "${name}" refers to the undefined channel "${channelName}"`);
    return channel;
  });
  return { name, channels: assignResolutions(channels) };
}

export function readQlcDefinition(root: XmlElement): FixtureDefinition {
  if (root.name !== "FixtureDefinition") {
    throw new ImportError(`not a QLC+ fixture definition: the root element is <${root.name}>`);
  }
  // Reversed so that the first of two channels with one name wins, as it does in QLC+.
  const channels = findChildren(root, "Channel").map(readChannel).reverse();
  const channelsByName = new Map(channels.map((channel) => [channel.function, channel]));
  const modes = findChildren(root, "Mode");
  assertWithinLimit(modes.length, MAX_MODE_COUNT, "the mode count");

  return {
    source: "qlcplus",
    brand: findChild(root, "Manufacturer")?.text ?? "",
    name: findChild(root, "Model")?.text ?? "",
    aliases: [],
    categories: findChildren(root, "Type").map(({ text }) => text),
    specifications: [root, ...modes].map((element) => readSpecifications(findChild(element, "Physical"))),
    manuals: [],
    modes: modes.map((mode) => readMode(mode, channelsByName)),
    warnings: [],
  };
}
