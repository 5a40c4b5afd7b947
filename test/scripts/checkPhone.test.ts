import { spawnSync } from 'node:child_process';
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const SCRIPT_PATH = resolve('scripts/check-phone/index.mjs');
const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/fudebako';
const COPIED_PATHS = [
  'android/app/src/main',
  'ios/Fudebako',
  'ios/Fudebako.xcodeproj',
  'ios/FudebakoNative',
  'ios/Podfile',
  'package.json',
  'src/native',
];

let projectDirectory: string;

function replaceText(path: string, oldText: string, newText: string) {
  const absolutePath = join(projectDirectory, path);
  const text = readFileSync(absolutePath, 'utf8');
  writeFileSync(absolutePath, text.replace(oldText, newText));
}

function runStep(stepName: string) {
  return spawnSync(process.execPath, [SCRIPT_PATH, stepName], {
    cwd: projectDirectory,
    encoding: 'utf8',
  });
}

beforeEach(() => {
  projectDirectory = mkdtempSync(join(tmpdir(), 'check-phone-'));
  for (const path of COPIED_PATHS) {
    cpSync(path, join(projectDirectory, path), { recursive: true });
  }
});

afterEach(() => rmSync(projectDirectory, { recursive: true }));

test.each([
  ['ios/Fudebako/Invalid.swift', 'let count = (1 + 2'],
  [`${KOTLIN_DIRECTORY}/Invalid.kt`, 'val count = (1 + 2'],
  ['ios/Fudebako/Invalid.plist', '<plist><dict></plist>'],
])('syntax reports the error in %s', (path, source) => {
  writeFileSync(join(projectDirectory, path), source);

  expect(runStep('syntax').stdout).toContain(`${path}:1 has a syntax error`);
});

test('modules reports a spec method that neither platform implements', () => {
  replaceText(
    'src/native/specs/NativeClock.ts',
    'getBootId()',
    'setOffset(offsetMs: number): void; getBootId()',
  );

  expect(runStep('modules').stdout).toBe(
    'FAIL modules\n' +
      '  FDBClockModule.mm lacks: - (void)setOffset:(double)offsetMs\n' +
      '  ClockModule.kt lacks: override fun setOffset(offsetMs: Double)\n',
  );
});

test('modules reports an unregistered iOS module', () => {
  replaceText('package.json', '"FudebakoClock": "FDBClockModule",', '');

  expect(runStep('modules').stdout).toContain(
    'codegenConfig.ios.modulesProvider does not register FudebakoClock',
  );
});

test('modules reports an unregistered Android package', () => {
  replaceText(
    `${KOTLIN_DIRECTORY}/MainApplication.kt`,
    'add(ClockPackage())',
    '// add(ClockPackage())',
  );

  expect(runStep('modules').stdout).toContain(
    'MainApplication.kt lacks: add(ClockPackage())',
  );
});

test('permissions reports a missing purpose string', () => {
  replaceText('ios/Fudebako/Info.plist', 'NSCameraUsageDescription', 'Other');

  expect(runStep('permissions').stdout).toContain(
    'Info.plist lacks NSCameraUsageDescription',
  );
});

test('permissions reports a purpose string with no Japanese translation', () => {
  const path = 'ios/Fudebako/ja.lproj/InfoPlist.strings';
  replaceText(path, 'NSCameraUsageDescription', 'Other');

  expect(runStep('permissions').stdout).toContain(
    `${path} lacks NSCameraUsageDescription`,
  );
});

test('permissions reports an undeclared Android permission', () => {
  replaceText(
    'android/app/src/main/AndroidManifest.xml',
    '<uses-permission android:name="android.permission.CAMERA" />',
    '',
  );

  expect(runStep('permissions').stdout).toContain(
    'AndroidManifest.xml does not declare CAMERA',
  );
});

test('ios-project reports a Swift file that the target does not compile', () => {
  writeFileSync(join(projectDirectory, 'ios/Fudebako/Extra.swift'), '');

  expect(runStep('ios-project').stdout).toContain(
    'PBXSourcesBuildPhase lacks ios/Fudebako/Extra.swift',
  );
});

test('android-project reports a missing resource', () => {
  rmSync(join(projectDirectory, 'android/app/src/main/res/raw/alarm.wav'));

  expect(runStep('android-project').stdout).toContain(
    'refers to @raw/alarm, which does not exist',
  );
});

test('a failed step sets exit status 1', () => {
  rmSync(join(projectDirectory, 'ios/Fudebako/alarm.wav'));

  expect(runStep('ios-project').status).toBe(1);
});

test('an unknown step name is refused', () => {
  expect(runStep('swift').stderr).toContain('Unknown step "swift"');
});
