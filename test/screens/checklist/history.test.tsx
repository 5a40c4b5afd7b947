import { screen } from '@testing-library/react-native';
import { pressButton, pressInModal } from '../../support/app';
import { renderHistory } from '../../support/checklist';

// Today is Friday, January 8, and Wednesday was missed.
const WEEK = {
  createdAt: '2027-01-04',
  doneDates: ['2027-01-04', '2027-01-05', '2027-01-07'],
};

function getStreaks() {
  const [current, best] = screen
    .getAllByText(/^\d+ days?$/)
    .map(text => text.props.children);
  return { current, best };
}

test('shows the current and the best streak', async () => {
  await renderHistory(WEEK);
  expect(getStreaks()).toEqual({ current: '1 day', best: '2 days' });
});

test('shows the completion rate', async () => {
  await renderHistory(WEEK);
  expect(screen.getByText('75%')).toBeOnTheScreen();
});

test('shows a rate per item', async () => {
  await renderHistory(WEEK);
  expect(
    screen.getByRole('progressbar', { name: 'Mail' }),
  ).toHaveAccessibilityValue({ now: 75 });
});

test('correcting a past day changes only that day', async () => {
  await renderHistory(WEEK);
  await pressButton(/January 7/);
  await pressInModal('Mail', 'checkbox');
  await pressInModal('Close');
  expect(
    screen.getByLabelText('Thursday, January 7: 1/2 done, Missed'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Friday, January 8: 0/2 done'),
  ).toBeOnTheScreen();
});

test('checking all of a missed day joins the streaks', async () => {
  await renderHistory(WEEK);
  await pressButton(/January 6/);
  await pressInModal('Tick all');
  expect(getStreaks().current).toBe('4 days');
});

test('skipping a missed day joins the streaks without counting it', async () => {
  await renderHistory(WEEK);
  await pressButton(/January 6/);
  await pressInModal('Skip this day', 'switch');
  expect(getStreaks().current).toBe('3 days');
});

test.each([
  ['weekly', 'Dec 28 – Jan 3: 2/2 done'],
  ['monthly', 'Dec 1 – Dec 31: 2/2 done'],
])('a %s heat map has the cell "%s"', async (period, expectedLabel) => {
  await renderHistory({
    period,
    createdAt: '2026-12-01',
    doneDates: ['2026-12-30'],
  });
  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

test.each([
  ['daily', /^Thursday, October 1:/],
  ['weekly', /^Oct 12 – Oct 18:/],
])(
  '"Earlier" shows the previous page of a %s heat map',
  async (period, expectedLabel) => {
    await renderHistory({ period, createdAt: '2026-10-01' });
    await pressButton('Earlier');
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  },
);

test('"Earlier" is disabled at the start of the history', async () => {
  await renderHistory(WEEK);
  expect(screen.getByRole('button', { name: 'Earlier' })).toBeDisabled();
});

test('a checklist with no items has no history', async () => {
  await renderHistory({ items: [] });
  expect(screen.getByText('No history yet')).toBeOnTheScreen();
});
