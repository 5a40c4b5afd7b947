import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  advanceClock,
  applyChange,
  enterText,
  pressSystemBack,
  pressText,
  rotateDevice,
} from '../../support/app';
import {
  activateCell,
  getCell,
  pressLabels,
  renderSheetEditor,
  typeDraft,
} from '../../support/sheetEditor';

function getInput() {
  return screen.getByLabelText('Cell content');
}

function reportCaret(offset) {
  return applyChange(() =>
    fireEvent(getInput(), 'selectionChange', {
      nativeEvent: { selection: { start: offset, end: offset } },
    }),
  );
}

test('acceptance 2: 2 in A1, 3 in A2 and =SUM(A1:A2)*2 in A3 shows 10', async () => {
  await renderSheetEditor();
  await pressLabels('Edit A1', '2', 'Enter', '3', 'Enter');
  await enterText('Cell content', '=SUM(A1:A2)*2');
  await pressLabels('Enter');
  expect(getCell('A3')).toHaveTextContent('10');
});

test('acceptance 3: =B1 in A1 and =A1 in B1 both show #CYCLE', async () => {
  await renderSheetEditor();
  await typeDraft('=B1');
  await pressLabels('Next column');
  await enterText('Cell content', '=A1');
  await pressLabels('Enter');
  expect(getCell('A1')).toHaveTextContent('#CYCLE');
  expect(getCell('B1')).toHaveTextContent('#CYCLE');
});

test('a tap on a cell after an operator inserts its reference', async () => {
  await renderSheetEditor();
  await pressLabels('Edit A1', '=', '2', '×');
  await activateCell('B2');
  expect(getInput()).toHaveDisplayValue('=2*B2');
});

test('a tap on another cell commits a number', async () => {
  await renderSheetEditor();
  await typeDraft('12');
  await activateCell('B2');
  expect(getCell('A1')).toHaveTextContent('12');
});

test('a tap on another cell does not alter a formula that was only opened', async () => {
  await renderSheetEditor({ A1: '=C1', C1: '5' });
  await pressLabels('Edit A1');
  await activateCell('B2');
  await pressLabels('Done');
  expect(getCell('A1')).toHaveTextContent('5');
});

test('typing replaces the input of a cell reached with Enter', async () => {
  await renderSheetEditor({ A2: '100' });
  await pressLabels('Edit A1', 'Enter', '7');
  expect(getInput()).toHaveDisplayValue('7');
});

test('Enter returns to the column in which the row was started', async () => {
  await renderSheetEditor();
  await pressLabels(
    'Edit A1',
    'Next column',
    'Next column',
    'Enter',
    '7',
    'Done',
  );
  expect(getCell('A2')).toHaveTextContent('7');
});

test('the result of an unfinished formula is shown live', async () => {
  await renderSheetEditor({ B1: '4', B2: '5' });
  await typeDraft('=SUM(B1:B2');
  expect(screen.getByLabelText('Result: 9')).toBeVisible();
});

test('missing closing parentheses are added on commit', async () => {
  await renderSheetEditor();
  await typeDraft('=ABS(MIN(-2,1');
  await pressLabels('Done');
  expect(screen.getByLabelText('Edit A1')).toHaveTextContent('=ABS(MIN(-2,1))');
});

test('a date typed without a year gets the current one', async () => {
  await renderSheetEditor({}, { now: '2027-01-08T09:00:00+09:00' });
  await typeDraft('25/12');
  await pressLabels('Done');
  expect(getCell('A1')).toHaveTextContent('2027/12/25');
});

test('moving the caret does not turn imported text into a date', async () => {
  await renderSheetEditor({ A1: '1/2' });
  await pressLabels('Edit A1');
  await reportCaret(1);
  await pressLabels('Done');
  expect(getCell('A1')).toHaveAccessibleName('A1, 1/2');
});

