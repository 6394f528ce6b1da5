import type { PlanUnit } from "../../../domain/dmx/planUnits";

/** "Fixture 101" for a numbered unit, otherwise "Unit 12". */
export function describeUnitNumber({ fixtureNumber, unitNumber }: PlanUnit): string {
  return fixtureNumber === null ? `Unit ${unitNumber}` : `Fixture ${fixtureNumber}`;
}
