import { fireEvent, screen } from '@testing-library/react-native';
import {
  applyChange,
  chooseAction,
  doubleTapButton,
  enterText,
  finishAnimations,
  pressButton,
  pressInModal,
} from '../../support/app';
import {
  getCheckbox,
  getItemTexts,
  openDetail,
  renderDetail,
  restartOnDetail,
} from '../../support/checklist';

const ADD_FIELD = 'Add an item';
const RENAME_FIELD = 'Item text';
const TOO_LONG_TEXT = 'a'.repeat(501);
const TOO_LONG_MESSAGE = 'An item can have up to 500 characters.';

function fireOnLabel(label, eventName) {
  return applyChange(() => fireEvent(screen.getByLabelText(label), eventName));
}

async function typeNewItem(text) {
  const app = await renderDetail();
  await enterText(ADD_FIELD, text);
  return app;
}

async function typeRename(text) {
  const app = await renderDetail({ doneItems: ['Mail'] });
  await fireOnLabel('Mail', 'longPress');
  await enterText(RENAME_FIELD, text);
  return app;
}

describe('the add field', () => {
  test('appends an item on Return', async () => {
    await typeNewItem(' Stretch ');
    await fireOnLabel(ADD_FIELD, 'submitEditing');
    expect(getItemTexts()).toEqual(['Mail', 'Plan', 'Stretch']);
  });

  test('adds once on a double tap', async () => {
    await typeNewItem('Stretch');
    await doubleTapButton('Add');
    expect(getItemTexts()).toEqual(['Mail', 'Plan', 'Stretch']);
  });

  test('adds one item per pasted line', async () => {
    await typeNewItem('- Tea\n\n• Milk\n3. Bread');
    expect(getItemTexts()).toEqual(['Mail', 'Plan', 'Tea', 'Milk', 'Bread']);
  });

  describe.each([
    ['blank text', '  ', 'Type a few words for the item.'],
    ['501 characters', TOO_LONG_TEXT, TOO_LONG_MESSAGE],
    [
      'a 501st item',
      'Tea\n'.repeat(499),
      'A checklist can have up to 500 items.',
    ],
  ])('with %s', (_case, input, expectedMessage) => {
    beforeEach(async () => {
      await typeNewItem(input);
      await pressButton('Add');
    });

    test('shows the error', () => {
      expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    });

    test('adds nothing', () => {
      expect(getItemTexts()).toEqual(['Mail', 'Plan']);
    });
  });

  test('asks before Back discards its text', async () => {
    await typeNewItem('Stretch');
    await pressButton('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('does not block the return to the list when the checklist is deleted', async () => {
    await typeNewItem('Stretch');
    await chooseAction('More', 'Delete');
    expect(screen.getByText('No checklists yet')).toBeOnTheScreen();
  });

  test('shows its text again after a kill', async () => {
    await restartOnDetail(await typeNewItem('Stretch'));
    expect(screen.getByLabelText(ADD_FIELD)).toHaveDisplayValue('Stretch');
  });

  test('adds the text that it restored', async () => {
    await restartOnDetail(await typeNewItem('Stretch'));
    await pressButton('Add');
    expect(getItemTexts()).toEqual(['Mail', 'Plan', 'Stretch']);
  });

  test('does not restore text that was added', async () => {
    const app = await typeNewItem('Stretch');
    await pressButton('Add');
    await restartOnDetail(app);
    expect(screen.getByLabelText(ADD_FIELD)).toHaveDisplayValue('');
  });
});

describe('the rename field', () => {
  test.each(['submitEditing', 'blur'])('saves on %s', async eventName => {
    await typeRename('Inbox');
    await fireOnLabel(RENAME_FIELD, eventName);
    expect(getItemTexts()).toEqual(['Inbox', 'Plan']);
  });

  test('saves when the field of another item opens', async () => {
    await typeRename('Inbox');
    await fireOnLabel('Plan', 'longPress');
    expect(getItemTexts()).toEqual(['Inbox']);
  });

  test('saves on Back', async () => {
    await typeRename('Inbox');
    await pressButton('Back');
    await finishAnimations();
    await openDetail();
    expect(getItemTexts()).toEqual(['Inbox', 'Plan']);
  });

  test('saves on Done in edit mode', async () => {
    await renderDetail();
    await chooseAction('More', 'Rename or delete items');
    await pressButton('Rename Plan');
    await enterText(RENAME_FIELD, 'Agenda');
    await pressButton('Done');
    expect(getItemTexts()).toEqual(['Mail', 'Agenda']);
  });

  test('keeps the completion', async () => {
    await typeRename('Inbox');
    await fireOnLabel(RENAME_FIELD, 'submitEditing');
    expect(getCheckbox('Inbox')).toBeChecked();
  });

  test('refuses blank text on Return', async () => {
    await typeRename(' ');
    await fireOnLabel(RENAME_FIELD, 'submitEditing');
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Type a few words for the item.',
    );
  });

  test('keeps the stored text when it is blank on blur', async () => {
    await typeRename(' ');
    await fireOnLabel(RENAME_FIELD, 'blur');
    expect(getItemTexts()).toEqual(['Mail', 'Plan']);
  });

  test('opens again with its text after a kill', async () => {
    await restartOnDetail(await typeRename('Inbox'));
    expect(screen.getByLabelText(RENAME_FIELD)).toHaveDisplayValue('Inbox');
  });

  test('stays closed after a kill once it has saved', async () => {
    const app = await typeRename('Inbox');
    await fireOnLabel(RENAME_FIELD, 'submitEditing');
    await restartOnDetail(app);
    expect(getItemTexts()).toEqual(['Inbox', 'Plan']);
  });

  test('does not restore an item that is deleted while it is open', async () => {
    await typeRename('Inbox');
    await pressButton('Delete Mail');
    expect(getItemTexts()).toEqual(['Plan']);
  });
});

