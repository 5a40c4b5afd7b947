import { fireEvent, screen } from '@testing-library/react-native';
import {
  applyChange,
  enterText,
  pressText,
  renderApp,
  runAccessibilityAction,
} from './app';
import { buildContent } from './sheetContent';

export const SHEET_ID = 'supplies';

export function renderSheetList(cells = {}, options = {}) {
  return renderApp({
    ...options,
    link: '/sheet',
    seedData: ({ stores }) =>
      stores.collections.sheets.createRecord(
        { name: 'Supplies', ...buildContent(cells) },
        SHEET_ID,
      ),
  });
}

export async function renderSheetEditor(cells, options) {
  const app = await renderSheetList(cells, options);
  await pressText('Supplies');
  return app;
}

export function getSavedSheet(app) {
  return app.stores.collections.sheets.getRecord(SHEET_ID);
}

/** Presses controls by label, because a query by role and name is slow among hundreds of cells. */
export async function pressLabels(...labels) {
  for (const label of labels) {
    await applyChange(() => fireEvent.press(screen.getByLabelText(label)));
  }
}

export async function chooseToolbarAction(toolbarLabel, actionText) {
  await pressLabels(toolbarLabel);
  await pressText(actionText);
}

export function getCell(cellRef) {
  return screen.getByLabelText(new RegExp(`^${cellRef},`));
}

export function activateCell(cellRef) {
  return runAccessibilityAction(getCell(cellRef), 'activate');
}

/** Selects from the selected cell to `cellRef`. */
export function extendSelection(cellRef) {
  return runAccessibilityAction(getCell(cellRef), 'extendSelection');
}

/** Opens the editor on the selected cell and types `text` without committing it. */
export async function typeDraft(text) {
  await pressLabels(/^Edit /);
  await enterText('Cell content', text);
}
