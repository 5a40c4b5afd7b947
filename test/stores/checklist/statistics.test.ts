import { getCurrentStreak, getStatistics } from '../../../src/domain/checklist';
import { loadChecklist } from '../../support/checklistStore';
import { setTimeZone } from '../../support/time';

// Today is Friday, January 8.
function loadHistory(doneDays, settings) {
  const doneDates = doneDays.map(day => `2027-01-0${day}`);
  return loadChecklist({ createdAt: '2027-01-01', doneDates, ...settings });
}

const readStreak = checklist => getCurrentStreak(checklist.getState().history);
const readStatistics = checklist => getStatistics(checklist.getState().history);

describe('the current streak', () => {
  test.each([
    ['survives the unfinished current period', [6, 7], 2],
    ['includes the finished current period', [6, 7, 8], 3],
    ['ends at a missed period', [5, 6], 0],
  ])('%s', async (_behaviour, doneDays, expectedStreak) => {
    expect(readStreak(await loadHistory(doneDays))).toBe(expectedStreak);
  });

  test('ends at a partly finished period', async () => {
    const checklist = await loadHistory([5, 6, 7]);
    checklist.setDone('Plan', false, '2027-01-06');
    expect(readStreak(checklist)).toBe(1);
  });

  test('continues across a skipped period', async () => {
    const checklist = await loadHistory([5, 7]);
    checklist.skipDate('2027-01-06');
    expect(readStreak(checklist)).toBe(2);
  });

  test('ignores an item in the periods before it was created', async () => {
    const checklist = await loadHistory([6, 7]);
    checklist.stores.checklist.addItems(checklist.id, 'Stretch');
    expect(readStreak(checklist)).toBe(2);
  });

  test('ignores a deleted item', async () => {
    const checklist = await loadHistory([6]);
    checklist.setDone('Mail', true, '2027-01-07');
    checklist.stores.collections.checklistItems.deleteRecord(
      checklist.getItem('Plan').id,
    );
    expect(readStreak(checklist)).toBe(2);
  });

  test('counts weeks for a weekly checklist', async () => {
    expect(readStreak(await loadHistory([1, 5], { period: 'weekly' }))).toBe(2);
  });

  test('counts items that were created under a clock set to 2030', async () => {
    expect(
      readStreak(await loadHistory([6, 7], { createdAt: '2030-06-01' })),
    ).toBe(2);
  });

  test('keeps the first day after a move to a time zone that is ahead', async () => {
    setTimeZone('America/Los_Angeles');
    const checklist = await loadChecklist({
      now: '2027-01-08T20:00:00-08:00',
      doneItems: ['Mail', 'Plan'],
    });
    setTimeZone('Asia/Tokyo');
    expect(readStreak(checklist)).toBe(1);
  });
});

test('the best streak is the longest one in the history', async () => {
  expect(readStatistics(await loadHistory([1, 2, 3, 6, 7])).bestStreak).toBe(3);
});

test('the completion rate leaves out skipped periods and the open one', async () => {
  const checklist = await loadHistory([1, 2, 3]);
  checklist.skipDate('2027-01-07');
  expect(readStatistics(checklist).completionRate).toBe(0.5);
});

test('each item has its own rate', async () => {
  const checklist = await loadHistory([6], { createdAt: '2027-01-06' });
  checklist.setDone('Mail', true, '2027-01-07');
  expect(readStatistics(checklist).itemRates.map(({ rate }) => rate)).toEqual([
    1, 0.5,
  ]);
});

test('a new checklist has no completion rate', async () => {
  expect(readStatistics(await loadChecklist()).completionRate).toBeUndefined();
});
