import type { Services } from '../services';
import type { Collections } from '../storage/collections';
import type { Database } from '../storage/database';
import type { StoredValue } from '../storage/storedValue';
import type { Settings } from '../types/settings';
import type { StartupTask } from './startupStore';

/** What each tool's store is built from. */
export type StoreContext = {
  services: Services;
  database: Database;
  collections: Collections;
  settings: StoredValue<Settings>;
  addStartupTask(task: StartupTask): void;
};
