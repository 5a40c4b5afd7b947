import { readText, runReactNative } from './project.mjs';

function* checkLibrary(name, { ios, android }) {
  if (!android) {
    yield `${name} is not linked on Android`;
  }
  if (ios && readText(ios.podspecPath).includes('GoogleMLKit')) {
    yield `${name} links ML Kit on iOS: unlink it in react-native.config.js`;
  }
}

export function* checkAutolinking() {
  const { project, dependencies } = JSON.parse(runReactNative(['config']));
  for (const platform of ['ios', 'android']) {
    if (!project[platform]) {
      yield `The React Native CLI found no ${platform} project`;
    }
  }
  for (const [name, { platforms }] of Object.entries(dependencies)) {
    yield* checkLibrary(name, platforms);
  }
}
