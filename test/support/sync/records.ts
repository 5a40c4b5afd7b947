import { range } from 'es-toolkit';
import { DEFAULT_CHECKLIST_SETTINGS } from '../../../src/types/checklist';

export function addMemo({ memos }, title, body = '') {
  return memos.createRecord({ title, body, createdAt: 0 });
}

export function addMemos(collections, memoCount) {
  return range(memoCount).map(index => addMemo(collections, `Memo ${index}`));
}

export function addDeletedMemo({ memos }, title, body = '') {
  const memo = addMemo({ memos }, title, body);
  memos.deleteRecord(memo.id);
  return memo;
}

export function addChecklist({ checklists, checklistItems }, title, itemTexts) {
  const checklist = checklists.createRecord({
    ...DEFAULT_CHECKLIST_SETTINGS,
    title,
    order: 0,
    skippedDates: [],
  });
  const items = itemTexts.map((text, order) =>
    checklistItems.createRecord({
      checklistId: checklist.id,
      text,
      order,
      createdAt: Date.now(),
    }),
  );
  return { checklist, items };
}

export function addCompletionLog({ completionLogs }, { id, checklistId }) {
  return completionLogs.createRecord({ checklistId, itemId: id, entries: {} });
}

export const STROKE_PATH = 'drawings/sketch.json';

export async function addDrawing({ drawings, services }, strokeText) {
  await services.files.writeText(STROKE_PATH, strokeText);
  return drawings.createRecord({ title: 'Sketch', strokePath: STROKE_PATH });
}

export function getMemoTitles({ memos }) {
  return memos
    .getRecords()
    .map(memo => memo.title)
    .sort();
}

export function getTrashTitles({ stores }) {
  return stores.trash
    .getRecords()
    .map(
      ({ collection, tombstone }) =>
        collection.definition.summarizeRecord(tombstone).title,
    );
}
