import type { StoreContext } from '../context';
import type { NotificationSource } from '../notification/source';
import {
  createChecklistCommands,
  type ChecklistCommands,
} from './checklistCommands';
import {
  createChecklistQueries,
  type ChecklistQueries,
} from './checklistQueries';
import { createItemCommands, type ItemCommands } from './itemCommands';
import { createReminderSource } from './reminderSource';

export interface ChecklistStore
  extends ChecklistQueries, ChecklistCommands, ItemCommands {
  notificationSource: NotificationSource;
}

export function createChecklistStore(context: StoreContext): ChecklistStore {
  const queries = createChecklistQueries(context);
  return {
    ...queries,
    ...createChecklistCommands(context, queries),
    ...createItemCommands(context, queries),
    notificationSource: createReminderSource(context, queries),
  };
}
