import { z } from 'zod';
import { FORMAT_VERSION } from '../../constants/format';
import {
  purgeMarkerSchema,
  type CollectionDefinition,
  type SyncedRecord,
} from '../../types/record';
import { parseJson } from '../../utils/json';
import { getCloudFileName } from './cloudFileName';
import { canImportFiles, fileTextsSchema, type FileTexts } from './recordFiles';
import { getFilePaths } from './versions';

/** One version of one record. */
export type CloudFile = { record: SyncedRecord; files: FileTexts };

export type CloudFileProblem = 'damaged' | 'newerFormat';

const envelopeSchema = z.looseObject({ formatVersion: z.int() });

export function serializeCloudFile({ record, files }: CloudFile): string {
  return JSON.stringify({
    formatVersion: FORMAT_VERSION,
    record: { ...record, trashedAt: undefined },
    files,
  });
}

function isCloudFile(
  definition: CollectionDefinition<SyncedRecord>,
  envelope: Record<string, unknown>,
): envelope is CloudFile {
  return (
    fileTextsSchema.safeParse(envelope.files).success &&
    [definition.schema, purgeMarkerSchema].some(
      schema => schema.safeParse(envelope.record).success,
    )
  );
}

export function parseCloudFile(
  definition: CollectionDefinition<SyncedRecord>,
  name: string,
  json: string,
): CloudFile | CloudFileProblem {
  const envelope = parseJson(json, envelopeSchema);
  if (envelope && envelope.formatVersion > FORMAT_VERSION) {
    return 'newerFormat';
  }
  if (!envelope || !isCloudFile(definition, envelope)) {
    return 'damaged';
  }
  const { record, files } = envelope;
  const isComplete =
    getCloudFileName(definition.name, record) === name &&
    canImportFiles(getFilePaths(definition, record), files);
  return isComplete ? { record, files } : 'damaged';
}
