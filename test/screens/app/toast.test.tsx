import { showToast } from '../../../src/utils/toast';
import { applyChange, doubleTapButton, renderApp } from '../../support/app';

test('a double tap runs the action of a toast once', async () => {
  const onPress = jest.fn();
  await renderApp();
  await applyChange(() => showToast('Saved', { label: 'Open', onPress }));
  await doubleTapButton('Open');
  expect(onPress).toHaveBeenCalledTimes(1);
});
