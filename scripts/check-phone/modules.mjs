import { basename } from 'node:path';
import {
  ANDROID_DIRECTORY,
  IOS_POD_DIRECTORY,
  listFiles,
  readJson,
  readText,
} from './project.mjs';
import { readSpecs } from './specs.mjs';

/** Every other module must exist on both platforms. */
const SINGLE_PLATFORMS = {
  NativeDriveToken: 'android',
  NativeICloud: 'ios',
  NativePenThumbnail: 'ios',
  NativeTextRecognition: 'ios',
};

/** Removes whitespace and trailing commas, so that line wrapping does not matter. */
function normalizeCode(code) {
  return code.replace(/\s/g, '').replaceAll(',)', ')');
}

function* checkFile(directory, fileName, expectedSnippets) {
  const path = listFiles(directory, /\.(kt|mm)$/).find(
    candidate => basename(candidate) === fileName,
  );
  if (!path) {
    yield `${directory} has no ${fileName}`;
    return;
  }
  const code = normalizeCode(readText(path).replace(/^\s*\/\/.*/gm, ''));
  for (const snippet of expectedSnippets) {
    if (!code.includes(normalizeCode(snippet))) {
      yield `${fileName} lacks: ${snippet.replace(/\s+/g, ' ')}`;
    }
  }
}

function* checkIosClass(providerKey, name, expectedSnippets) {
  const { codegenConfig } = readJson('package.json');
  const className = codegenConfig.ios[providerKey][name];
  if (!className) {
    yield `codegenConfig.ios.${providerKey} does not register ${name}`;
    return;
  }
  yield* checkFile(IOS_POD_DIRECTORY, `${className}.mm`, [
    `@implementation ${className}`,
    ...expectedSnippets,
  ]);
}

function checkIosModule({ name, specName, objcDeclarations }) {
  return checkIosClass('modulesProvider', name, [
    `<${specName}Spec`,
    `return @"${name}"`,
    `std::make_shared<${specName}SpecJSI>`,
    ...objcDeclarations,
  ]);
}

function checkIosComponent({ name, props, events, commands }) {
  return checkIosClass('componentProvider', name, [
    `<${name}ComponentDescriptor>`,
    ...props.map(prop => `props.${prop.name}`),
    ...events.map(event => `->${event.name}(`),
    ...commands.map(command => `- (void)${command.name}`),
  ]);
}

function* checkAndroidModule({ specName, kotlinDeclarations }) {
  const capability = specName.replace(/^Native/, '');
  yield* checkFile(ANDROID_DIRECTORY, `${capability}Module.kt`, [
    `: ${specName}Spec(`,
    ...kotlinDeclarations,
  ]);
  yield* checkFile(ANDROID_DIRECTORY, `${capability}Package.kt`, [
    `${specName}Spec.NAME, ::${capability}Module`,
  ]);
  yield* checkFile(ANDROID_DIRECTORY, 'MainApplication.kt', [
    `add(${capability}Package())`,
  ]);
}

export function* checkModules() {
  const { codegenConfig } = readJson('package.json');
  const { modules, components } = readSpecs(codegenConfig.jsSrcsDir);
  for (const module of modules) {
    const singlePlatform = SINGLE_PLATFORMS[module.specName];
    if (singlePlatform !== 'android') {
      yield* checkIosModule(module);
    }
    if (singlePlatform !== 'ios') {
      yield* checkAndroidModule(module);
    }
  }
  for (const component of components) {
    yield* checkIosComponent(component);
  }
}
