import type { FixtureDefinition } from "../definition.js";
import { ExpansionBudget } from "../ExpansionBudget.js";
import { manualUrlSchema } from "../sourceRecord.js";
import type { Specifications } from "../specifications.js";
import { validateInput } from "../validation.js";
import { ChannelIndex } from "./ChannelIndex.js";
import { expandInsertBlock, readMatrix } from "./matrix.js";
import { oflFixtureSchema, type OflPhysical } from "./schema.js";

const CONNECTOR_DIRECTIONS = new Map([
  ["input only", "in"],
  ["output only", "out"],
  ["input and output", "in/out"],
]);

function readSpecifications(physical: OflPhysical = {}): Specifications {
  return {
    powerW: physical.power,
    weightKg: physical.weight,
    dimensionsMm: physical.dimensions,
    beamAnglesDeg: physical.lens?.degreesMinMax,
    lightSource: physical.bulb?.type,
    dmxConnector: physical.DMXconnector,
    powerConnector: Object.entries(physical.powerConnectors ?? {})
      .map(([connector, direction]) => `${connector} ${CONNECTOR_DIRECTIONS.get(direction) ?? direction}`)
      .join(", "),
  };
}

export function readOflDefinition(json: unknown, brand: string): FixtureDefinition {
  const fixture = validateInput(oflFixtureSchema, json, "Open Fixture Library fixture");
  const budget = new ExpansionBudget();
  const matrix = readMatrix(fixture.matrix, budget);
  const channelIndex = new ChannelIndex(fixture, matrix, budget);
  const links = fixture.links?.manual ?? [];
  const isValidUrl = (url: string): boolean => manualUrlSchema.safeParse(url).success;

  return {
    source: "ofl",
    brand,
    name: fixture.name,
    aliases: [],
    categories: fixture.categories,
    specifications: [fixture, ...fixture.modes].map(({ physical }) => readSpecifications(physical)),
    manuals: links
      .filter(isValidUrl)
      .map((url, index) => ({ title: index === 0 ? "Manual" : `Manual ${index + 1}`, url })),
    modes: fixture.modes.map(({ name, channels }) => ({
      name,
      channels: channelIndex.resolveChannels(
        channels.flatMap((entry) =>
          entry === null || typeof entry === "string" ? [entry] : expandInsertBlock(entry, matrix, budget),
        ),
      ),
    })),
    warnings: links
      .filter((url) => !isValidUrl(url))
      .map((url) => `manual link "${url}" is not an http(s) URL`),
  };
}
