import { screen } from '@testing-library/react-native';
import {
  doubleTapButton,
  pressButton,
  pressInModal,
  renderApp,
  restartApp,
} from '../../support/app';
import { openFile } from '../../support/file';

async function renderRecentFile() {
  return restartApp(await openFile('notes.txt', 'Buy ink'), { link: '/file' });
}

test('a viewed file reopens from Recent after a restart', async () => {
  await renderRecentFile();
  await pressButton(/Text · 1 KB · 9:41/);
  expect(screen.getByText('Buy ink')).toBeOnTheScreen();
});

test('removing an entry deletes its copy', async () => {
  const { services } = await renderRecentFile();
  await pressButton('More actions for notes.txt');
  await pressInModal('Remove from Recent');
  expect(await services.files.listFiles('recentFiles')).toEqual([]);
});

test('clearing Recent shows the empty state', async () => {
  await renderRecentFile();
  await pressButton('Clear Recent');
  await pressInModal('Clear');
  expect(screen.getByText('No files yet')).toBeOnTheScreen();
});

test('an entry whose copy is missing says so', async () => {
  const { memory } = await renderRecentFile();
  memory.files.clear();
  await pressButton(/Text · 1 KB/);
  expect(screen.getByText('This file is no longer here')).toBeOnTheScreen();
});

test('cancelling the picker adds nothing', async () => {
  await renderApp({ link: '/file' });
  await pressButton('Open a file');
  expect(screen.getByText('No files yet')).toBeOnTheScreen();
});

test('a double tap opens one picker', async () => {
  const { services } = await renderApp({ link: '/file' });
  const pickDocument = jest.spyOn(services.documentPicker, 'pickDocument');
  await doubleTapButton('Open a file');
  expect(pickDocument).toHaveBeenCalledTimes(1);
});

test.each([
  ['a.zip', { mimeType: 'application/zip' }, /“a.zip” cannot be shown/],
  ['a.txt', { fault: 'full' }, /storage is full/],
  ['a.txt', { fault: 'writeError' }, /Could not get the file/],
])('picking %s with %j shows %s', async (name, options, expectedMessage) => {
  await openFile(name, 'abc', options);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('an oversized text file is refused with its size and the limit', async () => {
  await openFile('a.log', new Uint8Array(11_000_000));
  expect(
    screen.getByText('“a.log” is 11 MB. Text files can be up to 10 MB.'),
  ).toBeOnTheScreen();
});
