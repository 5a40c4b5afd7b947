import { screen } from '@testing-library/react-native';
import { RETRY_DELAY_MS } from '../../../src/storage/writeQueue';
import {
  advanceClock,
  applyChange,
  doubleTapButton,
  enterText,
  finishAnimations,
  pressButton,
  restartApp,
  rotateDevice,
} from '../../support/app';
import { renderContactDetail, renderContactList } from '../../support/contact';

async function renderNewForm() {
  const app = await renderContactList([]);
  await pressButton('New contact');
  await enterText('Name', 'Ken');
  return app;
}

async function renderValidForm() {
  const app = await renderNewForm();
  await enterText('Phone number 1', '０９０ー００００ー００００');
  return app;
}

async function renderEditForm() {
  const app = await renderContactDetail();
  await pressButton('Edit');
  return app;
}

test('acceptance 8: saving a name alone asks for a phone number or an e-mail address', async () => {
  const { contacts } = await renderNewForm();
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Add a phone number or an e-mail address.',
  );
  expect(contacts.getRecords()).toEqual([]);
});

test.each([
  ['Phone number 1', '110'],
  ['E-mail address 1', 'ken@example.com'],
])('filling in %s clears the missing channel error', async (label, text) => {
  await renderNewForm();
  await pressButton('Save');
  await enterText(label, text);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('filling in a second phone number clears the missing channel error', async () => {
  await renderNewForm();
  await pressButton('Save');
  await pressButton('Add phone number');
  await enterText('Phone number 2', '110');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a new contact opens with its number normalized', async () => {
  await renderValidForm();
  await pressButton('Save');
  expect(screen.getByLabelText('Call 090-0000-0000')).toBeOnTheScreen();
});

test('Back from a new contact leads to the list', async () => {
  await renderValidForm();
  await pressButton('Save');
  await pressButton('Back');
  expect(screen.getByText('1 contact')).toBeOnTheScreen();
});

test('a saved contact survives a restart', async () => {
  const app = await renderValidForm();
  await pressButton('Save');
  await restartApp(app, { link: '/contact' });
  expect(screen.getByText('Ken')).toBeOnTheScreen();
});

test('a contact saved while storage is full is written once there is space', async () => {
  const app = await renderValidForm();
  app.services.keyValueStorage.setFault('full');
  await pressButton('Save');
  app.services.keyValueStorage.setFault('none');
  await advanceClock(RETRY_DELAY_MS);
  await restartApp(app, { link: '/contact' });
  expect(screen.getByText('Ken')).toBeOnTheScreen();
});

test('a double tap on Save creates one contact', async () => {
  const { contacts } = await renderValidForm();
  await doubleTapButton('Save');
  expect(contacts.getRecords()).toHaveLength(1);
});

test('input survives a rotation', async () => {
  await renderNewForm();
  await rotateDevice('landscape');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ken');
});

test('leaving with unsaved input asks first', async () => {
  await renderNewForm();
  await pressButton('Back');
  await finishAnimations();
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('an added e-mail address is saved', async () => {
  const { contacts } = await renderEditForm();
  await pressButton('Add e-mail address');
  await enterText('E-mail address 2', 'shaw@example.com');
  await pressButton('Save');
  expect(contacts.getRecord('aya').emails).toEqual([
    'aya@example.com',
    'shaw@example.com',
  ]);
});

test('a removed phone number is not saved', async () => {
  const { contacts } = await renderEditForm();
  await pressButton('Remove phone number 1');
  await pressButton('Save');
  expect(contacts.getRecord('aya').phones).toEqual(['090-0000-1234']);
});

test('a row removed before a kill stays removed', async () => {
  const app = await renderEditForm();
  await pressButton('Remove phone number 1');
  const { stores } = await restartApp(app, { link: '/contact' });
  await pressButton(/^Aya Shaw/);
  await pressButton('Edit');
  await pressButton('Save');
  expect(stores.collections.contacts.getRecord('aya').phones).toEqual([
    '090-0000-1234',
  ]);
});

test('saving an untouched form keeps a change from another device', async () => {
  const { contacts } = await renderEditForm();
  await applyChange(() => contacts.updateRecord('aya', { note: 'Remote' }));
  await pressButton('Save');
  expect(contacts.getRecord('aya').note).toBe('Remote');
});

test('saving restores a contact that another device deleted', async () => {
  const { contacts } = await renderEditForm();
  await enterText('Note', 'Local');
  await applyChange(() => contacts.deleteRecord('aya'));
  await pressButton('Save');
  expect(contacts.getRecord('aya').note).toBe('Local');
});