describe('a rename field with 501 characters', () => {
  let app;

  beforeEach(async () => {
    app = await typeRename(TOO_LONG_TEXT);
  });

  test('states the limit', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(TOO_LONG_MESSAGE);
  });

  test.each([
    ['a blur', () => fireOnLabel(RENAME_FIELD, 'blur')],
    ['a long press on another item', () => fireOnLabel('Plan', 'longPress')],
    [
      'hiding finished items',
      () => chooseAction('More', 'Hide finished items'),
    ],
    ['a kill', () => restartOnDetail(app)],
  ])('keeps its text after %s', async (_case, performAction) => {
    await performAction();
    await finishAnimations();
    expect(screen.getByLabelText(RENAME_FIELD)).toHaveDisplayValue(
      TOO_LONG_TEXT,
    );
  });

  test('keeps its text after Done in edit mode', async () => {
    await chooseAction('More', 'Rename or delete items');
    await pressButton('Done');
    expect(screen.getByLabelText(RENAME_FIELD)).toHaveDisplayValue(
      TOO_LONG_TEXT,
    );
  });

  test.each(['', 'Stretch'])(
    'asks once on Back, with %j in the add field',
    async text => {
      await enterText(ADD_FIELD, text);
      await pressButton('Back');
      expect(screen.getAllByText('Discard your changes?')).toHaveLength(1);
    },
  );

  test('stays closed after Discard', async () => {
    await pressButton('Back');
    await pressInModal('Discard');
    await finishAnimations();
    await openDetail();
    expect(getItemTexts()).toEqual(['Mail', 'Plan']);
  });

  test('blocks no other rename once sync deletes its item', async () => {
    const { checklistItems } = app.stores.collections;
    await applyChange(() =>
      checklistItems.deleteRecord(checklistItems.getRecords()[0].id),
    );
    await fireOnLabel('Plan', 'longPress');
    expect(screen.getByLabelText(RENAME_FIELD)).toHaveDisplayValue('Plan');
  });
});
