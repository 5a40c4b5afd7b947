import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { seedChecklist } from '../../support/checklistStore';
import {
  chooseAction,
  pressButton,
  pressControl,
  pressSystemBack,
  renderApp,
  runAccessibilityAction,
} from '../../support/app';
import { getItemTexts, renderChecklists } from '../../support/checklist';

const MENU = 'More actions for Morning';

function renderList(checklists) {
  return renderApp({
    link: '/checklist',
    seedData: launch =>
      checklists.forEach(options => seedChecklist(launch, options)),
  });
}

function getTexts(pattern) {
  return screen.getAllByText(pattern).map(text => text.props.children);
}

test('an empty list shows a hint and an add button', async () => {
  await renderApp({ link: '/checklist' });
  expect(
    screen.getByText('Lists reset every day, week or month.'),
  ).toBeVisible();
  expect(screen.getByRole('button', { name: 'New checklist' })).toBeVisible();
});

test('checklists are grouped by period', async () => {
  await renderList([
    { title: 'Bills', period: 'monthly' },
    { title: 'Morning' },
  ]);
  expect(getTexts(/^(Daily|Weekly|Monthly|Bills|Morning)$/)).toEqual([
    'Daily',
    'Morning',
    'Monthly',
    'Bills',
  ]);
});

test.each([
  ['daily', '1/2 done · resets in 14 h'],
  ['weekly', '1/2 done · resets Monday'],
  ['monthly', '1/2 done · resets Feb 1'],
])('a %s card reads "%s"', async (period, expectedText) => {
  await renderChecklists({ period, doneItems: ['Mail'] });
  expect(screen.getByText(expectedText)).toBeVisible();
});

test('the ring of a card with 199 of 200 items done reads 99%', async () => {
  await renderChecklists({
    items: range(200).map(String),
    doneItems: range(199).map(String),
  });
  expect(
    screen.getByText('99%', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test('a checklist moves within its group', async () => {
  await renderList([{ title: 'Morning' }, { title: 'Evening' }]);
  await pressControl('switch', 'Reorder checklists');
  await runAccessibilityAction(
    screen.getByLabelText('Reorder Evening'),
    'moveUp',
  );
  await pressControl('switch', 'Reorder checklists');
  expect(getTexts(/^(Morning|Evening)$/)).toEqual(['Evening', 'Morning']);
});

test('Android’s back ends reordering before it leaves the screen', async () => {
  await renderChecklists();
  await chooseAction(MENU, 'Duplicate');
  await pressControl('switch', 'Reorder checklists');
  await pressSystemBack();
  expect(
    screen.getByRole('switch', { name: 'Reorder checklists' }),
  ).not.toBeChecked();
});

test('a duplicate has the same items, unchecked', async () => {
  await renderChecklists({ doneItems: ['Mail'] });
  await chooseAction(MENU, 'Duplicate');
  await pressButton(/^Morning copy/);
  expect(getItemTexts()).toEqual(['Mail', 'Plan']);
  expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
});

test('deleting writes only the checklist', async () => {
  const app = await renderChecklists({ doneItems: ['Mail'] });
  const setMany = jest.spyOn(app.services.keyValueStorage, 'setMany');
  await chooseAction(MENU, 'Delete');
  expect(
    setMany.mock.calls.flatMap(([entries]) => Object.keys(entries)),
  ).toEqual([expect.stringMatching(/^checklists\//)]);
});

test('a deleted checklist leaves the list', async () => {
  await renderChecklists();
  await chooseAction(MENU, 'Delete');
  expect(screen.getByText('No checklists yet')).toBeVisible();
});

test('Undo restores a deleted checklist with its completions', async () => {
  await renderChecklists({ doneItems: ['Mail'] });
  await chooseAction(MENU, 'Delete');
  await pressButton('Undo');
  expect(screen.getByText(/^1\/2 done/)).toBeVisible();
});

test('skipping today shows on the card', async () => {
  await renderChecklists();
  await chooseAction(MENU, 'Skip today');
  expect(screen.getByText(/^Skipped/)).toBeVisible();
});

test('a skip can be undone', async () => {
  await renderChecklists();
  await chooseAction(MENU, 'Skip today');
  await chooseAction(MENU, 'Stop skipping');
  expect(screen.getByText(/^0\/2 done/)).toBeVisible();
});
