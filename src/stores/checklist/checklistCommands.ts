import { pick } from 'es-toolkit';
import {
  containsDay,
  formatEpochDay,
  getPeriodAt,
  getPeriodResult,
  getScheduleChanges,
  getToday,
  parseEpochDay,
  type EpochDay,
} from '../../domain/checklist';
import { getNextOrder } from '../../domain/ordering';
import {
  checklistSettingsSchema,
  type Checklist,
  type ChecklistSettings,
} from '../../types/checklist';
import type { StoreContext } from '../context';
import type { ChecklistQueries } from './checklistQueries';

type ChecklistChanges = Partial<
  ChecklistSettings & Pick<Checklist, 'hidesDoneItems'>
>;

/** A command that takes `checklistId` does nothing once that checklist has been deleted. */
export interface ChecklistCommands {
  createChecklist(settings: ChecklistSettings): Checklist;
  /** A schedule change keeps the current completions and the history. */
  updateChecklist(checklistId: string, changes: ChecklistChanges): void;
  /** Copies the settings and the items, without their history. */
  duplicateChecklist(checklist: Checklist, title: string): Checklist;
  setPeriodSkipped(
    checklistId: string,
    day: EpochDay,
    isSkipped: boolean,
  ): void;
}

export function createChecklistCommands(
  {
    collections: { checklists, checklistItems },
    services: { clock },
  }: StoreContext,
  { getItems, getState }: ChecklistQueries,
): ChecklistCommands {
  function createChecklist(settings: ChecklistSettings): Checklist {
    return checklists.createRecord({
      ...settings,
      order: getNextOrder(checklists.getRecords()),
      skippedDates: [],
    });
  }

  return {
    createChecklist,

    updateChecklist(checklistId, changes) {
      const checklist = checklists.getRecord(checklistId);
      if (checklist) {
        const nowMs = clock.getWallTimeMs();
        const { history, result } = getState(checklist, nowMs);
        const isFirstPeriod =
          getPeriodResult(history, result.startDay - 1).status === 'empty';
        const scheduleChanges = getScheduleChanges(
          checklist,
          { ...checklist, ...changes },
          { nowMs, isFirstPeriod },
        );
        checklists.updateRecord(checklistId, {
          ...changes,
          ...(scheduleChanges && { scheduleChanges }),
        });
      }
    },

    duplicateChecklist(checklist, title) {
      const settings = pick(checklist, checklistSettingsSchema.keyof().options);
      const copy = createChecklist({ ...settings, title });
      const createdAt = clock.getWallTimeMs();
      for (const { text, order } of getItems(checklist.id)) {
        checklistItems.createRecord({
          checklistId: copy.id,
          text,
          order,
          createdAt,
        });
      }
      return copy;
    },

    setPeriodSkipped(checklistId, day, isSkipped) {
      const checklist = checklists.getRecord(checklistId);
      if (checklist) {
        const today = getToday(checklist, clock.getWallTimeMs());
        const period = getPeriodAt(checklist, day, today);
        const otherDates = checklist.skippedDates.filter(
          date => !containsDay(period, parseEpochDay(date)),
        );
        checklists.updateRecord(checklistId, {
          skippedDates: isSkipped
            ? [...otherDates, formatEpochDay(day)]
            : otherDates,
        });
      }
    },
  };
}
