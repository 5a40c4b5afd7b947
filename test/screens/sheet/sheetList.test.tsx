import { screen } from '@testing-library/react-native';
import {
  chooseAction,
  doubleTapButton,
  enterText,
  pressButton,
  pressInModal,
  renderApp,
} from '../../support/app';
import { getCell, renderSheetList } from '../../support/sheetEditor';

async function importFile(text) {
  const app = await renderApp({ link: '/sheet' });
  app.services.documentPicker.setFileChooser(async () => [
    { name: 'Prices.csv', bytes: new TextEncoder().encode(text) },
  ]);
  await pressButton('Import CSV');
  return app;
}

test('a new sheet opens under a default name', async () => {
  await renderApp({ link: '/sheet' });
  await pressButton('New sheet');
  expect(screen.getByRole('heading', { name: 'Sheet 1' })).toBeOnTheScreen();
});

test('a double tap creates one sheet', async () => {
  const app = await renderApp({ link: '/sheet' });
  await doubleTapButton('New sheet');
  expect(app.stores.collections.sheets.getRecords()).toHaveLength(1);
});

test('a sheet is renamed', async () => {
  await renderSheetList();
  await chooseAction('More actions for Supplies', 'Rename');
  await enterText('Name', 'Orders');
  await pressInModal('Save');
  expect(screen.getByText('Orders')).toBeVisible();
});

test('a duplicate has the cells of its original', async () => {
  await renderSheetList({ A1: 'Pen' });
  await chooseAction('More actions for Supplies', 'Duplicate');
  await pressButton(/^Supplies copy/);
  expect(getCell('A1')).toHaveTextContent('Pen');
});

test('deleting the last sheet shows the empty state', async () => {
  await renderSheetList();
  await chooseAction('More actions for Supplies', 'Delete');
  expect(screen.getByText('No sheets yet')).toBeVisible();
});

test('Undo restores a deleted sheet', async () => {
  await renderSheetList();
  await chooseAction('More actions for Supplies', 'Delete');
  await pressButton('Undo');
  expect(screen.getByText('Supplies')).toBeVisible();
});

test('an imported file opens as a sheet', async () => {
  await importFile('Item,Price\nPen,300');
  expect(getCell('B2')).toHaveTextContent('300');
});

test('an imported sheet is named after its file', async () => {
  await importFile('Item,Price\nPen,300');
  expect(screen.getByRole('heading', { name: 'Prices' })).toBeOnTheScreen();
});

test('an import leaves no temporary file', async () => {
  const app = await importFile('Item,Price\nPen,300');
  expect(await app.services.files.listFiles('temporary')).toEqual([]);
});

test.each([
  [/2 × 101/, 'a,b\n'.repeat(101)],
  [/holds 1.2 MB/, 'a'.repeat(1_200_000)],
])(
  'a file past a limit is refused with its size, %s',
  async (expectedMessage, text) => {
    await importFile(text);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  },
);

test('an export saves the values under the name of the sheet', async () => {
  const app = await renderSheetList({ A1: 'Pen', B1: '=100*3' });
  await chooseAction('More actions for Supplies', 'Export CSV');
  expect(app.services.documentPicker.savedDocuments).toEqual([
    { name: 'Supplies.csv', mimeType: 'text/csv', text: '\ufeffPen,300' },
  ]);
});

test('a failed export is reported', async () => {
  const app = await renderSheetList({ A1: 'Pen' });
  jest
    .spyOn(app.services.documentPicker, 'saveDocument')
    .mockRejectedValue(new Error('ENOSPC'));
  await chooseAction('More actions for Supplies', 'Export CSV');
  expect(
    screen.getByText('The file could not be saved. Try another place.'),
  ).toBeOnTheScreen();
});
