import type { BodyShape, FixtureType, SourceRecord } from "./sourceRecord.js";

/** Matches when the category and the name both match. `ANY` matches every value. */
type Rule = readonly [category: RegExp, name: RegExp, type: FixtureType, bodyShape: BodyShape];

const ANY = /(?:)/;
const MOVING_HEAD = /^Moving Head$/;
/** The categories that say little about the form of a fixture, and no category at all. */
const STATIC_LIGHT = /^(Color Changer|Dimmer|Dimmable Light|Blinder|Other|Stand|)$/;
const CELL_ARRAY = /^(LED Bar|Pixel Bar|Matrix)/;

const BAR_NAMES =
  /bar(?![a-z]{2})|batten|strip|tube|stick|band\b|rail|\bline\b|blaze \d|color force|\btetra/i;
const PANEL_NAMES = /panel|matrix|\bpad\b|lite(mat|tile)|celeb|fos\/4|\bmix\b/i;
const PAR_NAMES = /(?<!s)par(?![aekt])|parkolor|\bl?p-?(36|38|56|64)|can(non)?\b|puck|\d+p hex/i;
const PAR_SET_NAMES = /\bkls|gig ?bar|\b4 ?bar|par ?bar|\bclb|light ?set/i;
const PROFILE_NAMES =
  /profile|ellipsoid|source (four|4)|colorsource spot|led?ko|ovation e|follow|gobo|\d{3}sn?x/i;
const FRESNEL_NAMES = /fresnel|theat(re|er)|teatro|ovation f|\bts \d|\btha\b|\bl\d+-|\bpc\b/i;
const MOVING_HYBRID_NAMES = /hybrid|bsw|beam ?spot|spot.wash|pointe|mythos/i;
const MOVING_SPOT_NAMES = /spot|gobo|krypton|entour|\bphs\b|\bmac ?(250\+?|5[05]0)$/i;
const MOVING_WASH_NAMES =
  /wash|\baura\b|\beye\b|spiider|impression|\bmac ?[1346]0[01]|\b(phw|iw)\b|jbled|ledbeam|mi[dn]i-b$/i;

/** The first matching rule applies. Product families stand in where the name omits the kind of fixture. */
// prettier-ignore
const RULES: readonly Rule[] = [
  [/^(Smoke|Hazer|Fan)$/, ANY,                               "other",       "hazer"],
  [/^Laser$/,             ANY,                               "other",       "laser"],
  [/Scanner$/,            ANY,                               "other",       "scanner"],
  [ANY,                   /strob|\batomic \d|\bjdc ?\d/i,    "strobe",      "strobe"],
  [ANY,                   /blinder|sunstrip|molefay/i,       "strobe",      "blinder"],

  [MOVING_HEAD,           /\bbar\b|batten|magicblade|tetra/i, "led_bar",    "bar"],
  [MOVING_HEAD,           /spider|derby|roller/i,            "moving_head", "effect"],
  [MOVING_HEAD,           MOVING_HYBRID_NAMES,               "moving_head", "moving_spot"],
  [MOVING_HEAD,           /profile|performance/i,            "profile",     "moving_spot"],
  [MOVING_HEAD,           MOVING_SPOT_NAMES,                 "spot",        "moving_spot"],
  [MOVING_HEAD,           MOVING_WASH_NAMES,                 "wash",        "moving_wash"],
  [MOVING_HEAD,           /beam|sharpy|xtylos|\bb?\d\d?r\b/i, "beam",       "moving_beam"],
  [MOVING_HEAD,           /\d ?x ?\d+ ?w|rgbw|quad|zoom/i,   "moving_head", "moving_wash"],
  [MOVING_HEAD,           ANY,                               "moving_head", "moving_spot"],

  [/^Strobe$/,            ANY,                               "strobe",      "strobe"],
  [/^(Flower|Effect)$/,   ANY,                               "other",       "effect"],
  [CELL_ARRAY,            PANEL_NAMES,                       "wash",        "panel"],
  [/^Matrix$/,            ANY,                               "wash",        "panel"],
  [CELL_ARRAY,            ANY,                               "led_bar",     "bar"],

  [STATIC_LIGHT,          /fader|desk channel|dim(mer)?\b/i, "other",       "dimmer"],
  [STATIC_LIGHT,          PAR_SET_NAMES,                     "par",         "bar"],
  [STATIC_LIGHT,          PAR_NAMES,                         "par",         "par"],
  [STATIC_LIGHT,          BAR_NAMES,                         "led_bar",     "bar"],
  [STATIC_LIGHT,          PANEL_NAMES,                       "wash",        "panel"],
  [STATIC_LIGHT,          PROFILE_NAMES,                     "profile",     "profile"],
  [STATIC_LIGHT,          FRESNEL_NAMES,                     "wash",        "fresnel"],
  [STATIC_LIGHT,          /flood|\bcyc|city ?color|xbrick/i, "wash",        "panel"],
  [STATIC_LIGHT,          /spot/i,                           "spot",        "par"],
  [STATIC_LIGHT,          /wash/i,                           "wash",        "par"],
  [/^Color Changer$/,     ANY,                               "wash",        "par"],
  [/^Blinder$/,           ANY,                               "strobe",      "blinder"],
  [/^Dimmer$/,            ANY,                               "other",       "dimmer"],
  [/^Dimmable Light$/,    ANY,                               "other",       "fresnel"],
];

export interface ClassificationInput {
  readonly name: string;
  /** QLC+ and OFL category names, the primary one first. */
  readonly categories: readonly string[];
  readonly hasLightSource: boolean;
}

function selectCategory({ categories, hasLightSource }: ClassificationInput): string {
  const category = categories.find((name) => MOVING_HEAD.test(name)) ?? categories[0] ?? "";
  // Both libraries file white lights and dimmer packs under "Dimmer".
  return category === "Dimmer" && hasLightSource ? "Dimmable Light" : category;
}

/** Returns nulls when no rule matches, so that another source's record can supply the values. */
export function classifyFixture(input: ClassificationInput): Pick<SourceRecord, "type" | "bodyShape"> {
  const category = selectCategory(input);
  const rule = RULES.find(
    ([categoryPattern, namePattern]) => categoryPattern.test(category) && namePattern.test(input.name),
  );
  const [, , type = null, bodyShape = null] = rule ?? [];
  return { type, bodyShape };
}
