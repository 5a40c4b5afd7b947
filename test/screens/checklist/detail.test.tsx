import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { RETRY_DELAY_MS } from '../../../src/storage/writeQueue';
import {
  advanceClock,
  applyChange,
  chooseAction,
  finishAnimations,
  pressButton,
  pressControl,
  pressSystemBack,
  runAccessibilityAction,
} from '../../support/app';
import {
  getCheckbox,
  getItemTexts,
  getStoredChecklist,
  renderDetail,
  restartOnDetail,
} from '../../support/checklist';

describe('a completion', () => {
  test('updates the summary', async () => {
    await renderDetail();
    await pressControl('checkbox', 'Mail');
    expect(screen.getByText('1/2')).toBeVisible();
  });

  test('survives a restart', async () => {
    const app = await renderDetail();
    await pressControl('checkbox', 'Mail');
    await restartOnDetail(app);
    expect(getCheckbox('Mail')).toBeChecked();
  });

  test('is stored once a full storage has space again', async () => {
    const app = await renderDetail();
    app.services.keyValueStorage.setFault('full');
    await pressControl('checkbox', 'Mail');
    app.services.keyValueStorage.setFault('none');
    await advanceClock(RETRY_DELAY_MS);
    await restartOnDetail(app);
    expect(getCheckbox('Mail')).toBeChecked();
  });

  test('plays a light haptic, and a success haptic for the last item', async () => {
    const app = await renderDetail();
    await pressControl('checkbox', 'Mail');
    await pressControl('checkbox', 'Plan');
    expect(app.services.haptics.playedHaptics).toEqual(['light', 'success']);
  });

  test('the last item shows "All done"', async () => {
    await renderDetail({ doneItems: ['Mail'] });
    await pressControl('checkbox', 'Plan');
    expect(screen.getByText('All done')).toBeVisible();
  });
});

test('a list of 500 items renders only the first rows', async () => {
  await renderDetail({ items: range(500).map(index => `Item ${index}`) });
  expect(getItemTexts()).toHaveLength(14);
});

test('an item moves down', async () => {
  await renderDetail();
  await runAccessibilityAction(
    screen.getByLabelText('Reorder Mail'),
    'moveDown',
  );
  expect(getItemTexts()).toEqual(['Plan', 'Mail']);
});

test('a deleted item leaves the list', async () => {
  await renderDetail();
  await runAccessibilityAction(getCheckbox('Mail'), 'delete');
  expect(getItemTexts()).toEqual(['Plan']);
});

test('Undo restores a deleted item with its completion', async () => {
  await renderDetail({ doneItems: ['Mail'] });
  await runAccessibilityAction(getCheckbox('Mail'), 'delete');
  await pressButton('Undo');
  expect(getCheckbox('Mail')).toBeChecked();
});

describe('with finished items hidden', () => {
  beforeEach(async () => {
    await renderDetail({ items: ['Mail', 'Plan', 'Tea'], doneItems: ['Plan'] });
    await chooseAction('More', 'Hide finished items');
    await finishAnimations();
  });

  test('a checked item leaves the list', async () => {
    await pressControl('checkbox', 'Mail');
    await finishAnimations();
    expect(getItemTexts()).toEqual(['Tea']);
  });

  test('an item moves past the hidden ones', async () => {
    await runAccessibilityAction(
      screen.getByLabelText('Reorder Mail'),
      'moveDown',
    );
    expect(getItemTexts()).toEqual(['Tea', 'Mail']);
  });

  test('a button shows them again', async () => {
    await pressButton('Show 1 finished item');
    await finishAnimations();
    expect(getItemTexts()).toEqual(['Mail', 'Plan', 'Tea']);
  });
});

test('"Untick all" clears every completion', async () => {
  await renderDetail({ doneItems: ['Mail', 'Plan'] });
  await chooseAction('More', 'Untick all');
  expect(screen.getByText('0/2')).toBeVisible();
});

test('Undo after "Untick all" restores only the earlier completions', async () => {
  await renderDetail({ doneItems: ['Mail'] });
  await chooseAction('More', 'Untick all');
  await pressButton('Undo');
  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(
    'Mail',
  );
});

test('sharing sends the title and the items with their state', async () => {
  const app = await renderDetail({ doneItems: ['Mail'] });
  await chooseAction('More', 'Share as text');
  expect(app.services.sharing.sharedTexts).toEqual(['Morning\n☑ Mail\n☐ Plan']);
});

test('deleting the checklist returns to the list', async () => {
  await renderDetail();
  await chooseAction('More', 'Delete');
  expect(screen.getByText('No checklists yet')).toBeOnTheScreen();
});

test('the screen says so when sync deletes the checklist', async () => {
  const app = await renderDetail();
  await applyChange(() =>
    app.stores.collections.checklists.deleteRecord(getStoredChecklist(app).id),
  );
  expect(screen.getByText('This item was deleted')).toBeVisible();
});

test('Android’s back ends edit mode before it leaves the screen', async () => {
  await renderDetail();
  await chooseAction('More', 'Rename or delete items');
  await pressSystemBack();
  await finishAnimations();
  expect(getCheckbox('Mail')).toBeOnTheScreen();
});
