import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import {
  applyChange,
  chooseAction,
  enterText,
  finishAnimations,
  pressButton,
  pressControl,
  restartApp,
  runAccessibilityAction,
  setLifecycleState,
} from '../../support/app';
import {
  getCheckbox,
  getItemTexts,
  getStoredChecklist,
  renderDetail,
} from '../../support/checklist';

function pressReturn(label) {
  return applyChange(() =>
    fireEvent(screen.getByLabelText(label), 'submitEditing'),
  );
}

describe('ticking', () => {
  test('updates the summary', async () => {
    await renderDetail();
    await pressControl('checkbox', 'Mail');
    expect(screen.getByText('1/2')).toBeVisible();
  });

  test('survives a restart', async () => {
    const app = await renderDetail();
    await pressControl('checkbox', 'Mail');
    await restartApp(app, { link: `checklist/${getStoredChecklist(app).id}` });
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

describe('adding', () => {
  test('Return appends the item', async () => {
    await renderDetail();
    await enterText('Add an item', ' Stretch ');
    await pressReturn('Add an item');
    expect(getItemTexts()).toEqual(['Mail', 'Plan', 'Stretch']);
  });

  test('a double tap adds once', async () => {
    await renderDetail({ items: [] });
    await enterText('Add an item', 'Stretch');
    await pressButton('Add');
    await pressButton('Add');
    expect(getItemTexts()).toEqual(['Stretch']);
  });

  test('pasted lines become items', async () => {
    await renderDetail({ items: [] });
    await enterText('Add an item', '- Tea\n\n• Milk\n3. Bread');
    expect(getItemTexts()).toEqual(['Tea', 'Milk', 'Bread']);
  });

  test.each([
    ['Type a few words for the item.', '  '],
    ['An item can have up to 500 characters.', 'a'.repeat(501)],
    ['A checklist can have up to 500 items.', 'Tea\n'.repeat(499)],
  ])('refuses input with "%s"', async (expectedMessage, input) => {
    await renderDetail();
    await enterText('Add an item', input);
    await pressButton('Add');
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(getItemTexts()).toEqual(['Mail', 'Plan']);
  });

  test('asks before leaving with text that was not added', async () => {
    await renderDetail();
    await enterText('Add an item', 'Stretch');
    await pressButton('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a list of 500 items renders only the first rows', async () => {
    await renderDetail({ items: range(500).map(index => `Item ${index}`) });
    expect(getItemTexts()).toHaveLength(14);
  });
});

describe('renaming', () => {
  async function startRenaming(text) {
    const app = await renderDetail({ doneItems: ['Mail'] });
    await applyChange(() => fireEvent(getCheckbox('Mail'), 'longPress'));
    await enterText('Item text', text);
    return app;
  }

  test('keeps the tick', async () => {
    await startRenaming('Inbox');
    await pressReturn('Item text');
    expect(getCheckbox('Inbox')).toBeChecked();
  });

  test('refuses blank text', async () => {
    await startRenaming(' ');
    await pressReturn('Item text');
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Type a few words for the item.',
    );
  });

  test('states the limit as soon as the text exceeds it', async () => {
    await startRenaming('a'.repeat(501));
    expect(screen.getByRole('alert')).toHaveTextContent(
      'An item can have up to 500 characters.',
    );
  });

  test('saves when the app goes to the background', async () => {
    const app = await startRenaming('Inbox');
    await setLifecycleState(app, 'background');
    await restartApp(app, { link: `checklist/${getStoredChecklist(app).id}` });
    expect(getItemTexts()).toEqual(['Inbox', 'Plan']);
  });

  test('does not bring back an item that is deleted meanwhile', async () => {
    await startRenaming('Inbox');
    await pressButton('Delete Mail');
    expect(getItemTexts()).toEqual(['Plan']);
  });

  test('starts with a tap in edit mode, and Done saves it', async () => {
    await renderDetail();
    await chooseAction('More', 'Rename or delete items');
    await pressButton('Rename Plan');
    await enterText('Item text', 'Agenda');
    await pressButton('Done');
    expect(getItemTexts()).toEqual(['Mail', 'Agenda']);
  });
});

test('an item moves down', async () => {
  await renderDetail();
  await runAccessibilityAction(
    screen.getByLabelText('Reorder Mail'),
    'moveDown',
  );
  expect(getItemTexts()).toEqual(['Plan', 'Mail']);
});

test('Undo brings a deleted item back with its tick', async () => {
  await renderDetail({ doneItems: ['Mail'] });
  await runAccessibilityAction(getCheckbox('Mail'), 'delete');
  expect(getItemTexts()).toEqual(['Plan']);
  await pressButton('Undo');
  expect(getCheckbox('Mail')).toBeChecked();
});

describe('with finished items hidden', () => {
  beforeEach(async () => {
    await renderDetail({ items: ['Mail', 'Plan', 'Tea'], doneItems: ['Plan'] });
    await chooseAction('More', 'Hide finished items');
    await finishAnimations();
  });

  test('a ticked item leaves the list', async () => {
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

test('"Untick all" clears every tick', async () => {
  await renderDetail({ doneItems: ['Mail', 'Plan'] });
  await chooseAction('More', 'Untick all');
  expect(screen.getByText('0/2')).toBeVisible();
});

test('Undo after "Untick all" restores only the earlier ticks', async () => {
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
