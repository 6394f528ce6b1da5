import type { BodyShape } from "../../domain/catalogue/fixture";
import { BAR, PANEL, STROBE } from "./arrayLights";
import { BLINDER, FRESNEL, PAR, PROFILE } from "./conventionalLights";
import { DIMMER, EFFECT, HAZER, LASER } from "./effectsAndPower";
import type { Drawing } from "./layers";
import { MOVING_BEAM, MOVING_SPOT, MOVING_WASH, SCANNER } from "./movingLights";

export const DRAWINGS: Readonly<Record<BodyShape, Drawing>> = {
  moving_spot: MOVING_SPOT,
  moving_beam: MOVING_BEAM,
  moving_wash: MOVING_WASH,
  scanner: SCANNER,
  profile: PROFILE,
  fresnel: FRESNEL,
  par: PAR,
  bar: BAR,
  panel: PANEL,
  strobe: STROBE,
  blinder: BLINDER,
  laser: LASER,
  hazer: HAZER,
  dimmer: DIMMER,
  effect: EFFECT,
};
