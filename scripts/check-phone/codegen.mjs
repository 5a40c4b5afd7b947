import {
  createOutputDirectory,
  listFiles,
  readJson,
  readText,
  runReactNative,
} from './project.mjs';

/** Runs codegen for the app and its libraries, as `pod install` and Gradle do. */
export function* checkCodegen() {
  const outputDirectory = createOutputDirectory('codegen');
  runReactNative([
    'codegen',
    '--platform=all',
    `--outputPath=${outputDirectory}`,
  ]);

  const providerPaths = listFiles(outputDirectory, /Providers?\.mm$/);
  const providerSource = providerPaths.map(readText).join('\n');
  const { ios } = readJson('package.json').codegenConfig;
  const classNames = Object.values({
    ...ios.modulesProvider,
    ...ios.componentProvider,
  });
  for (const className of classNames) {
    if (!providerSource.includes(`@"${className}"`)) {
      yield `The generated iOS providers lack ${className}`;
    }
  }
}
