import type { Channel, DmxMode, FixtureDetail } from "../catalogue/fixture";

/** What a fixture controls over DMX in at least one mode, as far as its channel names show. */
export interface FixtureFeatures {
  /** Such as "CMY" or "RGBW"; null without colour mixing. */
  readonly colourMixing: string | null;
  readonly hasZoom: boolean;
  readonly hasIris: boolean;
  readonly hasGobos: boolean;
  /** Null when the channel names do not determine a count. */
  readonly goboWheelCount: number | null;
  readonly hasPrism: boolean;
  readonly hasFraming: boolean;
  readonly movementAxes: readonly ("pan" | "tilt")[];
  readonly has16BitMovement: boolean;
}

/** A channel that times, resets or sequences a feature is no evidence of the feature itself. */
const AUXILIARY = /\b(speed|time|timing|reset|macros?|auto|automatic|program(me)?s?)\b/;
const COLOUR_WORD = /\b(red|green|blue|white|amber|uv|lime|indigo|cyan|magenta|yellow)\b/g;
const COLOUR_SELECTOR = /\b(gobos?|laser|strobe|flash|preset|effects?|point|tint|mode|temperature)\b/;
const EXTRA_EMITTERS = { white: "W", amber: "A", lime: "L", uv: "UV" } as const;

const ZOOM = /\bzoom(ing)?\b/;
const IMAGE_ZOOM = /\b(prism|pattern|digital|size)\b/;
const GOBO = /\bgobo(s|wheel)?\b/;
const GOBO_SELECTOR =
  /^((static|fixed|rotating|rotation|rotatable|rot|glass|metal) )*gobo(s|wheel)?( (wheel|\d|change|select|selection|static|fixed|rotating|gobos|glass))*( gobo shake)?$/;
const FRAMING =
  /\bframing\b|\bblade (\d|up|down|left|right|system|assembly)\b|\bframe (\d|[lrtb]) (pos|rot)\b|\bshutter (frame|\d [ab]$|[a-d] (insertion|in out))/;
const LIGHT_CONTROL = /\b(dimmer|strobe|red|green|blue|white)\b/;

/** Returns the words of `channel.function` in lower case, with digits split from letters. */
function getWords(channel: Channel): string {
  return (channel.function.toLowerCase().match(/[a-z]+|\d+/g) ?? []).join(" ");
}

function listControls(mode: DmxMode): string[] {
  return mode.channels
    .filter((channel) => channel.resolution !== "16bit_fine")
    .map(getWords)
    .filter((words) => !AUXILIARY.test(words));
}

/** Returns the colours that have a channel of their own; "Red/Cyan" counts as red. */
function listMixedColours(controls: readonly string[]): Set<string> {
  const colours = new Set<string>();
  for (const words of controls.filter((control) => !COLOUR_SELECTOR.test(control))) {
    const [colour, ...otherColours] = words
      .replace(/red cyan|green magenta|blue yellow/, (pair) => pair.split(" ")[0] ?? pair)
      .match(COLOUR_WORD) ?? [null];
    if (colour !== null && otherColours.length === 0) colours.add(colour);
  }
  return colours;
}

function getColourMixing(controls: readonly string[]): string | null {
  const colours = listMixedColours(controls);
  const hasColours = (...names: string[]): boolean => names.every((name) => colours.has(name));
  if (hasColours("red", "green", "blue")) {
    // An LED fixture can emulate CMY in another mode, so RGB takes precedence.
    const extras = Object.entries(EXTRA_EMITTERS).filter(([name]) => colours.has(name));
    return `RGB${extras.map(([name, letter]) => (name === "uv" ? `+${letter}` : letter)).join("")}`;
  }
  if (hasColours("cyan", "magenta", "yellow")) return "CMY";
  const hasControl = (pattern: RegExp): boolean => controls.some((words) => pattern.test(words));
  return hasControl(/\bhue\b/) && hasControl(/\bsaturation\b/) ? "Hue and saturation" : null;
}

function countAxisChannels(mode: DmxMode, axis: string): number {
  return listControls(mode).filter((words) => words.split(" ").includes(axis)).length;
}

function hasFineChannel(mode: DmxMode, axis: string): boolean {
  return mode.channels.some((channel) => {
    const words = getWords(channel);
    const isFine = channel.resolution === "16bit_fine" || /\b(fine|lsb)\b/.test(words);
    return isFine && words.split(" ").includes(axis) && !AUXILIARY.test(words);
  });
}

/** Counts wheels only on a single moving head, where each selection channel is another wheel. */
function countGoboWheels(fixture: FixtureDetail): number | null {
  if (fixture.modes.some((mode) => countAxisChannels(mode, "pan") !== 1)) return null;
  const counts = fixture.modes.map(
    (mode) => listControls(mode).filter((words) => GOBO_SELECTOR.test(words)).length,
  );
  return Math.max(0, ...counts) || null;
}

export function deriveFeatures(fixture: FixtureDetail): FixtureFeatures {
  const controls = [...new Set(fixture.modes.flatMap(listControls))];
  const hasControl = (pattern: RegExp, exclusion?: RegExp): boolean =>
    controls.some((words) => pattern.test(words) && !exclusion?.test(words));
  // A laser's "gobos" and "zoom" are drawn by its scanners.
  const hasOptics = fixture.bodyShape !== "laser";
  const hasGobos = hasOptics && hasControl(GOBO);
  const movementAxes = (["pan", "tilt"] as const).filter((axis) =>
    fixture.modes.some((mode) => countAxisChannels(mode, axis) > 0),
  );
  return {
    colourMixing: getColourMixing(controls),
    hasZoom: hasOptics && hasControl(ZOOM, IMAGE_ZOOM),
    hasIris: hasControl(/\biris\b/),
    hasGobos,
    goboWheelCount: hasGobos ? countGoboWheels(fixture) : null,
    hasPrism: hasControl(/\b(roto)?prism[as]?\b/),
    hasFraming: hasControl(FRAMING, LIGHT_CONTROL),
    movementAxes,
    has16BitMovement:
      movementAxes.length > 0 &&
      fixture.modes.some((mode) => movementAxes.every((axis) => hasFineChannel(mode, axis))),
  };
}
