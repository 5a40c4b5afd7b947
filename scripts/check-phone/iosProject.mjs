import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import pbxproj from '@bacons/xcode/json';
import { difference } from 'es-toolkit';
import {
  findCaptures,
  IOS_APP_DIRECTORY,
  listFiles,
  readJson,
  readText,
} from './project.mjs';

const PROJECT_PATH = 'ios/Fudebako.xcodeproj/project.pbxproj';

const PATH_PATTERNS_BY_PHASE = {
  PBXSourcesBuildPhase: /\.swift$/,
  PBXResourcesBuildPhase: /\.(storyboard|strings|wav|xcassets|xcprivacy)$/,
};

function getPhasePaths(objects, phaseType) {
  const phase = Object.values(objects).find(({ isa }) => isa === phaseType);
  return phase.files
    .map(buildFileId => objects[buildFileId].fileRef)
    .flatMap(fileId => objects[fileId].children ?? [fileId])
    .map(fileId => join('ios', objects[fileId].path));
}

function* checkBuildPhases(objects) {
  for (const [phaseType, pattern] of Object.entries(PATH_PATTERNS_BY_PHASE)) {
    const phasePaths = getPhasePaths(objects, phaseType);
    const existingPaths = listFiles(IOS_APP_DIRECTORY, pattern);
    for (const path of difference(existingPaths, phasePaths)) {
      yield `${phaseType} lacks ${path}`;
    }
    for (const path of difference(phasePaths, existingPaths)) {
      yield `${phaseType} lists ${path}, which does not exist`;
    }
  }
}

function* checkAssetCatalog() {
  for (const path of listFiles(IOS_APP_DIRECTORY, /Contents\.json$/)) {
    for (const { filename } of readJson(path).images ?? []) {
      if (filename && !existsSync(join(dirname(path), filename))) {
        yield `${path} lists ${filename}, which does not exist`;
      }
    }
  }
}

export function* checkIosProject() {
  const source = readText(PROJECT_PATH);
  const { objects } = pbxproj.parse(source);
  const referencedIds = findCaptures(source, /\b([0-9A-F]{24})\b/g);
  const undefinedIds = difference(referencedIds, Object.keys(objects));
  if (undefinedIds.length > 0) {
    yield `${PROJECT_PATH} does not define ${undefinedIds.join(', ')}`;
    return;
  }
  yield* checkBuildPhases(objects);
  yield* checkAssetCatalog();
}
