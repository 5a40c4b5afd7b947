import { dirname, join, relative, sep } from 'node:path';
import {
  createOutputDirectory,
  readJson,
  resolveModule,
  runCommand,
  runReactNative,
} from './project.mjs';

const FORBIDDEN_PATH_PATTERN =
  /^(bench|dev|test)\/|node_modules\/react-native-web\//;

const HERMESC_PATHS = {
  darwin: 'hermesc/osx-bin/hermesc',
  linux: 'hermesc/linux64-bin/hermesc',
  win32: 'hermesc/win64-bin/hermesc.exe',
};

function compileBytecode(bundlePath) {
  const packageRoot = dirname(resolveModule('hermes-compiler/package.json'));
  runCommand(join(packageRoot, HERMESC_PATHS[process.platform]), [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);
}

export function* checkBundle(platform) {
  const bundlePath = join(createOutputDirectory(platform), 'main.jsbundle');
  const sourceMapPath = `${bundlePath}.map`;
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  compileBytecode(bundlePath);

  for (const source of readJson(sourceMapPath).sources) {
    const path = relative('.', source).replaceAll(sep, '/');
    if (FORBIDDEN_PATH_PATTERN.test(path)) {
      yield `The ${platform} bundle contains ${path}`;
    }
  }
}
