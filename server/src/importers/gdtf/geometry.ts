import type { ExpansionBudget } from "../ExpansionBudget.js";
import { ImportError } from "../ImportError.js";
import { assertWithinLimit, MAX_FOOTPRINT, MAX_LIST_LENGTH, MAX_NAME_LENGTH } from "../limits.js";
import { findChildren, type XmlElement } from "../xml.js";

interface BreakOffset {
  readonly breakNumber: number;
  /** 1 leaves the referenced channels where they are. */
  readonly offset: number;
}

interface GeometryReference {
  readonly name: string;
  readonly breaks: readonly BreakOffset[];
}

/** The references that lead to one occurrence of a geometry, outermost first. */
export type ReferencePath = readonly GeometryReference[];

const MAX_GEOMETRY_DEPTH = 100;

function readReference(element: XmlElement): GeometryReference {
  const name = element.attributes.Name ?? "";
  const breaks = findChildren(element, "Break");
  assertWithinLimit(name.length, MAX_NAME_LENGTH, "the length of a geometry reference's name");
  assertWithinLimit(breaks.length, MAX_LIST_LENGTH, `the break count of reference "${name}"`);
  return {
    name,
    breaks: breaks.map(({ attributes }) => ({
      breakNumber: Number(attributes.DMXBreak ?? 1),
      offset: readAddress(attributes.DMXOffset ?? "1"),
    })),
  };
}

/** A DMXAddress is absolute ("513") or `universe.address` ("2.1"). */
function readAddress(text: string): number {
  const [first = Number.NaN, second] = text.split(".").map(Number);
  return second === undefined ? first : (first - 1) * MAX_FOOTPRINT + second;
}

/** Walks the tree below `root`, following references, and returns every occurrence of each geometry by name. */
export function listGeometryOccurrences(
  root: XmlElement | undefined,
  topLevelGeometries: ReadonlyMap<string | undefined, XmlElement>,
  budget: ExpansionBudget,
): Map<string | undefined, ReferencePath[]> {
  const pathsByName = new Map<string | undefined, ReferencePath[]>();

  function visitGeometry(element: XmlElement, path: ReferencePath, ancestors: readonly XmlElement[]): void {
    const { Name: name, Geometry: targetName } = element.attributes;
    if (ancestors.includes(element)) throw new ImportError(`geometry "${name}" refers to itself`);
    assertWithinLimit(ancestors.length, MAX_GEOMETRY_DEPTH, "the depth of the geometry tree");
    budget.reserveItems(1 + element.children.length);
    const paths = pathsByName.get(name) ?? [];
    paths.push(path);
    pathsByName.set(name, paths);

    if (element.name !== "GeometryReference") {
      for (const child of element.children) visitGeometry(child, path, [...ancestors, element]);
      return;
    }
    const target = topLevelGeometries.get(targetName);
    if (!target) throw new ImportError(`reference "${name}" names the undefined geometry "${targetName}"`);
    visitGeometry(target, [...path, readReference(element)], [...ancestors, element]);
  }

  if (root) visitGeometry(root, [], []);
  return pathsByName;
}

/** Returns the break of a channel at the end of `path`, and the amount that the references add to its offsets. */
export function resolveBreak(breakText: string, path: ReferencePath): { breakNumber: number; shift: number } {
  const overwrite = breakText === "Overwrite" ? path.at(-1)?.breaks.at(-1) : undefined;
  const breakNumber = breakText === "Overwrite" ? (overwrite?.breakNumber ?? 1) : Number(breakText);
  const offsets = path.map(({ breaks }, index) => {
    const isOverwritten = overwrite && index === path.length - 1;
    return (
      (isOverwritten ? overwrite : breaks.find((entry) => entry.breakNumber === breakNumber))?.offset ?? 1
    );
  });
  return { breakNumber, shift: offsets.reduce((sum, offset) => sum + offset - 1, 0) };
}