describe('with the keypad on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });
  afterEach(() => {
    jest.restoreAllMocks();
  });

  test('a late report of an earlier caret does not transpose digits', async () => {
    await renderSheetEditor();
    await pressLabels('Edit A1', '1', '2');
    await reportCaret(1);
    await pressLabels('3');
    expect(getInput()).toHaveDisplayValue('123');
  });

  test('a touch in the field moves the caret', async () => {
    await renderSheetEditor();
    await pressLabels('Edit A1', '1', '2');
    await applyChange(() => fireEvent(getInput(), 'touchStart'));
    await reportCaret(1);
    await pressLabels('3');
    expect(getInput()).toHaveDisplayValue('132');
  });
});

test('a suggestion completes the function name', async () => {
  await renderSheetEditor();
  await typeDraft('=vl');
  await pressText('VLOOKUP(value, table, column, [approximate])');
  expect(getInput()).toHaveDisplayValue('=VLOOKUP(');
});

test('the function list is searched by description', async () => {
  await renderSheetEditor();
  await pressLabels('Edit A1', 'Functions');
  await enterText('Search functions', 'square root');
  await pressText('SQRT(number)');
  expect(getInput()).toHaveDisplayValue('=SQRT(');
});

test('Abc brings up the system keyboard', async () => {
  await renderSheetEditor();
  await pressLabels('Edit A1', 'Text keyboard');
  expect(getInput()).toHaveProp('showSoftInputOnFocus', true);
});

test('the return key of the system keyboard commits text', async () => {
  await renderSheetEditor({ A1: 'Pen' });
  await typeDraft('ボールペン');
  await applyChange(() => fireEvent(getInput(), 'submitEditing'));
  expect(getCell('A1')).toHaveTextContent('ボールペン');
});

test('the draft survives rotation', async () => {
  await renderSheetEditor();
  await typeDraft('=1+');
  await rotateDevice('landscape');
  expect(getInput()).toHaveDisplayValue('=1+');
});

test('the system back button closes the cell editor and stays on the sheet', async () => {
  await renderSheetEditor();
  await typeDraft('12');
  await pressSystemBack();
  expect(screen.getByLabelText('Edit A1')).toHaveTextContent('12');
});

test('undo reverts a half-typed cell', async () => {
  await renderSheetEditor({ A1: '1' });
  await typeDraft('99');
  await pressLabels('Undo');
  expect(getCell('A1')).toHaveTextContent('1');
});

test('redo brings an undone edit back', async () => {
  await renderSheetEditor({ A1: '1' });
  await typeDraft('99');
  await pressLabels('Done', 'Undo', 'Redo');
  expect(getCell('A1')).toHaveTextContent('99');
});

test('TODAY changes at midnight', async () => {
  await renderSheetEditor(
    { A1: '=TODAY()' },
    { now: '2027-01-08T23:59:50+09:00' },
  );
  await advanceClock(10_000);
  expect(getCell('A1')).toHaveTextContent('2027/1/9');
});

test.each([
  ['A cell holds up to 5,000 characters.', 'a'.repeat(5001)],
  ['A formula can nest up to 50 levels deep.', `=${'('.repeat(51)}1`],
])('input past a limit is refused with "%s"', async (message, text) => {
  await renderSheetEditor();
  await typeDraft(text);
  await pressLabels('Enter');
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('refused input stays in the editor', async () => {
  await renderSheetEditor();
  await typeDraft('a'.repeat(5001));
  await pressLabels('Enter');
  expect(getInput()).toHaveDisplayValue('a'.repeat(5001));
});

test('input that takes the sheet past 1 MB is refused', async () => {
  const cellRefs = Array.from({ length: 100 }, (_, index) => [
    `Y${index + 1}`,
    `Z${index + 1}`,
  ]).flat();
  await renderSheetEditor(
    Object.fromEntries(cellRefs.map(cellRef => [cellRef, 'a'.repeat(5000)])),
  );
  await pressLabels('Edit A1', '1', 'Enter');
  expect(
    screen.getByText('A sheet holds up to 1 MB. Clear some cells first.'),
  ).toBeOnTheScreen();
});
