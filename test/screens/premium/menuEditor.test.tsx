import { screen } from '@testing-library/react-native';
import { without } from 'es-toolkit';
import { TOOL_IDS } from '../../../src/constants/tools';
import {
  advanceClock,
  applyChange,
  doubleTapButton,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  runAccessibilityAction,
} from '../../support/app';

function renderWithLayout(layout, link) {
  return renderApp({
    link,
    seedData({ services, stores }) {
      services.billing.setEntitlement('owned');
      stores.settings.updateState(layout);
    },
  });
}

async function renderMenuEditor(layout = {}) {
  const app = await renderWithLayout(layout, '/settings');
  await pressButton('Edit menu');
  return app;
}

async function returnToMenu() {
  await pressButton('Back');
  await advanceClock(1000);
  await pressButton('Back');
  await advanceClock(1000);
}

function getFirstTitle() {
  return screen.getAllByText(/^(Checklists|Spreadsheet)$/)[0];
}

test('acceptance 10: after buying from the upsell, hiding Web removes its tile', async () => {
  await renderApp({ link: '/settings' });
  await pressButton('Edit menu');
  await pressButton('Unlock for ¥600');
  await pressControl('switch', 'Web');
  await returnToMenu();
  expect(screen.getByRole('button', { name: 'Files' })).toBeOnTheScreen();
  expect(screen.queryByText('Web')).toBeNull();
});

test('the Move up action reorders the main menu', async () => {
  await renderMenuEditor();
  await runAccessibilityAction(
    screen.getByLabelText('Reorder Spreadsheet'),
    'moveUp',
  );
  await returnToMenu();
  expect(getFirstTitle()).toHaveTextContent('Spreadsheet');
});

test('the last visible tool cannot be hidden', async () => {
  await renderMenuEditor({ hiddenTools: without(TOOL_IDS, 'web') });
  await pressControl('switch', 'Web');
  expect(screen.getByLabelText('Web')).toBeChecked();
});

test('an attempt to hide the last visible tool shows the reason', async () => {
  await renderMenuEditor({ hiddenTools: without(TOOL_IDS, 'web') });
  await pressControl('switch', 'Web');
  expect(
    screen.getByText('Keep at least one tool on the menu.'),
  ).toBeOnTheScreen();
});

describe('Restore defaults', () => {
  beforeEach(async () => {
    await renderMenuEditor({ menuOrder: ['sheet'], hiddenTools: ['web'] });
    await pressButton('Restore defaults');
  });

  test('shows every tool', () => {
    expect(screen.getByText('14 of 14 tools shown')).toBeOnTheScreen();
  });

  test('resets the order', () => {
    expect(getFirstTitle()).toHaveTextContent('Checklists');
  });

  test('followed by Undo hides the tool again', async () => {
    await pressButton('Undo');
    expect(screen.getByLabelText('Web')).not.toBeChecked();
  });

  test('followed by Undo restores the order', async () => {
    await pressButton('Undo');
    expect(getFirstTitle()).toHaveTextContent('Spreadsheet');
  });
});

test('Undo brings back the layout after a double tap on Restore defaults', async () => {
  await renderMenuEditor({ hiddenTools: ['web'] });
  await doubleTapButton('Restore defaults');
  await pressButton('Undo');
  expect(screen.getByLabelText('Web')).not.toBeChecked();
});

test('a hidden tool stays hidden after a kill', async () => {
  const app = await renderMenuEditor();
  await pressControl('switch', 'Web');
  const { stores } = await restartApp(app);
  expect(stores.settings.getState().hiddenTools).toEqual(['web']);
});

test('a refund shows hidden tiles again', async () => {
  const { services } = await renderWithLayout({ hiddenTools: ['web'] });
  await applyChange(services.billing.revokePurchase);
  expect(screen.getByText('Web')).toBeOnTheScreen();
});

test('buying again after a refund applies the remembered layout', async () => {
  const { services } = await renderWithLayout({ hiddenTools: ['web'] });
  await applyChange(services.billing.revokePurchase);
  await applyChange(services.billing.grantPurchase);
  expect(screen.queryByText('Web')).toBeNull();
});

test('a hidden tool opens from its URL', async () => {
  await renderWithLayout({ hiddenTools: ['memo'] }, '/memo');
  expect(screen.getByRole('heading', { name: 'Memos' })).toBeOnTheScreen();
});
