/**
 * - online_only: the fixture is not on the device and the server cannot be reached.
 * - no_longer_listed: the fixture was removed from the catalogue.
 */
export type FixtureUnavailableReason = "online_only" | "no_longer_listed";

export class FixtureUnavailableError extends Error {
  override readonly name = "FixtureUnavailableError";

  constructor(
    fixtureId: string,
    readonly reason: FixtureUnavailableReason,
  ) {
    super(`Fixture ${fixtureId} is unavailable: ${reason}`);
  }
}
