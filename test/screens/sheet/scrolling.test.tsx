import { screen } from '@testing-library/react-native';
import {
  finishAnimations,
  fireNativeEvent,
  runAccessibilityAction,
} from '../../support/app';
import {
  activateCell,
  getCell,
  pressLabels,
  renderSheetEditor,
} from '../../support/sheetEditor';

async function scrollByPage(actionName) {
  await runAccessibilityAction(screen.getByLabelText('Select all'), actionName);
  await finishAnimations();
}

async function setGridHeight(height) {
  await fireNativeEvent(screen.getByTestId('sheet-grid'), 'layout', {
    layout: { width: 390, height },
  });
  await finishAnimations();
}

test('a screen reader can scroll to rows that are not mounted', async () => {
  await renderSheetEditor({ A40: 'far' });
  await scrollByPage('scrollDown');
  expect(getCell('A40')).toHaveTextContent('far');
});

test('overflowing text stays when its own cell scrolls out of view', async () => {
  const text =
    'Order the notebooks before the end of January, while the old price still applies.';
  await renderSheetEditor({ A2: text });
  await scrollByPage('scrollRight');
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('an intermediate layout does not leave the grid scrolled', async () => {
  await renderSheetEditor();
  await activateCell('A15');
  await setGridHeight(70);
  await setGridHeight(700);
  expect(getCell('A1')).toBeOnTheScreen();
});

test('a growing editor bar does not scroll away from a distant reference', async () => {
  await renderSheetEditor();
  await pressLabels('Edit A1', '=');
  await scrollByPage('scrollDown');
  await setGridHeight(300);
  expect(getCell('A40')).toBeOnTheScreen();
});

test('Done scrolls back from a distant reference to the edited cell', async () => {
  await renderSheetEditor({ A40: '5' });
  await pressLabels('Edit A1', '=');
  await scrollByPage('scrollDown');
  await activateCell('A40');
  await pressLabels('Done');
  await finishAnimations();
  expect(getCell('A1')).toHaveTextContent('5');
});
