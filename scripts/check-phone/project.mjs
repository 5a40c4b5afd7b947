// Paths are relative to the working directory, which npm sets to the project root.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import plist from 'plist';

export const IOS_APP_DIRECTORY = 'ios/Fudebako';
export const IOS_POD_DIRECTORY = 'ios/FudebakoNative';
export const ANDROID_DIRECTORY = 'android/app/src/main';

export const resolveModule = createRequire(import.meta.url).resolve;

export function readText(path) {
  return readFileSync(path, 'utf8');
}

export function readJson(path) {
  return JSON.parse(readText(path));
}

export function listFiles(directory, pathPattern) {
  return readdirSync(directory, { recursive: true })
    .filter(path => pathPattern.test(path))
    .map(path => join(directory, path));
}

/** Returns the first capture group of each match of the global `pattern`. */
export function findCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

export function readInfoPlist() {
  return plist.parse(readText(`${IOS_APP_DIRECTORY}/Info.plist`));
}

export function readAndroidManifest() {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
  });
  const xml = readText(`${ANDROID_DIRECTORY}/AndroidManifest.xml`);
  return parser.parse(xml).manifest;
}

/** Returns an empty directory that Git ignores. */
export function createOutputDirectory(name) {
  const directory = join('build', 'check-phone', name);
  rmSync(directory, { recursive: true, force: true });
  mkdirSync(directory, { recursive: true });
  return directory;
}

/** Returns stdout, and throws if the exit status is not zero. */
export function runCommand(command, args) {
  return execFileSync(command, args, {
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: 'pipe',
  });
}

export function runReactNative(args) {
  const cliPath = resolveModule('react-native/cli.js');
  return runCommand(process.execPath, [cliPath, ...args]);
}
