import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceClock,
  applyChange,
  enterText,
  finishAnimations,
  pressButton,
  pressInModal,
  renderApp,
  restartApp,
  rotateDevice,
  setLifecycleState,
} from '../../support/app';

const AGENDA = { title: 'Agenda', body: 'Budget first', createdAt: 0 };
const AUTOSAVE_MS = 500;
const OVERLONG_BODY = 'a'.repeat(200_001);

async function openEditor(buttonName, seedData) {
  const app = await renderApp({ link: '/memo', seedData });
  await pressButton(buttonName);
  await finishAnimations();
  return { ...app, memos: app.stores.collections.memos };
}

function openNewMemo() {
  return openEditor('New memo');
}

function openAgenda() {
  return openEditor(/Agenda/, ({ stores }) => {
    stores.collections.memos.createRecord(AGENDA, 'agenda');
    stores.collections.memos.createRecord({ ...AGENDA, title: 'Other' });
  });
}

async function enterAndSave(label, text) {
  await enterText(label, text);
  await advanceClock(AUTOSAVE_MS);
}

function fireBodyEvent(eventName) {
  return applyChange(() => fireEvent(screen.getByLabelText('Text'), eventName));
}

describe('saving', () => {
  test('text typed one second before a kill is kept', async () => {
    const app = await openNewMemo();
    await enterText('Text', 'Buy ink');
    await advanceClock(1000);
    await restartApp(app, { link: '/memo' });
    expect(screen.getByText('Buy ink')).toBeOnTheScreen();
  });

  test('full storage is reported', async () => {
    const { services } = await openNewMemo();
    services.keyValueStorage.setFault('full');
    await enterAndSave('Text', 'Buy ink');
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  });

  test('text survives a rotation', async () => {
    await openNewMemo();
    await enterText('Text', 'Buy ink');
    await rotateDevice('landscape');
    expect(screen.getByLabelText('Text')).toHaveDisplayValue('Buy ink');
  });

  test.each([
    ['leaving', () => pressButton('Back')],
    ['backgrounding', app => setLifecycleState(app, 'background')],
    ['blur', () => fireBodyEvent('blur')],
  ])('%s saves at once', async (_, triggerSave) => {
    const app = await openAgenda();
    await enterText('Text', 'Hiring');
    await triggerSave(app);
    expect(app.memos.getRecord('agenda').body).toBe('Hiring');
  });

  test('keystrokes cause one write, of that memo only', async () => {
    const { services } = await openAgenda();
    const setMany = jest.spyOn(services.keyValueStorage, 'setMany');
    await enterText('Text', 'H');
    await enterAndSave('Text', 'Hi');
    expect(setMany.mock.calls).toEqual([
      [{ 'memos/agenda': expect.any(String) }],
    ]);
  });

  test('opening a memo does not change updatedAt', async () => {
    const { memos } = await openAgenda();
    await pressButton('Back');
    expect(memos.getRecord('agenda').updatedAt).toBe(
      Date.parse('2027-01-08T09:41:00+09:00'),
    );
  });

  test('a save sends no text back to the input, which would end IME composition', async () => {
    await openAgenda();
    await enterAndSave('Text', 'かいぎ');
    const { value, defaultValue, maxLength } =
      screen.getByLabelText('Text').props;
    expect({ value, defaultValue, maxLength }).toEqual({
      defaultValue: 'Budget first',
    });
  });
});

describe('a blank memo', () => {
  test('is not stored when it is new and untouched', async () => {
    const { memos } = await openNewMemo();
    await pressButton('Back');
    expect(memos.versions.getRecords()).toEqual([]);
  });

  test('is purged when it is new and was cleared', async () => {
    const { memos } = await openNewMemo();
    await enterAndSave('Text', 'a');
    await enterText('Text', '');
    await pressButton('Back');
    expect(memos.versions.getRecords()).toMatchObject([{ purged: true }]);
  });

  test('that had text is deleted, and Undo brings the text back', async () => {
    const { memos } = await openAgenda();
    await enterText('Title', '');
    await enterText('Text', '');
    await pressButton('Back');
    await pressButton('Undo');
    expect(memos.getRecord('agenda')).toMatchObject(AGENDA);
  });
});

