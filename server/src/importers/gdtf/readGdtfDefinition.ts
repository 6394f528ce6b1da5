import type { FixtureDefinition } from "../definition.js";
import { ExpansionBudget } from "../ExpansionBudget.js";
import { ImportError } from "../ImportError.js";
import { assertWithinLimit, MAX_MODE_COUNT } from "../limits.js";
import type { Specifications } from "../specifications.js";
import { normalizeName } from "../text.js";
import { findChild, findChildren, listDescendants, type XmlElement } from "../xml.js";
import { readMode } from "./modes.js";

export interface GdtfDefinition extends FixtureDefinition {
  /** The name of the archive entry that holds the product picture. */
  readonly thumbnailFileName: string | null;
}

type Attributes = XmlElement["attributes"];

// Editors write these defaults whether or not the author knew the value, so they count as unknown.
const DEFAULT_BEAM_ANGLE_DEG = 25;
const DEFAULT_LAMP_TYPE = "Discharge";
const DEFAULT_PHYSICAL_TO = 1;

const CONNECTOR_NAMES = new Map([
  ["XLR3", "3-pin"],
  ["XLR5", "5-pin"],
  ["NAC3FCA", "powerCON"],
  ["NAC3FCB", "powerCON"],
  ["PowerconTRUE1", "powerCON TRUE1"],
  ["powerCONTRUE1TOP", "powerCON TRUE1 TOP"],
]);

function selectAttributes(elements: readonly XmlElement[], name: string): Attributes[] {
  return elements.filter((element) => element.name === name).map(({ attributes }) => attributes);
}

function formatConnectors(wiringObjects: readonly Attributes[]): string {
  const names = wiringObjects.map(({ ConnectorType: type = "" }) => CONNECTOR_NAMES.get(type) ?? type);
  return [...new Set(names)].filter(Boolean).join(" and ");
}

function readBeamAngles(elements: readonly XmlElement[]): number[] {
  const zoomAngles = selectAttributes(elements, "ChannelFunction")
    .filter(({ Attribute }) => Attribute === "Zoom")
    .flatMap(({ PhysicalFrom, PhysicalTo }) => [Number(PhysicalFrom), Number(PhysicalTo)])
    .filter((angle) => angle > DEFAULT_PHYSICAL_TO);
  if (zoomAngles.length > 0) return zoomAngles;
  return selectAttributes(elements, "Beam")
    .map(({ BeamAngle }) => Number(BeamAngle))
    .filter((angle) => angle !== DEFAULT_BEAM_ANGLE_DEG);
}

/** `Beam@PowerConsumption` is never read: it defaults to 1000. Models describe parts, so dimensions stay unknown. */
function readSpecifications(elements: readonly XmlElement[]): Specifications[] {
  const wiringObjects = selectAttributes(elements, "WiringObject");
  const consumers = wiringObjects.filter(({ ComponentType }) => ComponentType === "Consumer");
  return [
    {
      weightKg: Number(selectAttributes(elements, "Weight")[0]?.Value),
      beamAnglesDeg: readBeamAngles(elements),
      lightSource: selectAttributes(elements, "Beam").find(({ LampType }) => LampType !== DEFAULT_LAMP_TYPE)
        ?.LampType,
      dmxConnector: formatConnectors(wiringObjects.filter(({ SignalType }) => SignalType === "DMX512")),
      powerConnector: formatConnectors(consumers),
    },
    ...consumers.map(({ ElectricalPayLoad }) => ({ powerW: Number(ElectricalPayLoad) })),
    ...selectAttributes(elements, "PowerConsumption").map(({ Value }) => ({ powerW: Number(Value) })),
  ];
}

/** GDTF has no categories, so the libraries' are inferred from what the channels control. */
function inferCategories(elements: readonly XmlElement[]): string[] {
  const attributes = selectAttributes(elements, "LogicalChannel").map(({ Attribute = "" }) => Attribute);
  const hasAttribute = (pattern: RegExp): boolean => attributes.some((attribute) => pattern.test(attribute));
  if (hasAttribute(/^(Fog|Haze)\d/)) return ["Smoke"];
  if (hasAttribute(/^Pan$/) && hasAttribute(/^Tilt$/)) return ["Moving Head"];
  return hasAttribute(/^Color(Add|Sub)_/) ? ["Color Changer"] : [];
}

/** Some files repeat the manufacturer in the model name, which would keep them from merging with the libraries. */
function removeBrandPrefix(name: string, brand: string): string {
  return name.toLowerCase().startsWith(`${brand.toLowerCase()} `) ? name.slice(brand.length) : name;
}

export function readGdtfDefinition(root: XmlElement): GdtfDefinition {
  const fixtureType = findChild(root, "FixtureType");
  if (root.name !== "GDTF" || !fixtureType) {
    throw new ImportError(
      `not a GDTF description: expected <GDTF> with a <FixtureType>, found <${root.name}>`,
    );
  }
  const { Manufacturer = "", Name = "", LongName = "", Thumbnail } = fixtureType.attributes;
  const modeElements = findChildren(findChild(fixtureType, "DMXModes"), "DMXMode");
  assertWithinLimit(modeElements.length, MAX_MODE_COUNT, "the mode count");

  const geometries = findChild(fixtureType, "Geometries")?.children ?? [];
  const wheels = findChildren(findChild(fixtureType, "Wheels"), "Wheel");
  const context = {
    topLevelGeometries: new Map(geometries.map((geometry) => [geometry.attributes.Name, geometry])),
    wheels: new Map(wheels.map((wheel) => [wheel.attributes.Name, findChildren(wheel, "Slot")])),
    budget: new ExpansionBudget(),
  };
  const modes = modeElements.map((element) => readMode(element, context));
  const elements = listDescendants(fixtureType);

  return {
    source: "gdtf",
    brand: Manufacturer,
    name: removeBrandPrefix(Name, Manufacturer),
    aliases: ["", normalizeName(Name)].includes(normalizeName(LongName)) ? [] : [LongName],
    categories: inferCategories(elements),
    specifications: readSpecifications(elements),
    manuals: [],
    modes,
    warnings: modes.flatMap(({ warnings }) => warnings),
    thumbnailFileName: Thumbnail ? `${Thumbnail}.png` : null,
  };
}
