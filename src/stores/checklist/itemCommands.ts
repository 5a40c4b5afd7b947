import {
  createCompletionEntries,
  getPeriodAt,
  getToday,
  isDoneInPeriod,
  joinLines,
  parseItemTexts,
  validateItemText,
  validateNewItems,
  type EpochDay,
  type ItemError,
} from '../../domain/checklist';
import { getNextOrder } from '../../domain/ordering';
import type { ChecklistItem } from '../../types/checklist';
import type { StoreContext } from '../context';
import type { ChecklistQueries } from './checklistQueries';

export interface ItemCommands {
  /** Adds one item per line of `input`. On an error, it adds none. */
  addItems(checklistId: string, input: string): ItemError | undefined;
  /** Does nothing once the item has been deleted. */
  renameItem(itemId: string, input: string): ItemError | undefined;
  /**
   * Checks or unchecks an item in the period that contains `day`, by default the
   * current one. Returns whether that changed anything.
   */
  setItemDone(item: ChecklistItem, done: boolean, day?: EpochDay): boolean;
  /** `setItemDone` for each of `items`. Returns those that changed. */
  setItemsDone(
    items: readonly ChecklistItem[],
    done: boolean,
    day?: EpochDay,
  ): ChecklistItem[];
}

export function createItemCommands(
  { collections, database, services: { clock } }: StoreContext,
  { batchChanges, getItems, getLogs }: ChecklistQueries,
): ItemCommands {
  const { checklists, checklistItems, completionLogs } = collections;

  function setItemDone(
    { id: itemId, checklistId }: ChecklistItem,
    done: boolean,
    day?: EpochDay,
  ): boolean {
    const checklist = checklists.getRecord(checklistId);
    if (!checklist || !checklistItems.getRecord(itemId)) {
      return false;
    }
    const nowMs = clock.getWallTimeMs();
    const today = getToday(checklist, nowMs);
    const period = getPeriodAt(checklist, day ?? today, today);
    const logs = getLogs(itemId);
    if (isDoneInPeriod(logs, period, today) === done) {
      return false;
    }
    const logIdPrefix = `${itemId}-${database.getDeviceId()}`;
    const log = logs.find(({ id }) => id.startsWith(logIdPrefix));
    const entries = {
      ...log?.entries,
      ...createCompletionEntries(logs, { done, period, today, nowMs }),
    };
    if (log) {
      completionLogs.updateRecord(log.id, { entries });
    } else {
      // The suffix keeps this log from replacing a corrupt one that the cloud or a backup still has.
      const logId = `${logIdPrefix}-${nowMs}`;
      completionLogs.createRecord({ checklistId, itemId, entries }, logId);
    }
    return true;
  }

  return {
    addItems(checklistId, input) {
      const items = getItems(checklistId);
      const texts = parseItemTexts(input);
      const error = validateNewItems(texts, items.length);
      if (!error) {
        const firstOrder = getNextOrder(items);
        const createdAt = clock.getWallTimeMs();
        batchChanges(() =>
          texts.forEach((text, index) =>
            checklistItems.createRecord({
              checklistId,
              text,
              createdAt,
              order: firstOrder + index,
            }),
          ),
        );
      }
      return error;
    },

    renameItem(itemId, input) {
      const item = checklistItems.getRecord(itemId);
      if (!item) {
        return undefined;
      }
      const text = joinLines(input);
      const error = validateItemText(text);
      if (!error && item.text !== text) {
        checklistItems.updateRecord(itemId, { text });
      }
      return error;
    },

    setItemDone,

    setItemsDone: (items, done, day) =>
      batchChanges(() => items.filter(item => setItemDone(item, done, day))),
  };
}
