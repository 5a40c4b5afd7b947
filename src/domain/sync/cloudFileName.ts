import type { VersionStamp } from './versions';

/** What a cloud file's name tells without reading the file. */
export type CloudEntry = VersionStamp & {
  name: string;
  collectionName: string;
  id: string;
};

const NAME_PATTERN =
  /^(\w{1,32})\.([\w-]{1,160})\.(\d{1,15})\.([\w-]{1,32})\.json$/;

export function getCloudFileName(
  collectionName: string,
  { id, updatedAt, deviceId }: VersionStamp & { id: string },
): string {
  return `${collectionName}.${id}.${updatedAt}.${deviceId}.json`;
}

/** Returns undefined for any name that the app does not write, such as one with a path. */
export function parseCloudFileName(name: string): CloudEntry | undefined {
  const match = NAME_PATTERN.exec(name);
  if (!match) {
    return undefined;
  }
  const [, collectionName, id, updatedAt, deviceId] = match;
  return { name, collectionName, id, updatedAt: Number(updatedAt), deviceId };
}