describe('length', () => {
  test('the character count follows typing', async () => {
    await openNewMemo();
    await enterText('Text', '𠮷田😀');
    expect(screen.getByText('3 characters')).toBeOnTheScreen();
  });

  test('text beyond the limit shows a message', async () => {
    await openAgenda();
    await enterText('Text', OVERLONG_BODY);
    expect(
      screen.getByText(/Use 200,000 characters or fewer/),
    ).toBeOnTheScreen();
  });

  test.each([
    ['Text', 'Budget first', OVERLONG_BODY],
    ['Title', 'Agenda', 'a'.repeat(201)],
  ])(
    '%s returns to "%s" after a change beyond the limit',
    async (label, expectedText, input) => {
      await openAgenda();
      await enterText(label, input);
      expect(screen.getByLabelText(label)).toHaveDisplayValue(expectedText);
    },
  );

  test('text typed just before a refused change is saved', async () => {
    const { memos } = await openAgenda();
    await enterText('Text', 'Hiring');
    await enterAndSave('Text', OVERLONG_BODY);
    expect(memos.getRecord('agenda').body).toBe('Hiring');
  });

  test('the next change clears the message', async () => {
    await openAgenda();
    await enterText('Text', OVERLONG_BODY);
    await enterText('Text', 'Hiring');
    expect(screen.queryByText(/too long/)).not.toBeOnTheScreen();
  });

  test('a stored memo beyond the limit can be shortened', async () => {
    const { memos } = await openAgenda();
    await applyChange(() =>
      memos.updateRecord('agenda', { body: 'a'.repeat(200_005) }),
    );
    await enterAndSave('Text', OVERLONG_BODY);
    expect(memos.getRecord('agenda').body).toHaveLength(200_001);
  });
});

describe('the menu', () => {
  test('Share sends the title and the text on screen', async () => {
    const { services } = await openAgenda();
    await enterText('Text', 'Hiring');
    await pressButton('More');
    await pressInModal('Share');
    expect(services.sharing.sharedTexts).toEqual(['Agenda\n\nHiring']);
  });

  test('Share is disabled for a blank memo', async () => {
    await openNewMemo();
    await pressButton('More');
    expect(screen.getByRole('button', { name: /Share/ })).toBeDisabled();
  });

  test('Delete moves the latest text to the trash', async () => {
    const { memos } = await openAgenda();
    await enterText('Text', 'Hiring');
    await pressButton('More');
    await pressInModal('Delete');
    await advanceClock(1000);
    expect(memos.versions.getRecord('agenda')).toMatchObject({
      deleted: true,
      body: 'Hiring',
    });
  });

  test('Delete returns to the list', async () => {
    await openAgenda();
    await pressButton('More');
    await pressInModal('Delete');
    expect(screen.getByRole('heading', { name: 'Memos' })).toBeOnTheScreen();
  });
});

describe('a change from another device', () => {
  function updateRemotely(memos) {
    return applyChange(() => memos.updateRecord('agenda', { body: 'Remote' }));
  }

  test('replaces the text of an idle editor', async () => {
    const { memos } = await openAgenda();
    await updateRemotely(memos);
    expect(screen.getByLabelText('Text')).toHaveDisplayValue('Remote');
  });

  test('leaves a focused input unchanged', async () => {
    const { memos } = await openAgenda();
    await fireBodyEvent('focus');
    await updateRemotely(memos);
    expect(screen.getByLabelText('Text')).toHaveDisplayValue('Budget first');
  });

  test('is kept as a replaced version when typing overwrites it', async () => {
    const { memos } = await openAgenda();
    await enterText('Text', 'Local');
    await updateRemotely(memos);
    await advanceClock(AUTOSAVE_MS);
    expect(memos.versions.getRecords()).toContainEqual(
      expect.objectContaining({ replacedRecordId: 'agenda', body: 'Remote' }),
    );
  });

  test('that deletes the memo can be reversed with Restore', async () => {
    const { memos } = await openAgenda();
    await applyChange(() => memos.deleteRecord('agenda'));
    await pressButton('Restore');
    expect(memos.getRecord('agenda')).toMatchObject(AGENDA);
  });

  test('that deletes the memo is not reversed by leaving', async () => {
    const { memos } = await openAgenda();
    await applyChange(() => memos.deleteRecord('agenda'));
    await pressButton('Back');
    expect(memos.getRecord('agenda')).toBeUndefined();
  });
});
