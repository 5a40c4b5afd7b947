import {
  advanceClock,
  applyChange,
  enterText,
  pressText,
  restartApp,
  setLifecycleState,
} from '../../support/app';
import {
  getCell,
  getSavedSheet,
  pressLabels,
  renderSheetEditor,
  SHEET_ID,
  typeDraft,
} from '../../support/sheetEditor';

function changeStoredCells(app, cells) {
  return applyChange(() =>
    app.stores.collections.sheets.updateRecord(SHEET_ID, { cells }),
  );
}

test('a half-typed cell is saved within 500 ms', async () => {
  const app = await renderSheetEditor();
  await typeDraft('12');
  await advanceClock(500);
  expect(getSavedSheet(app).cells).toEqual({ A1: '12' });
});

test('a half-typed cell survives the app being ended in the background', async () => {
  const app = await renderSheetEditor();
  await typeDraft('=SUM(1,2');
  await setLifecycleState(app, 'background');
  await restartApp(app, { link: '/sheet' });
  await pressText('Supplies');
  expect(getCell('A1')).toHaveTextContent('3');
});

test('a half-typed cell is saved on leaving', async () => {
  const app = await renderSheetEditor();
  await typeDraft('12');
  await pressLabels('Back');
  expect(getSavedSheet(app).cells).toEqual({ A1: '12' });
});

test.each(['writeError', 'full'])(
  'an edit made during the storage fault %s is saved after it',
  async fault => {
    const app = await renderSheetEditor();
    app.services.keyValueStorage.setFault(fault);
    await pressLabels('Edit A1', '7', 'Done');
    await advanceClock(500);
    app.services.keyValueStorage.setFault('none');
    await advanceClock(3000);
    await restartApp(app, { link: '/sheet' });
    await pressText('Supplies');
    expect(getCell('A1')).toHaveTextContent('7');
  },
);

test('opening a cell without typing writes nothing', async () => {
  const app = await renderSheetEditor({ A1: '1' });
  const setMany = jest.spyOn(app.services.keyValueStorage, 'setMany');
  await pressLabels('Edit A1', 'Enter', 'Back');
  expect(setMany).not.toHaveBeenCalled();
});

test('a synced version does not replace the open sheet', async () => {
  const app = await renderSheetEditor({ A1: 'local' });
  await changeStoredCells(app, { A1: 'remote' });
  expect(getCell('A1')).toHaveTextContent('local');
});

test('an edit keeps a version that was synced meanwhile as a replaced version', async () => {
  const app = await renderSheetEditor();
  await changeStoredCells(app, { A1: 'remote' });
  await typeDraft('local');
  await advanceClock(500);
  expect(app.stores.collections.sheets.versions.getRecords()).toMatchObject([
    { cells: { A1: 'local' }, deleted: false },
    { cells: { A1: 'remote' }, replacedRecordId: SHEET_ID },
  ]);
});

test('a later edit keeps the name given in the editor', async () => {
  const app = await renderSheetEditor();
  await pressLabels('More');
  await pressText('Rename');
  await enterText('Name', 'Orders');
  await pressText('Save');
  await typeDraft('12');
  await advanceClock(500);
  expect(getSavedSheet(app)).toMatchObject({
    name: 'Orders',
    cells: { A1: '12' },
  });
});

test('a sheet deleted during an edit stays deleted', async () => {
  const app = await renderSheetEditor();
  await typeDraft('12');
  await pressLabels('More');
  await pressText('Delete');
  await advanceClock(1000);
  expect(getSavedSheet(app)).toBeUndefined();
});
