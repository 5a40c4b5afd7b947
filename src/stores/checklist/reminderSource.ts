import { memoize } from 'es-toolkit';
import { planReminders } from '../../domain/checklist';
import { i18n } from '../../i18n';
import type { Loadable } from '../../storage/loader';
import type { SyncedCollection } from '../../storage/syncedCollection';
import type {
  Checklist,
  ChecklistItem,
  CompletionLog,
} from '../../types/checklist';
import type { PlannedNotification } from '../../types/notification';
import { combineUnsubscribes, type Unsubscribe } from '../../utils/emitter';
import type { StoreContext } from '../context';
import type { NotificationSource } from '../notification/source';
import type { ChecklistQueries } from './checklistQueries';

const LOAD_START_TIMEOUT_MS = 1000;

/** Resolves when a screen starts loading `source`, or after the timeout. */
function waitForLoadStart(source: Loadable): Promise<void> {
  return new Promise(resolve => {
    const timeout = setTimeout(stopWaiting, LOAD_START_TIMEOUT_MS);
    const unsubscribe = source.subscribeToLoadStatus(stopWaiting);

    function stopWaiting(): void {
      clearTimeout(timeout);
      unsubscribe();
      resolve();
    }
  });
}

function hasReminder(checklist: Checklist | undefined): boolean {
  return checklist?.reminderMinuteOfDay !== undefined;
}

export function createReminderSource(
  { collections, services: { clock } }: StoreContext,
  { sources, getState }: ChecklistQueries,
): NotificationSource {
  const { checklists, checklistItems, completionLogs } = collections;

  function planChecklistNotifications(
    checklist: Checklist,
  ): PlannedNotification[] {
    const nowMs = clock.getWallTimeMs();
    const formatBody = memoize((count: number) =>
      i18n.t('checklist.reminder.body', { count }),
    );
    return planReminders(getState(checklist, nowMs).history).map(
      ({ fireAtMs, remainingCount }) => ({
        id: `checklist-${checklist.id}-${fireAtMs}`,
        kind: 'reminder',
        title: checklist.title,
        body: formatBody(remainingCount),
        fireAtMs,
        url: `fudebako://checklist/${checklist.id}`,
      }),
    );
  }

  /** Ignores changes to the checklists that have no reminder. */
  function subscribeToChildRecords(
    {
      versions,
    }: SyncedCollection<ChecklistItem> | SyncedCollection<CompletionLog>,
    listener: () => void,
  ): Unsubscribe {
    function affectsReminder(id: string): boolean {
      const version = versions.getRecord(id);
      return version && 'checklistId' in version
        ? hasReminder(checklists.getRecord(version.checklistId))
        : true;
    }
    return versions.subscribe(ids => {
      if (ids.some(affectsReminder)) {
        listener();
      }
    });
  }

  return {
    async planNotifications() {
      await checklists.ensureLoaded();
      if (!checklists.getRecords().some(hasReminder)) {
        return [];
      }
      if (completionLogs.getLoadStatus() === 'idle') {
        // At launch, let the first screen render before the logs are parsed.
        await waitForLoadStart(completionLogs);
      }
      await Promise.all(sources.map(source => source.ensureLoaded()));
      return checklists
        .getRecords()
        .filter(hasReminder)
        .flatMap(planChecklistNotifications);
    },

    subscribe: listener =>
      combineUnsubscribes(
        checklists.subscribe(() => listener()),
        subscribeToChildRecords(checklistItems, listener),
        subscribeToChildRecords(completionLogs, listener),
      ),
  };
}
