import type { BodyShape, FixtureType, SourceRecord } from "./sourceRecord.js";

/** Matches when the category and the name both match. `ANY` matches every value. */
type Rule = readonly [category: RegExp, name: RegExp, type: FixtureType, bodyShape: BodyShape];

const ANY = /(?:)/;
const MOVING_HEAD = /^Moving Head$/;
/** The categories that say little about the form of a fixture, and no category at all. */
const STATIC_LIGHT = /^(Color Changer|Dimmer|Other|Stand|)$/;
const CELL_ARRAY = /^(LED Bar|Pixel Bar|Matrix)/;

const BAR_NAMES =
  /(?<!gig|4|par)bar(?![a-z]{2})|batten|strip|tube|band\b|rail|\bline\b|blaze \d|color force/i;
const PANEL_NAMES = /panel|matrix|\bpad\b|litemat|celeb|fos\/4|\bmix\b/i;
const PAR_NAMES = /(?<!s)par(?![aekt])|parkolor|\bp(36|38|56|64)|\bcan\b|cannon|puck/i;

/** The first matching rule applies. Product families stand in where the name omits the kind of fixture. */
// prettier-ignore
const RULES: readonly Rule[] = [
  [/^(Smoke|Hazer|Fan)$/, ANY,                                                   "other",       "hazer"],
  [/^Laser$/,             ANY,                                                   "other",       "laser"],
  [/Scanner$/,            ANY,                                                   "other",       "scanner"],

  [MOVING_HEAD,  /\bjdc ?\d|strob/i,                                             "strobe",      "strobe"],
  [MOVING_HEAD,  /\bbar\b|batten|\btetra/i,                                      "led_bar",     "bar"],
  [MOVING_HEAD,  /spider|derby|roller/i,                                         "moving_head", "effect"],
  [MOVING_HEAD,  /hybrid|bsw|beam ?spot|spot.wash|pointe|mythos/i,               "moving_head", "moving_spot"],
  [MOVING_HEAD,  /profile|performance/i,                                         "profile",     "moving_spot"],
  [MOVING_HEAD,  /spot|krypton|entour|\bphs\b/i,                                 "spot",        "moving_spot"],
  [MOVING_HEAD,  /wash|\baura\b|\beye\b|spiider|impression|mac ?(101|[346]0[01])|\bphw\b|jbled|ledbeam/i,
                                                                                 "wash",        "moving_wash"],
  [MOVING_HEAD,  /beam|sharpy|xtylos|\bb?\d{1,2}r\b/i,                           "beam",        "moving_beam"],
  [MOVING_HEAD,  /\d ?x ?\d+ ?w|rgbw|quad|zoom/i,                                "moving_head", "moving_wash"],
  [MOVING_HEAD,  ANY,                                                            "moving_head", "moving_spot"],

  [ANY,          /blinder|sunstrip|molefay/i,                                    "strobe",      "blinder"],
  [/^Blinder$/,  ANY,                                                            "strobe",      "blinder"],
  [/^Strobe$/,   ANY,                                                            "strobe",      "strobe"],
  [CELL_ARRAY,   PANEL_NAMES,                                                    "wash",        "panel"],
  [/^Matrix$/,   ANY,                                                            "wash",        "panel"],
  [CELL_ARRAY,   ANY,                                                            "led_bar",     "bar"],
  [/^(Flower|Effect)$/, ANY,                                                     "other",       "effect"],

  [STATIC_LIGHT, /strob|\batomic/i,                                              "strobe",      "strobe"],
  [STATIC_LIGHT, /\bkls|gig ?bar|4 ?bar|par ?bar|\bclb|light ?set/i,             "par",         "bar"],
  [STATIC_LIGHT, PAR_NAMES,                                                      "par",         "par"],
  [STATIC_LIGHT, BAR_NAMES,                                                      "led_bar",     "bar"],
  [STATIC_LIGHT, PANEL_NAMES,                                                    "wash",        "panel"],
  [STATIC_LIGHT, /profile|ellipsoid|source (four|4)|colorsource spot|le+d?ko|ovation e|follow|gobo/i,
                                                                                 "profile",     "profile"],
  [STATIC_LIGHT, /fresnel|theat(re|er)|ovation f|\bts \d|\btha\b|\bl\d+-/i,      "wash",        "fresnel"],
  [STATIC_LIGHT, /flood|\bcyc|city ?color|brick/i,                               "wash",        "panel"],
  [STATIC_LIGHT, /spot/i,                                                        "spot",        "par"],
  [STATIC_LIGHT, /wash/i,                                                        "wash",        "par"],
  [STATIC_LIGHT, /fader|desk channel|dim(mer)?\b|pack/i,                         "other",       "dimmer"],
  [/^Color Changer$/, ANY,                                                       "wash",        "par"],
  [/^Dimmer$/,   ANY,                                                            "other",       "dimmer"],
];

/** Returns nulls when no rule matches, so that another source's record can supply the values. */
export function classifyFixture(
  name: string,
  categories: readonly string[],
): Pick<SourceRecord, "type" | "bodyShape"> {
  const category = categories[0] ?? "";
  const rule = RULES.find(
    ([categoryPattern, namePattern]) => categoryPattern.test(category) && namePattern.test(name),
  );
  const [, , type = null, bodyShape = null] = rule ?? [];
  return { type, bodyShape };
}
