import { range } from 'es-toolkit';
import { CheckMark } from '../../../src/components/checklist/CheckMark';
import { ItemList } from '../../../src/components/checklist/detail/ItemList';
import { ProgressCard } from '../../../src/components/checklist/detail/ProgressCard';
import { RecordCard } from '../../../src/components/common/RecordCard';
import { advanceClock, pressControl } from '../../support/app';
import { renderDetail } from '../../support/checklist';

/** Keeps the real component, and records each of its renders. */
function mockComponent(path) {
  const name = path.split('/').pop();
  const actual = jest.requireActual(`../../../src/components/${path}`);
  return { [name]: jest.fn(actual[name]) };
}

jest.mock('../../../src/components/checklist/CheckMark', () =>
  mockComponent('checklist/CheckMark'),
);
jest.mock('../../../src/components/checklist/detail/ItemList', () =>
  mockComponent('checklist/detail/ItemList'),
);
jest.mock('../../../src/components/checklist/detail/ProgressCard', () =>
  mockComponent('checklist/detail/ProgressCard'),
);
jest.mock('../../../src/components/common/RecordCard', () =>
  mockComponent('common/RecordCard'),
);

let app;

beforeEach(async () => {
  app = await renderDetail({ items: range(10).map(index => `Item ${index}`) });
  await advanceClock(2000);
});

test('a toggle writes one record', async () => {
  const setMany = jest.spyOn(app.services.keyValueStorage, 'setMany');
  await pressControl('checkbox', 'Item 3');
  expect(
    setMany.mock.calls.flatMap(([entries]) => Object.keys(entries)),
  ).toEqual([expect.stringMatching(/^completionLogs\/[a-z0-9-]+$/)]);
});

test.each([
  ['one row', CheckMark, 1],
  ['the summary once', ProgressCard, 1],
  ['no item list', ItemList, 0],
  ['no card of the covered screen', RecordCard, 0],
])('a toggle renders %s', async (_case, Component, expectedCount) => {
  Component.mockClear();
  await pressControl('checkbox', 'Item 3');
  expect(Component).toHaveBeenCalledTimes(expectedCount);
});
