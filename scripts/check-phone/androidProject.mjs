import { basename, dirname, parse } from 'node:path';
import { difference } from 'es-toolkit';
import {
  ANDROID_DIRECTORY,
  findCaptures,
  listFiles,
  readText,
} from './project.mjs';

/** Matches `@type/name`, except for AppCompat's `abc_` resources. */
const REFERENCE_PATTERN = /@([a-z]+\/(?!abc_)[\w.]+)/g;
const VALUE_PATTERN = /<(color|string|style) name="([\w.]+)"/g;

/** Returns the `type/name` of each resource that the file at `path` defines. */
function getDefinedResources(path) {
  const [directoryType] = basename(dirname(path)).split('-');
  if (directoryType !== 'values') {
    return [`${directoryType}/${parse(path).name}`];
  }
  const values = [...readText(path).matchAll(VALUE_PATTERN)];
  return values.map(([, type, name]) => `${type}/${name}`);
}

export function* checkAndroidProject() {
  const resourcePaths = listFiles(`${ANDROID_DIRECTORY}/res`, /\.\w+$/);
  const resources = resourcePaths.flatMap(getDefinedResources);
  for (const path of listFiles(ANDROID_DIRECTORY, /\.xml$/)) {
    const references = findCaptures(readText(path), REFERENCE_PATTERN);
    for (const reference of difference(references, resources)) {
      yield `${basename(path)} refers to @${reference}, which does not exist`;
    }
  }
}
