import { screen } from '@testing-library/react-native';
import { without } from 'es-toolkit';
import { TOOL_IDS } from '../../../src/constants/tools';
import {
  advanceClock,
  applyChange,
  pressButton,
  pressControl,
  renderApp,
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
  await renderWithLayout(layout, '/settings');
  await pressButton('Edit menu');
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
  expect(
    screen.getByText('Keep at least one tool on the menu.'),
  ).toBeOnTheScreen();
});

test('Restore defaults shows every tool in the default order', async () => {
  await renderMenuEditor({ menuOrder: ['sheet'], hiddenTools: ['web'] });
  await pressButton('Restore defaults');
  expect(screen.getByText('14 of 14 tools shown')).toBeOnTheScreen();
  expect(getFirstTitle()).toHaveTextContent('Checklists');
});

test('Undo brings back the layout that Restore defaults replaced', async () => {
  await renderMenuEditor({ menuOrder: ['sheet'], hiddenTools: ['web'] });
  await pressButton('Restore defaults');
  await pressButton('Undo');
  expect(screen.getByLabelText('Web')).not.toBeChecked();
  expect(getFirstTitle()).toHaveTextContent('Spreadsheet');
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
