import type { Subscribe } from '../utils/emitter';

export interface Linking {
  /** The URL that launched the app. */
  getInitialUrl(): Promise<string | undefined>;
  /** Fires for a URL that arrives while the app runs. */
  subscribe: Subscribe<string>;
  /** Resolves to false when no installed app handles `url`. */
  openUrl(url: string): Promise<boolean>;
}
