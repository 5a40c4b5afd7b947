import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { subscribeToForeground } from '../../services/lifecycle';
import type { AlarmAccess } from '../../services/notifications';
import type {
  NotificationEvent,
  NotificationKind,
  PlannedNotification,
} from '../../types/notification';
import { combineUnsubscribes } from '../../utils/emitter';
import type { ChecklistStore } from '../checklist/checklistStore';
import type { StoreContext } from '../context';
import type { LinkStore } from '../linkStore';
import type { PermissionStore } from '../permissionStore';
import type { TimerStore } from '../timer/timerStore';
import { createReconciler } from './reconciler';
import type { NotificationSource } from './source';

type NotificationState = {
  alarmAccess: AlarmAccess;
  /** The system rejected part of the latest reconciliation. */
  hasFailed: boolean;
};

export interface NotificationStore {
  state: StoreApi<NotificationState>;
  /** Plans every source again and reconciles. A failure sets `hasFailed`. */
  refreshNotifications(): Promise<void>;
  /** Resolves once the result is stored and scheduled, so that a background task can end. */
  handleEvent(event: NotificationEvent): Promise<void>;
}

type Dependencies = {
  checklist: ChecklistStore;
  link: LinkStore;
  permission: PermissionStore;
  timer: TimerStore;
};

type SourceEntry = {
  source: NotificationSource;
  kinds: NotificationKind[];
  /** Cached until the source changes. */
  plan?: Promise<PlannedNotification[]>;
};

export function createNotificationStore(
  { services, database, addStartupTask }: StoreContext,
  { checklist, link, permission, timer }: Dependencies,
): NotificationStore {
  const state = createStore<NotificationState>(() => ({
    alarmAccess: { channel: true, exactTiming: true },
    hasFailed: false,
  }));
  const entries: SourceEntry[] = [
    { source: timer.notificationSource, kinds: ['alarm', 'countdown'] },
    { source: checklist.notificationSource, kinds: ['reminder'] },
  ];
  const reconcileNotifications = createReconciler(services);
  const runSerially = pLimit(1);
  let queuedRun: Promise<void> | undefined;

  async function reconcileSources(): Promise<void> {
    const plan: PlannedNotification[] = [];
    const unreadableKinds: NotificationKind[] = [];
    for (const entry of entries) {
      try {
        entry.plan ??= entry.source.planNotifications();
        plan.push(...(await entry.plan));
      } catch {
        entry.plan = undefined;
        unreadableKinds.push(...entry.kinds);
      }
    }
    const alarmAccess = await services.notifications.getAlarmAccess();
    state.setState({ alarmAccess });
    await reconcileNotifications(plan, {
      isExact: alarmAccess.exactTiming,
      unreadableKinds,
    });
  }

  /** Requests made before a run starts share that run. */
  function refreshEntries(changedEntries: SourceEntry[]): Promise<void> {
    for (const entry of changedEntries) {
      entry.plan = undefined;
    }
    queuedRun ??= runSerially(() => {
      queuedRun = undefined;
      return reconcileSources().then(
        () => state.setState({ hasFailed: false }),
        () => state.setState({ hasFailed: true }),
      );
    });
    return queuedRun;
  }

  function refreshNotifications(): Promise<void> {
    return refreshEntries(entries);
  }

  async function handleEvent(event: NotificationEvent): Promise<void> {
    if (event.type === 'press') {
      link.openLink(event.url);
      return;
    }
    try {
      await timer.ensureLoaded();
      if (event.type === 'action') {
        timer.dispatchAction({ type: event.action, id: event.targetId });
      }
      await refreshNotifications();
      await database.flushWrites();
    } catch {
      // The timer's load status and the database's health report these failures.
    }
  }

  addStartupTask(() => {
    void refreshNotifications();
    return combineUnsubscribes(
      ...entries.map(entry =>
        entry.source.subscribe(() => refreshEntries([entry])),
      ),
      subscribeToForeground(services.lifecycle, refreshNotifications),
      services.clock.subscribe(refreshNotifications),
      services.notifications.subscribe(handleEvent),
      permission.statuses.subscribe((statuses, previousStatuses) => {
        if (statuses.notifications !== previousStatuses.notifications) {
          void refreshNotifications();
        }
      }),
    );
  });

  return { state, refreshNotifications, handleEvent };
}
