export const FIXTURE_TYPES = [
  "moving_head",
  "wash",
  "spot",
  "beam",
  "profile",
  "par",
  "led_bar",
  "strobe",
  "other",
] as const;
export const BODY_SHAPES = [
  "moving_spot",
  "moving_beam",
  "moving_wash",
  "scanner",
  "profile",
  "fresnel",
  "par",
  "bar",
  "panel",
  "strobe",
  "blinder",
  "laser",
  "hazer",
  "dimmer",
  "effect",
] as const;
export const FIXTURE_SOURCES = ["editor", "gdtf", "ofl", "qlcplus"] as const;
export const CHANNEL_RESOLUTIONS = ["8bit", "16bit_coarse", "16bit_fine"] as const;
