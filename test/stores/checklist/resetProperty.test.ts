import fc from 'fast-check';
import moment from 'moment';
import { DAY_MS, HOUR_MS } from '../../../src/constants/time';
import { isDoneInPeriod } from '../../../src/domain/checklist';
import { loadChecklist } from '../../support/checklistStore';
import { setTimeZone } from '../../support/time';

const ITEMS = ['A', 'B', 'C'];
const MOMENT_UNITS = { daily: 'day', weekly: 'isoWeek', monthly: 'month' };
const RUN_OPTIONS = { seed: 20270108, numRuns: 150 };

const scenarioArbitrary = fc.record({
  timeZone: fc.constantFrom('Asia/Tokyo', 'Europe/Berlin', 'America/Santiago'),
  period: fc.constantFrom('daily', 'weekly', 'monthly'),
  now: fc.integer({ min: Date.UTC(2024, 0), max: Date.UTC(2028, 0) }),
  steps: fc.array(
    fc.record({
      toggledItems: fc.array(fc.constantFrom(...ITEMS), { maxLength: 4 }),
      advanceMs: fc.oneof(
        fc.nat(12 * HOUR_MS),
        fc.nat(4 * DAY_MS),
        fc.nat(45 * DAY_MS),
      ),
    }),
    { minLength: 5, maxLength: 30 },
  ),
});

/** The reference: a stored `done` flag, cleared when the period start passes `lastResetAt`. */
function createStoredResetModel(period, startMs) {
  const doneItems = new Set();
  let lastResetAt = startMs;
  return {
    getDoneItems: () => ITEMS.filter(text => doneItems.has(text)),
    toggleItem: text => doneItems.delete(text) || doneItems.add(text),
    setTime(nowMs) {
      if (moment(nowMs).startOf(MOMENT_UNITS[period]).valueOf() > lastResetAt) {
        doneItems.clear();
        lastResetAt = nowMs;
      }
    },
  };
}

function getDoneItems(checklist) {
  const { history, result } = checklist.getState();
  return history.items
    .filter(({ logs }) => isDoneInPeriod(logs, result, history.today))
    .map(({ item }) => item.text);
}

function toggleItem(checklist, text) {
  checklist.setDone(text, !getDoneItems(checklist).includes(text));
}

function getVersions({ stores: { collections } }) {
  return ['checklists', 'checklistItems', 'completionLogs'].flatMap(name =>
    collections[name].versions.getRecords(),
  );
}

function assertForAnyScenario(checkScenario) {
  return fc.assert(
    fc.asyncProperty(scenarioArbitrary, async scenario => {
      const { timeZone, period, now } = scenario;
      setTimeZone(timeZone);
      checkScenario(
        await loadChecklist({ period, now, items: ITEMS }),
        scenario,
      );
    }),
    RUN_OPTIONS,
  );
}

test('any sequence of toggles and clock advances matches a stored reset', () =>
  assertForAnyScenario((checklist, { period, now, steps }) => {
    const model = createStoredResetModel(period, now);
    let nowMs = now;
    for (const { toggledItems, advanceMs } of steps) {
      toggledItems.forEach(model.toggleItem);
      toggledItems.forEach(text => toggleItem(checklist, text));
      expect(getDoneItems(checklist)).toEqual(model.getDoneItems());
      nowMs += advanceMs;
      model.setTime(nowMs);
      checklist.setTime(nowMs);
      expect(getDoneItems(checklist)).toEqual(model.getDoneItems());
    }
  }));

test('no clock advance changes a synced record', () =>
  assertForAnyScenario((checklist, { steps }) => {
    for (const { toggledItems, advanceMs } of steps) {
      toggledItems.forEach(text => toggleItem(checklist, text));
      const expectedVersions = getVersions(checklist);
      checklist.setTime(checklist.services.clock.getWallTimeMs() + advanceMs);
      checklist.getState();
      expect(getVersions(checklist)).toEqual(expectedVersions);
    }
  }));
