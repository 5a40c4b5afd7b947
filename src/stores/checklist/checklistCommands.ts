import { pick } from 'es-toolkit';
import {
  containsDay,
  formatEpochDay,
  getPeriodAt,
  getTransitionPeriod,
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
  /** A schedule change keeps the current completions. */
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
  { getItems }: ChecklistQueries,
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
        const transitionPeriod = getTransitionPeriod(
          checklist,
          { ...checklist, ...changes },
          clock.getWallTimeMs(),
        );
        checklists.updateRecord(checklistId, {
          ...changes,
          ...(transitionPeriod && { transitionPeriod }),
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
        const period = getPeriodAt(checklist, day);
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
