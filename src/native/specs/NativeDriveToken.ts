import { TurboModuleRegistry, type TurboModule } from 'react-native';

/**
 * OAuth access tokens for the `drive.appdata` scope, from Google Play services.
 *
 * Rejection codes: `signedOut` (consent is needed and `canShowConsent` is
 * false), `cancelled` (the consent screen was dismissed), `unreachable`,
 * `failed` (including a missing OAuth client or missing Play services).
 */
export interface Spec extends TurboModule {
  /** Play services caches and refreshes the token. Set `canShowConsent` only in response to a tap. */
  getAccessToken(canShowConsent: boolean): Promise<string>;
  /** Evicts a token that Drive refused with 401, so that `getAccessToken` fetches a new one. */
  clearAccessToken(accessToken: string): Promise<void>;
}

/** Null on iOS. */
export default TurboModuleRegistry.get<Spec>('FudebakoDriveToken');
