import { screen, within } from '@testing-library/react-native';
import { finishAnimations } from '../../support/app';
import {
  activateCell,
  chooseToolbarAction,
  getCell,
  pressLabels,
  renderSheetEditor,
} from '../../support/sheetEditor';

async function pasteIntoNewSheet(cellRef) {
  await pressLabels('Back');
  await finishAnimations();
  await pressLabels('New sheet');
  await finishAnimations();
  await activateCell(cellRef);
  await pressLabels('Paste');
}

test('a pasted formula has shifted references', async () => {
  await renderSheetEditor({ A1: '=B1*2', B1: '1', B2: '5' });
  await pressLabels('Copy');
  await activateCell('A2');
  await pressLabels('Paste');
  expect(getCell('A2')).toHaveTextContent('10');
});

test('text copied later in another app is pasted in place of copied cells', async () => {
  const app = await renderSheetEditor({ A1: 'old' });
  await pressLabels('Copy');
  app.services.clipboard.setText('Pen\t300');
  await pressLabels('Paste');
  expect(getCell('B1')).toHaveTextContent('300');
});

test('a double tap on Paste keeps the references of a cut formula', async () => {
  await renderSheetEditor({ A1: '=C1', C1: '5' });
  await chooseToolbarAction('More cell actions', 'Cut');
  await activateCell('B2');
  await pressLabels('Paste', 'Paste');
  expect(getCell('B2')).toHaveTextContent('5');
});

test('a cut cell is emptied when it is pasted', async () => {
  await renderSheetEditor({ A1: 'Pen' });
  await chooseToolbarAction('More cell actions', 'Cut');
  await activateCell('B2');
  await pressLabels('Paste');
  expect(getCell('A1')).toHaveAccessibleName('A1, empty');
});

describe('in another sheet', () => {
  test('a pasted formula has shifted references', async () => {
    await renderSheetEditor({ A1: '=B1*$C$1' });
    await pressLabels('Copy');
    await pasteIntoNewSheet('A2');
    expect(screen.getByLabelText('Edit A2')).toHaveTextContent('=B2*$C$1');
  });

  test('a pasted cell has its format', async () => {
    await renderSheetEditor({ A1: 'Pen' });
    await chooseToolbarAction('Format', 'Bold');
    await pressLabels('Close');
    await finishAnimations();
    await pressLabels('Copy');
    await pasteIntoNewSheet('A2');
    expect(within(getCell('A2')).getByText('Pen')).toHaveStyle({
      fontWeight: '700',
    });
  });

  test('a cut cell is pasted as a copy', async () => {
    const app = await renderSheetEditor({ A1: 'Pen' });
    await chooseToolbarAction('More cell actions', 'Cut');
    await pasteIntoNewSheet('A2');
    await pressLabels('Back');
    expect(app.stores.collections.sheets.getRecords()).toMatchObject([
      { cells: { A1: 'Pen' } },
      { cells: { A2: 'Pen' } },
    ]);
  });
});
