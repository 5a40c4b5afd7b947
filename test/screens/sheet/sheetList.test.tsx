import { screen } from '@testing-library/react-native';
import {
  applyChange,
  chooseAction,
  doubleTapButton,
  enterText,
  pressButton,
  pressInModal,
  renderApp,
} from '../../support/app';
import { getCell, renderSheetList, SHEET_ID } from '../../support/sheetEditor';

async function renderWithFile(text) {
  const app = await renderApp({ link: '/sheet' });
  app.services.documentPicker.setFileChooser(async () => [
    { name: 'Prices.csv', bytes: new TextEncoder().encode(text) },
  ]);
  return app;
}

async function importFile(text) {
  const app = await renderWithFile(text);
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

test('the row count ignores a stored key that is not a cell', async () => {
  await renderSheetList({ A3: 'Pen', AA1000: 'corrupt' });
  expect(screen.getByText(/^3 rows/)).toBeVisible();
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

test('a duplicate keeps a name of 150 emoji whole', async () => {
  const name = '🍵'.repeat(150);
  const app = await renderSheetList();
  await applyChange(() =>
    app.stores.collections.sheets.updateRecord(SHEET_ID, { name }),
  );
  await chooseAction(/^More actions for/, 'Duplicate');
  expect(screen.getByText(`${name} copy`)).toBeVisible();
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

test('a double tap on Import CSV opens one picker', async () => {
  const app = await renderWithFile('Pen,300');
  const pickDocument = jest.spyOn(app.services.documentPicker, 'pickDocument');
  await doubleTapButton('Import CSV');
  expect(pickDocument).toHaveBeenCalledTimes(1);
});

test.each([
  ['full', 'This phone’s storage is full. Free up some space.'],
  ['readError', 'The file could not be read. Try again.'],
])(
  'an import during the storage fault %s shows "%s"',
  async (fault, message) => {
    const app = await renderWithFile('Pen,300');
    app.services.files.setFault(fault);
    await pressButton('Import CSV');
    expect(screen.getByText(message)).toBeOnTheScreen();
  },
);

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

test.each([
  ['ENOSPC', 'This phone’s storage is full. Free up some space.'],
  ['EACCES', 'The file could not be saved. Try another place.'],
])('an export that fails with %s shows "%s"', async (errorCode, message) => {
  const app = await renderSheetList({ A1: 'Pen' });
  jest
    .spyOn(app.services.documentPicker, 'saveDocument')
    .mockRejectedValue(new Error(errorCode));
  await chooseAction('More actions for Supplies', 'Export CSV');
  expect(screen.getByText(message)).toBeOnTheScreen();
});
