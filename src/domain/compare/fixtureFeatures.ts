import type { Channel, DmxMode, FixtureDetail } from "../catalogue/fixture";
import { memoise } from "../memoise";

/**
 * What a fixture controls over DMX in at least one mode, as far as its channel names show.
 * Gobo wheels are not counted: "Rotating gobo" names a wheel on one fixture and a rotation on another.
 */
export interface FixtureFeatures {
  /** Such as "RGBW" and "CMY"; empty without colour mixing. */
  readonly colourSystems: readonly string[];
  readonly hasZoom: boolean;
  readonly hasIris: boolean;
  readonly hasGoboWheel: boolean;
  readonly hasPrism: boolean;
  readonly hasFraming: boolean;
  readonly has16BitMovement: boolean;
}

/** A channel that times or resets a feature is no evidence of the feature itself. */
const AUXILIARY = /\b(speed|time|timing|reset|auto|automatic)\b/;
const COLOUR_NAME = /\b(red|green|blue|white|amber|uv|lime|cyan|magenta|yellow)\b/g;
/** One channel that is additive or subtractive according to a setting on the fixture. */
const COMPLEMENTARY_PAIR = /\b(red cyan|green magenta|blue yellow)\b/;
const COLOUR_SELECTOR =
  /\b(gobos?|strobe|flash|presets?|macros?|effects?|point|tint|correction|temperature)\b/;
const EXTRA_EMITTERS = { white: "W", amber: "A", lime: "L", uv: "+UV" } as const;

const ZOOM = /\bzoom(ing)?\b/;
const IMAGE_ZOOM = /\b(prism|pattern|digital|size)\b/;
const GOBO = /\bgobo(s|wheel)?\b/;
const PRISM = /\b(roto)?prism[as]?\b/;
const FRAMING =
  /\bframing\b|\bblade (\d|up|down|left|right)\b|\bframe (\d|[lrtb]) (pos|rot)\b|\bshutter (frame|\d [ab]$|[a-d] (insertion|rotation))/;
const EMITTER_CONTROL = /\b(dimmer|strobe|red|green|blue|white)\b/;
const MOVEMENT = /\b(pan|tilt|[xy] (axis|motor)|(horizontal|vertical) movement)\b/;

/** Returns the words of `channel.function` in lower case, with digits split from letters. */
const getWords = memoise((channel: Channel): string =>
  (channel.function.toLowerCase().match(/[a-z]+|\d+/g) ?? []).join(" "),
);

function listControls(mode: DmxMode): string[] {
  return mode.channels.map(getWords).filter((words) => !AUXILIARY.test(words));
}

/** Returns the colours that have a channel of their own in `mode`. */
function findMixedColours(mode: DmxMode): Set<string> {
  const controls = listControls(mode).filter((words) => !COLOUR_SELECTOR.test(words));
  return new Set(
    controls.flatMap((words) => {
      const colours = words.match(COLOUR_NAME) ?? [];
      return colours.length === (COMPLEMENTARY_PAIR.test(words) ? 2 : 1) ? colours : [];
    }),
  );
}

/** Returns "RGB" and the letters of any further emitters among `colours`, or "" without all three. */
function formatAdditiveSystem(colours: ReadonlySet<string>): string {
  if (!["red", "green", "blue"].every((name) => colours.has(name))) return "";
  const extras = Object.entries(EXTRA_EMITTERS).filter(([name]) => colours.has(name));
  return `RGB${extras.map(([, letters]) => letters).join("")}`;
}

function listColourSystems(modes: readonly DmxMode[]): string[] {
  const colourSets = modes.map(findMixedColours);
  const [additiveSystem] = colourSets
    .map(formatAdditiveSystem)
    .sort((first, second) => second.length - first.length);
  const hasCmy = colourSets.some((colours) =>
    ["cyan", "magenta", "yellow"].every((name) => colours.has(name)),
  );
  return [...(additiveSystem ? [additiveSystem] : []), ...(hasCmy ? ["CMY"] : [])];
}

function isFineMovement(channel: Channel): boolean {
  const words = getWords(channel);
  const isFine = channel.resolution === "16bit_fine" || /\b(fine|lsb)\b/.test(words);
  return isFine && MOVEMENT.test(words) && !AUXILIARY.test(words);
}

export const deriveFeatures = memoise(({ modes, bodyShape }: FixtureDetail): FixtureFeatures => {
  const controls = [...new Set(modes.flatMap(listControls))];
  const hasControl = (pattern: RegExp, exclusion?: RegExp): boolean =>
    controls.some((words) => pattern.test(words) && !exclusion?.test(words));
  // A laser's "gobos" and "zoom" are drawn by its scanners.
  const hasOptics = bodyShape !== "laser";
  const colourSystems = listColourSystems(modes);
  const hasOnlyHueControl =
    colourSystems.length === 0 && hasControl(/\bhue\b/) && hasControl(/\bsaturation\b/);
  return {
    colourSystems: hasOnlyHueControl ? ["Hue and saturation"] : colourSystems,
    hasZoom: hasOptics && hasControl(ZOOM, IMAGE_ZOOM),
    hasIris: hasControl(/\biris\b/),
    hasGoboWheel: hasOptics && hasControl(GOBO),
    hasPrism: hasControl(PRISM),
    hasFraming: hasControl(FRAMING, EMITTER_CONTROL),
    has16BitMovement: modes.some((mode) => mode.channels.some(isFineMovement)),
  };
});
