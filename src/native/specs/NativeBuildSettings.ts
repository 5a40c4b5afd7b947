import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Values from Gradle properties and Xcode build settings. */
export interface Spec extends TurboModule {
  /** On Android, mounting a map without a Google Maps key crashes. Always true on iOS, which needs no key. */
  isMapConfigured(): boolean;
  /** Null when the build has no key for Open-Meteo's commercial host. */
  getOpenMeteoApiKey(): string | null;
}

export default TurboModuleRegistry.getEnforcing<Spec>('FudebakoBuildSettings');
