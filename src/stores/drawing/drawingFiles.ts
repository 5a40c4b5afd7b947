import { createThumbnail } from '../../domain/drawing/thumbnail';
import type { Files } from '../../services/files';
import {
  strokeDataSchema,
  thumbnailSchema,
  type StrokeData,
  type Thumbnail,
} from '../../types/drawing';
import { createId } from '../../utils/id';
import { parseJson } from '../../utils/json';
import type { StoreContext } from '../context';

const STROKE_DIRECTORY = 'drawings';

/** A thumbnail file has the name of its stroke file. */
const THUMBNAIL_DIRECTORY = 'drawingThumbnails';

export function createStrokePath(): string {
  return `${STROKE_DIRECTORY}/${createId()}.json`;
}

/** Resolves to undefined when the file is missing, damaged or in an unknown format. */
export async function readStrokeData(
  files: Files,
  strokePath: string,
): Promise<StrokeData | undefined> {
  return (await files.hasFile(strokePath))
    ? parseJson(await files.readText(strokePath), strokeDataSchema)
    : undefined;
}

/** Generates the thumbnail file when it is missing or damaged. */
export async function readThumbnail(
  files: Files,
  strokePath: string,
): Promise<Thumbnail | undefined> {
  const thumbnailPath = strokePath.replace(
    STROKE_DIRECTORY,
    THUMBNAIL_DIRECTORY,
  );
  const storedThumbnail = parseJson(
    await files.readText(thumbnailPath).catch(() => ''),
    thumbnailSchema,
  );
  if (storedThumbnail) {
    return storedThumbnail;
  }
  const strokeData = await readStrokeData(files, strokePath);
  if (!strokeData) {
    return undefined;
  }
  const thumbnail = createThumbnail(strokeData);
  // After a failed write, the next read generates the thumbnail again.
  await files
    .writeText(thumbnailPath, JSON.stringify(thumbnail))
    .catch(() => {});
  return thumbnail;
}

/** Removes the stroke files that no stored version refers to, and their thumbnails. */
export async function removeUnusedFiles({
  services: { files },
  database,
  collections: { drawings },
}: StoreContext): Promise<void> {
  await drawings.ensureLoaded();
  // An unreadable record may refer to any of the files.
  if (database.hasUnreadableValues(drawings.definition.name)) {
    return;
  }
  for (const directory of [STROKE_DIRECTORY, THUMBNAIL_DIRECTORY]) {
    const paths = await files.listFiles(directory);
    const pathsInUseBeforeFlush = drawings.getFilePathsInUse();
    // Until the flush, storage can still hold a version that refers to an older file.
    await database.flushWrites();
    for (const path of paths) {
      const strokePath = path.replace(directory, STROKE_DIRECTORY);
      if (
        !pathsInUseBeforeFlush.has(strokePath) &&
        !drawings.getFilePathsInUse().has(strokePath)
      ) {
        await files.removeFile(path);
      }
    }
  }
}
