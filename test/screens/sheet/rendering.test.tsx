import { screen } from '@testing-library/react-native';
import { i18n } from '../../../src/i18n';
import {
  activateCell,
  pressLabels,
  renderSheetEditor,
} from '../../support/sheetEditor';

const CELLS = { A1: '1', A2: '=A1*2', A3: '=A1*0', B1: 'Pen', B2: '5' };

/** Each render of a cell translates its label once. */
async function listRenderedCells(performAction) {
  const translate = jest.spyOn(i18n, 't');
  await performAction();
  const labelCalls = translate.mock.calls.filter(([key]) =>
    /^sheet\.grid\.(cell|emptyCell)$/.test(key),
  );
  translate.mockRestore();
  return labelCalls.map(([, { cellRef }]) => cellRef);
}

test('only the cells near the viewport are mounted', async () => {
  await renderSheetEditor();
  expect(screen.getAllByLabelText(/, empty$/)).toHaveLength(279);
});

test('an edit renders only the cells whose value changed', async () => {
  await renderSheetEditor(CELLS);
  await pressLabels('Edit A1', '0');
  expect(await listRenderedCells(() => pressLabels('Enter'))).toEqual([
    'A1',
    'A2',
  ]);
});

test('opening the editor and pressing keys renders no cell', async () => {
  await renderSheetEditor(CELLS);
  expect(
    await listRenderedCells(() => pressLabels('Edit A1', '×', '3')),
  ).toEqual([]);
});

test('moving the selection renders no cell', async () => {
  await renderSheetEditor(CELLS);
  expect(await listRenderedCells(() => activateCell('B2'))).toEqual([]);
});
