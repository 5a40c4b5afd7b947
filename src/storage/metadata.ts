import { z } from 'zod';
import { FORMAT_VERSION } from '../constants/format';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { createId } from '../utils/id';
import { parseJson } from '../utils/json';

export const METADATA_KEY = 'metadata';

const versionSchema = z.object({ formatVersion: z.int() });
const metadataSchema = versionSchema.extend({ deviceId: z.string().min(1) });

type Metadata = z.infer<typeof metadataSchema>;

export class NewerFormatError extends Error {
  constructor(formatVersion: number) {
    super(
      `formatVersion ${formatVersion} is newer than the supported ${FORMAT_VERSION}`,
    );
  }
}

export function createMetadata(): Metadata {
  return { formatVersion: FORMAT_VERSION, deviceId: createId() };
}

/** Resolves to undefined on the first launch. */
export async function readMetadata(
  storage: KeyValueStorage,
): Promise<Metadata | undefined> {
  const json = (await storage.getMany([METADATA_KEY]))[METADATA_KEY] ?? '';
  const formatVersion =
    parseJson(json, versionSchema)?.formatVersion ?? FORMAT_VERSION;
  if (formatVersion > FORMAT_VERSION) {
    throw new NewerFormatError(formatVersion);
  }
  return parseJson(json, metadataSchema);
}
