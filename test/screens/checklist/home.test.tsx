import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../../src/constants/time';
import { seedChecklist } from '../../support/checklistStore';
import {
  advanceClock,
  finishAnimations,
  pressButton,
  pressInModal,
  renderApp,
} from '../../support/app';
import { renderChecklists } from '../../support/checklist';

function getSummaryCell(label) {
  return screen.getByRole('button', { name: label });
}

describe('the menu', () => {
  test('totals the daily checklists that are due today', async () => {
    await renderApp({
      seedData(launch) {
        seedChecklist(launch, { doneItems: ['Mail'] });
        seedChecklist(launch, { doneItems: ['Mail', 'Plan'] });
        seedChecklist(launch, { activeWeekdays: [6, 7] });
        seedChecklist(launch, { period: 'weekly' });
      },
    });
    await finishAnimations();
    expect(getSummaryCell(/Done today/)).toHaveTextContent(/^3\/4/);
  });

  test('shows the week when no daily checklist is due', async () => {
    await renderChecklists({ link: '/', period: 'weekly' });
    expect(getSummaryCell(/This week/)).toHaveTextContent(/^0\/2/);
  });

  test('shows "Day off" when every checklist is off', async () => {
    await renderChecklists({ link: '/', activeWeekdays: [6, 7] });
    expect(screen.getByText('Day off')).toBeVisible();
  });

  test('invites the user to add the first checklist', async () => {
    await renderApp();
    await finishAnimations();
    expect(getSummaryCell('Checklist')).toHaveTextContent(/^Add/);
  });

  test('opens the list from its summary cell', async () => {
    await renderApp();
    await pressButton('Checklist');
    expect(screen.getByText('No checklists yet')).toBeOnTheScreen();
  });

  test('appears before any completion log is read', async () => {
    const app = await renderApp({
      seedData: launch => seedChecklist(launch, { reminderMinuteOfDay: 1080 }),
    });
    expect(screen.getByRole('button', { name: 'Checklists' })).toBeVisible();
    expect(app.stores.collections.completionLogs.getLoadStatus()).toBe('idle');
  });
});

describe('the Desk display', () => {
  test('checks an item in a panel', async () => {
    await renderChecklists({ link: '/desk' });
    await pressButton('Checklists: 0/2 done');
    await pressInModal('Mail', 'checkbox');
    await pressInModal('Close');
    expect(screen.getByLabelText('Checklists: 1/2 done')).toBeVisible();
  });

  test('resets at the reset time', async () => {
    await renderChecklists({
      link: '/desk',
      now: '2027-01-08T03:59:00+09:00',
      resetMinuteOfDay: 240,
      doneItems: ['Mail'],
    });
    await advanceClock(MINUTE_MS);
    expect(screen.getByLabelText('Checklists: 0/2 done')).toBeVisible();
  });

  test('shows nothing when no item is due', async () => {
    await renderChecklists({ link: '/desk', items: [] });
    expect(screen.queryByLabelText(/^Checklists:/)).toBeNull();
  });
});
