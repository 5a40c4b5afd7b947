import { getButton } from '../support/phone';
import {
  dragAcrossCells,
  tapButtons,
  tapCell,
  waitForGrid,
} from '../support/sheet';

const SUPPLIES = /^(Supplies|備品の注文)$/;
const TIMESHEET = /^(Timesheet|勤務表)$/;
const BUDGET = /^(Household budget|1〜3月の家計簿)/;

function createEditorScene(sheetName, prepareEditor) {
  return {
    link: '/sheet',
    sample: '1',
    async prepareScene(page, t) {
      await page.getByText(sheetName).tap();
      await waitForGrid(page);
      await prepareEditor?.(page, t);
    },
  };
}

function createToolbarScene(cellRef, labelKey) {
  return createEditorScene(SUPPLIES, async (page, t) => {
    await tapCell(page, cellRef);
    await getButton(page, t(labelKey)).tap();
  });
}

function createChartScene(sheetName, kind) {
  return createEditorScene(sheetName, async (page, t) => {
    await getButton(page, t('sheet.chart.title')).tap();
    await page.getByRole('tab', { name: t(`sheet.chart.${kind}`) }).tap();
  });
}

async function editCell(page, t, cellRef) {
  await tapCell(page, cellRef);
  await getButton(page, t('sheet.selection.edit', { cellRef })).tap();
}

async function openFunctionList(page, t) {
  await editCell(page, t, 'C7');
  await getButton(page, t('sheet.editor.functions')).tap();
}

export const scenes = {
  empty: { link: '/sheet' },
  list: { link: '/sheet', sample: '1' },
  menu: createEditorScene(SUPPLIES, (page, t) =>
    getButton(page, t('common.more')).tap(),
  ),
  new: {
    link: '/sheet',
    prepareScene: (page, t) => getButton(page, t('sheet.list.create')).tap(),
  },
  'frozen-row': createEditorScene(TIMESHEET),
  formula: createEditorScene(SUPPLIES, (page, t) => editCell(page, t, 'D9')),
  arguments: createEditorScene(SUPPLIES, async (page, t) => {
    await editCell(page, t, 'C7');
    await getButton(page, 'SUM').tap();
  }),
  keyboard: createEditorScene(SUPPLIES, async (page, t) => {
    await editCell(page, t, 'C7');
    await getButton(page, t('sheet.editor.showKeyboard')).tap();
    await page.keyboard.type('=D7+ro');
  }),
  functions: createEditorScene(SUPPLIES, openFunctionList),
  'functions-no-results': createEditorScene(SUPPLIES, async (page, t) => {
    await openFunctionList(page, t);
    await page.getByLabel(t('sheet.editor.searchFunctions')).fill('cosine');
  }),
  range: createEditorScene(SUPPLIES, page => dragAcrossCells(page, 'D2', 'D5')),
  'copied-column': createEditorScene(SUPPLIES, (page, t) =>
    tapButtons(page, [
      t('sheet.grid.column', { name: 'A' }),
      t('common.copy'),
      t('sheet.grid.column', { name: 'C' }),
    ]),
  ),
  refusal: createToolbarScene('B13', 'sheet.actions.paste'),
  error: createEditorScene(SUPPLIES, async (page, t) => {
    await editCell(page, t, 'B10');
    await tapButtons(page, [
      t('sheet.editor.backspace'),
      '0',
      t('common.done'),
    ]);
    await tapCell(page, 'D10');
  }),
  'go-to': createEditorScene(SUPPLIES, (page, t) =>
    tapButtons(page, [
      t('sheet.selection.label', { range: 'A1' }),
      t('sheet.selection.goToSubmit'),
    ]),
  ),
  actions: createToolbarScene('D2', 'sheet.actions.more'),
  fill: createToolbarScene('B8', 'sheet.actions.fill'),
  format: createToolbarScene('D2', 'sheet.format.title'),
  sort: createToolbarScene('D2', 'sheet.actions.sort'),
  'chart-bar': createChartScene(BUDGET, 'bar'),
  'chart-line': createChartScene(BUDGET, 'line'),
  'chart-pie': createChartScene(SUPPLIES, 'pie'),
  'chart-pie-negative': createChartScene(BUDGET, 'pie'),
  'chart-empty': createToolbarScene('B13', 'sheet.chart.title'),
};
