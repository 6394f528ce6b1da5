export { type Brand, getFixtureId, resolveBrand } from "./identity.js";
export { ImportError } from "./ImportError.js";
export { MAX_DEFINITION_BYTES, MAX_GDTF_BYTES } from "./limits.js";
export {
  type MergedChannel,
  type MergedFixture,
  type MergedMode,
  mergeRecords,
  type MergeResult,
} from "./merge.js";
export {
  type FixtureFile,
  getMaxFileBytes,
  isFixtureFilePath,
  type ParsedFile,
  type ParsedFixture,
  parseFixtureFile,
  type Thumbnail,
} from "./parseFixtureFile.js";
export { removeImplausibleFigures } from "./plausibility.js";
export { type ResolvedFiles, resolveParsedFiles, type SkippedFile } from "./resolveParsedFiles.js";
export {
  BODY_SHAPES,
  type BodyShape,
  CHANNEL_RESOLUTIONS,
  type ChannelResolution,
  FIXTURE_SOURCES,
  FIXTURE_TYPES,
  type FixtureSource,
  type FixtureType,
  parseSourceRecord,
  type SourceRecord,
  sourceRecordSchema,
  type ValueRange,
  valueRangeSchema,
} from "./sourceRecord.js";
