import type { Services } from '../services';
import { createCollections } from '../storage/collections';
import { createDatabase } from '../storage/database';
import { createStoredValue } from '../storage/storedValue';
import { removeTemporaryFiles } from '../storage/temporaryFiles';
import { DEFAULT_SETTINGS, settingsSchema } from '../types/settings';
import type { StoreContext } from './context';
import { createBackupStore, type BackupStore } from './backup/backupStore';
import {
  createChecklistStore,
  type ChecklistStore,
} from './checklist/checklistStore';
import { createDisplayStore, type DisplayStore } from './displayStore';
import { createDrawingStore, type DrawingStore } from './drawing/drawingStore';
import { createFileStore, type FileStore } from './file/fileStore';
import { createFormDraftStore, type FormDraftStore } from './formDraftStore';
import { createLinkStore, type LinkStore } from './linkStore';
import { createLocaleStore, type LocaleStore } from './localeStore';
import {
  createNotificationStore,
  type NotificationStore,
} from './notification/notificationStore';
import { createOcrStore, type OcrStore } from './ocr/ocrStore';
import { createPermissionStore, type PermissionStore } from './permissionStore';
import { createPhotoStore, type PhotoStore } from './photo/photoStore';
import { createPremiumStore, type PremiumStore } from './premium/premiumStore';
import {
  createScheduleStore,
  type ScheduleStore,
} from './schedule/scheduleStore';
import { createClipStore, type ClipStore } from './sheet/clipStore';
import { createStartupStore, type StartupStore } from './startupStore';
import { createSyncStore, type SyncStore } from './sync/syncStore';
import { createTimerStore, type TimerStore } from './timer/timerStore';
import { createTrashStore, type TrashStore } from './trash/trashStore';
import { createWeatherStore, type WeatherStore } from './weather/weatherStore';

export interface Stores extends Pick<
  StoreContext,
  'database' | 'collections' | 'settings'
> {
  backup: BackupStore;
  checklist: ChecklistStore;
  display: DisplayStore;
  drawing: DrawingStore;
  file: FileStore;
  formDraft: FormDraftStore;
  link: LinkStore;
  locale: LocaleStore;
  notification: NotificationStore;
  ocr: OcrStore;
  permission: PermissionStore;
  photo: PhotoStore;
  premium: PremiumStore;
  schedule: ScheduleStore;
  sheetClip: ClipStore;
  startup: StartupStore;
  sync: SyncStore;
  timer: TimerStore;
  trash: TrashStore;
  weather: WeatherStore;
}

/** Builds the app's state. Nothing is read or scheduled until `startup.startApp`. */
export function createStores(services: Services): Stores {
  const database = createDatabase(services.keyValueStorage);
  const collections = createCollections(database, services.clock);
  const settings = createStoredValue(
    database,
    'settings',
    settingsSchema,
    DEFAULT_SETTINGS,
  );
  const startup = createStartupStore(settings);
  const { addStartupTask } = startup;
  const context: StoreContext = {
    services,
    database,
    collections,
    settings,
    addStartupTask,
  };
  addStartupTask(() => removeTemporaryFiles(services.files));

  const locale = createLocaleStore(context);
  const link = createLinkStore(context);
  const permission = createPermissionStore(context);
  const checklist = createChecklistStore(context);
  const timer = createTimerStore(context);

  return {
    database,
    collections,
    settings,
    startup,
    locale,
    link,
    permission,
    checklist,
    timer,
    backup: createBackupStore(context),
    display: createDisplayStore(context),
    drawing: createDrawingStore(context),
    file: createFileStore(context),
    formDraft: createFormDraftStore(context),
    notification: createNotificationStore(context, {
      checklist,
      link,
      permission,
      timer,
    }),
    ocr: createOcrStore(context),
    photo: createPhotoStore(context),
    premium: createPremiumStore(context),
    schedule: createScheduleStore(context, permission),
    sheetClip: createClipStore(),
    sync: createSyncStore(context),
    trash: createTrashStore(context),
    weather: createWeatherStore(context, permission),
  };
}
