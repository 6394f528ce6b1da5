import { posix } from "node:path";
import { ImportError } from "../ImportError.js";
import { capitalizeText } from "../text.js";

/** OFL identifies a fixture by its path, `<manufacturer key>/<fixture key>.json`. */
export interface OflKeys {
  readonly manufacturerKey: string;
  readonly fixtureKey: string;
}

export function getOflKeys(path: string): OflKeys {
  const { dir, name } = posix.parse(path.replaceAll("\\", "/"));
  const manufacturerKey = posix.basename(dir);
  // The root of an archive has the path "<archive>.zip/", which names no brand.
  if (/^\.*$|\.zip$/i.test(manufacturerKey)) {
    throw new ImportError("an Open Fixture Library file must be in a directory named after its brand");
  }
  return { manufacturerKey, fixtureKey: name };
}

/** Turns "stage-right" into "Stage Right". The brand table corrects the spellings that this gets wrong. */
export function formatManufacturerKey(manufacturerKey: string): string {
  return manufacturerKey.split(/[-_]/).map(capitalizeText).join(" ");
}
