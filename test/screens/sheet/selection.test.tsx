import { screen, within } from '@testing-library/react-native';
import {
  doubleTapButton,
  enterText,
  finishAnimations,
  pressText,
  runAccessibilityAction,
} from '../../support/app';
import {
  activateCell,
  chooseToolbarAction,
  extendSelection,
  getCell,
  pressLabels,
  renderSheetEditor,
  typeDraft,
} from '../../support/sheetEditor';

const TABLE = {
  A1: 'Item',
  B1: 'Price',
  A2: 'Pen',
  B2: '300',
  A3: 'Ink',
  B3: '100',
};

test.each(['Sum 400', 'Avg 200', 'Count 3'])(
  'selecting a column shows %s',
  async text => {
    await renderSheetEditor(TABLE);
    await runAccessibilityAction(screen.getByLabelText('Column B'), 'activate');
    expect(screen.getByText(text)).toBeVisible();
  },
);

test('a selected error is explained with the cell at fault', async () => {
  await renderSheetEditor({ A1: '=10/B2' });
  expect(
    screen.getByText('Can’t divide by B2, because it is zero or empty.'),
  ).toBeVisible();
});

test('the explanation of an error leads to the cell at fault', async () => {
  await renderSheetEditor({ A1: '=10/B2' });
  await pressText('Go to B2');
  expect(screen.getByLabelText('Edit B2')).toBeVisible();
});

test.each([
  ['Clear', 'A1, empty'],
  ['Insert a row above', 'A2, Item'],
  ['Insert a column to the left', 'B1, Item'],
  ['Delete the row', 'A1, Pen'],
  ['Delete the column', 'A1, Price'],
])('"%s" on A1 gives "%s"', async (action, expectedLabel) => {
  await renderSheetEditor(TABLE);
  await chooseToolbarAction('More cell actions', action);
  expect(screen.getByLabelText(expectedLabel)).toBeVisible();
});

test('an insert that would push data off the grid shows why it is refused', async () => {
  await renderSheetEditor({ A100: 'last' });
  await chooseToolbarAction('More cell actions', 'Insert a row above');
  expect(
    screen.getByText('That would push cells past row 100 or column Z.'),
  ).toBeOnTheScreen();
});

test('AutoSum totals the numbers above', async () => {
  await renderSheetEditor(TABLE);
  await activateCell('B4');
  await chooseToolbarAction('More cell actions', 'AutoSum');
  await pressLabels('Enter');
  expect(getCell('B4')).toHaveTextContent('400');
});

test('fill down continues a series', async () => {
  await renderSheetEditor({ A1: '10', A2: '20' });
  await extendSelection('A4');
  await chooseToolbarAction('Fill', 'Fill down (A1:A4)');
  expect(getCell('A4')).toHaveTextContent('40');
});

test('sorting by a column moves whole rows', async () => {
  await renderSheetEditor(TABLE);
  await activateCell('B2');
  await chooseToolbarAction('Sort', 'A to Z, smallest first');
  expect(getCell('A2')).toHaveTextContent('Ink');
});

test('a double tap on a sort order is one undo step', async () => {
  await renderSheetEditor({ A1: '=-C1', A2: '=-C2*2', C1: '1', C2: '5' });
  await pressLabels('Sort');
  await finishAnimations();
  await doubleTapButton(/^A to Z/);
  await finishAnimations();
  await pressLabels('Undo');
  expect(getCell('A1')).toHaveTextContent('-1');
});

test.each([
  ['Number', '1234.5', '1,234.5'],
  ['$ Dollar', '1234.5', '$1,234.50'],
  ['Percent', '0.08', '8%'],
  ['Date', '46395', '2027/1/8'],
  ['Time', '1.5', '12:00'],
  ['Duration', '1.5', '36:00'],
])('the %s format shows %s as %s', async (formatName, input, expected) => {
  await renderSheetEditor({ A1: input });
  await chooseToolbarAction('Format', formatName);
  expect(getCell('A1')).toHaveTextContent(expected);
});

test('a decimal place is added to those shown', async () => {
  await renderSheetEditor({ A1: '1.5' });
  await pressLabels('Format', 'More decimal places');
  expect(getCell('A1')).toHaveTextContent('1.50');
});

test.each([
  ['Bold', { fontWeight: '700' }],
  ['Centre', { textAlign: 'center' }],
])('%s styles the text of a cell', async (optionText, expectedStyle) => {
  await renderSheetEditor({ A1: 'Pen' });
  await chooseToolbarAction('Format', optionText);
  expect(within(getCell('A1')).getByText('Pen')).toHaveStyle(expectedStyle);
});

test('a column widens for a typed number', async () => {
  await renderSheetEditor();
  await typeDraft('¥123,456,789,012');
  await pressLabels('Done');
  expect(getCell('A1')).toHaveTextContent('¥123,456,789,012');
});

test('a chart describes its values to a screen reader', async () => {
  await renderSheetEditor(TABLE);
  await pressLabels('Chart');
  expect(screen.getByLabelText('Price: Pen 300, Ink 100')).toBeOnTheScreen();
});

test('a pie chart lists each share', async () => {
  await renderSheetEditor(TABLE);
  await chooseToolbarAction('Chart', 'Pie');
  expect(screen.getByText('300 · 75%')).toBeOnTheScreen();
});

test('going to a cell outside the grid names the valid cells', async () => {
  await renderSheetEditor();
  await pressLabels('A1 selected. Go to a cell');
  await enterText('Cell or range', 'A101');
  await pressLabels('Go');
  expect(
    screen.getByText('Enter a cell from A1 to Z100, or a range such as B2:D9.'),
  ).toBeOnTheScreen();
});
