import type { Clock } from '../services/clock';
import type { CalcEntry } from '../types/calculator';
import type {
  Checklist,
  ChecklistItem,
  CompletionLog,
} from '../types/checklist';
import type { Contact } from '../types/contact';
import type { Drawing } from '../types/drawing';
import type { RecentFile } from '../types/file';
import type { MapNote } from '../types/map';
import type { Memo } from '../types/memo';
import type { Photo } from '../types/photo';
import type { QrEntry } from '../types/qr';
import type { Sheet } from '../types/sheet';
import type { FocusLogEntry } from '../types/timer';
import type { Bookmark } from '../types/web';
import { createCollection, type Collection } from './collection';
import type { Database } from './database';
import { calcEntryDefinition } from './definitions/calculator';
import {
  checklistDefinition,
  checklistItemDefinition,
  completionLogDefinition,
} from './definitions/checklist';
import { contactDefinition } from './definitions/contact';
import { drawingDefinition } from './definitions/drawing';
import { recentFileDefinition } from './definitions/file';
import { mapNoteDefinition } from './definitions/map';
import { memoDefinition } from './definitions/memo';
import { photoDefinition } from './definitions/photo';
import { qrEntryDefinition } from './definitions/qr';
import { sheetDefinition } from './definitions/sheet';
import { focusLogEntryDefinition } from './definitions/timer';
import { bookmarkDefinition } from './definitions/web';
import {
  createSyncedCollection,
  type SyncedCollection,
} from './syncedCollection';

export type Collections = {
  memos: SyncedCollection<Memo>;
  contacts: SyncedCollection<Contact>;
  checklists: SyncedCollection<Checklist>;
  checklistItems: SyncedCollection<ChecklistItem>;
  completionLogs: SyncedCollection<CompletionLog>;
  sheets: SyncedCollection<Sheet>;
  calcEntries: Collection<CalcEntry>;
  drawings: SyncedCollection<Drawing>;
  bookmarks: SyncedCollection<Bookmark>;
  mapNotes: SyncedCollection<MapNote>;
  qrEntries: Collection<QrEntry>;
  recentFiles: Collection<RecentFile>;
  photos: Collection<Photo>;
  focusLog: Collection<FocusLogEntry>;
};

export function createCollections(
  database: Database,
  clock: Clock,
): Collections {
  return {
    memos: createSyncedCollection(database, clock, memoDefinition),
    contacts: createSyncedCollection(database, clock, contactDefinition),
    checklists: createSyncedCollection(database, clock, checklistDefinition),
    checklistItems: createSyncedCollection(
      database,
      clock,
      checklistItemDefinition,
    ),
    completionLogs: createSyncedCollection(
      database,
      clock,
      completionLogDefinition,
    ),
    sheets: createSyncedCollection(database, clock, sheetDefinition),
    calcEntries: createCollection(database, calcEntryDefinition),
    drawings: createSyncedCollection(database, clock, drawingDefinition),
    bookmarks: createSyncedCollection(database, clock, bookmarkDefinition),
    mapNotes: createSyncedCollection(database, clock, mapNoteDefinition),
    qrEntries: createCollection(database, qrEntryDefinition),
    recentFiles: createCollection(database, recentFileDefinition),
    photos: createCollection(database, photoDefinition),
    focusLog: createCollection(database, focusLogEntryDefinition),
  };
}
