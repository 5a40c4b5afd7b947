import { act, screen } from '@testing-library/react-native';
import {
  doubleTapButton,
  finishAnimations,
  pressButton,
  pressInModal,
  renderApp,
} from '../../support/app';
import { chooseFile, saveBackupText } from '../../support/sync/backups';
import { loadDevice } from '../../support/sync/devices';
import { addMemo, getMemoTitles } from '../../support/sync/records';

let services;
let stores;

beforeEach(async () => {
  ({ services, stores } = await renderApp({ link: '/settings' }));
  await pressButton('Backup');
});

test('a double tap on save writes one dated file', async () => {
  await doubleTapButton('Save a backup');
  expect(
    services.documentPicker.savedDocuments.map(({ name }) => name),
  ).toEqual(['Fudebako-backup-2027-01-08.json']);
});

test.each([
  ['saved', 'Last saved Jan 8, 2027, 9:41'],
  ['cancelled', 'No backup saved from this phone yet'],
])('after a %s backup the screen shows "%s"', async (status, expectedText) => {
  jest.spyOn(services.documentPicker, 'saveDocument').mockResolvedValue(status);
  await pressButton('Save a backup');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a save on a full phone names the cause', async () => {
  jest
    .spyOn(services.documentPicker, 'saveDocument')
    .mockRejectedValue(new Error('ENOSPC'));
  await pressButton('Save a backup');
  expect(
    screen.getByText(/^The backup was not saved. This phone’s storage is full/),
  ).toBeOnTheScreen();
});

test('a file that cannot be read is not reported as damaged', async () => {
  chooseFile(services, '{}');
  services.files.setFault('readError');
  await pressButton('Restore from a file');
  expect(screen.getByText(/^The file could not be opened/)).toBeOnTheScreen();
});

test.each([
  ['“notes.txt” is not a Fudebako backup.', 'milk, eggs'],
  [
    '“notes.txt” is damaged or incomplete. Try another copy of it.',
    '{"format":"fudebako-backup",',
  ],
])('a refused file shows: %s', async (expectedText, content) => {
  chooseFile(services, content, 'notes.txt');
  await pressButton('Restore from a file');
  await finishAnimations();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('after choosing a backup of two memos', () => {
  beforeEach(async () => {
    const otherDevice = await act(() => loadDevice());
    addMemo(otherDevice, 'Agenda');
    addMemo(otherDevice, 'Gift ideas');
    chooseFile(services, await saveBackupText(otherDevice));
    await pressButton('Restore from a file');
    await finishAnimations();
  });

  test('the sheet shows what it holds', () => {
    expect(screen.getByText('2 items')).toBeOnTheScreen();
  });

  test.each([
    ['Restore', ['Agenda', 'Gift ideas']],
    ['Close', []],
  ])('"%s" leaves the memos %j', async (action, expectedTitles) => {
    await pressInModal(action);
    expect(getMemoTitles(stores.collections)).toEqual(expectedTitles);
  });

  test('a restore on a full phone names the cause', async () => {
    services.keyValueStorage.setFault('full');
    await pressInModal('Restore');
    expect(
      screen.getByText(
        /^The restore did not finish. This phone’s storage is full/,
      ),
    ).toBeOnTheScreen();
  });
});
