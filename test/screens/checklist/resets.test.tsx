import { screen } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/constants/time';
import {
  advanceClock,
  applyChange,
  pressButton,
  pressControl,
  restartApp,
  setLifecycleState,
} from '../../support/app';
import { setTimeZone } from '../../support/time';
import {
  getCheckbox,
  openDetail,
  renderChecklists,
  renderDetail,
  setWallTime,
} from '../../support/checklist';

const ALL_DONE = { doneItems: ['Mail', 'Plan'] };

function changeTimeZone(app, timeZone) {
  setTimeZone(timeZone);
  return applyChange(app.services.clock.emitChange);
}

test('acceptance 1: two items checked yesterday are unchecked when the app opens', async () => {
  await renderChecklists({
    createdAt: '2027-01-07',
    doneDates: ['2027-01-07'],
  });
  expect(screen.getByText(/^0\/2 done/)).toBeVisible();
  await openDetail();
  expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(2);
});

describe('2/2 at 23:59', () => {
  const options = { ...ALL_DONE, now: '2027-01-08T23:59:00+09:00' };

  test('becomes 0/2 at midnight in the open list', async () => {
    await renderChecklists(options);
    expect(screen.getByText('2/2 done · resets in 1 min')).toBeVisible();
    await advanceClock(MINUTE_MS);
    expect(screen.getByText(/^0\/2 done/)).toBeVisible();
  });

  test('is unchecked at midnight on the open detail screen', async () => {
    await renderDetail(options);
    await advanceClock(MINUTE_MS);
    expect(getCheckbox('Mail')).not.toBeChecked();
  });

  test('becomes 0/2 on return from the background at 08:00', async () => {
    const app = await renderChecklists(options);
    await setLifecycleState(app, 'background');
    app.services.clock.skipTime(8 * HOUR_MS + MINUTE_MS);
    await setLifecycleState(app, 'active');
    expect(screen.getByText(/^0\/2 done/)).toBeVisible();
  });

  test('resets without a write', async () => {
    const app = await renderDetail(options);
    const setMany = jest.spyOn(app.services.keyValueStorage, 'setMany');
    await advanceClock(MINUTE_MS);
    expect(setMany).not.toHaveBeenCalled();
  });
});

describe('with a 03:00 reset, a completion on Tuesday at 01:30', () => {
  const options = {
    doneItems: ['Mail'],
    resetMinuteOfDay: 180,
    now: '2027-01-05T01:30:00+09:00',
  };

  test('counts for Monday', async () => {
    await renderDetail(options);
    expect(screen.getByLabelText('Monday, January 4: 1/2 done')).toBeVisible();
  });

  test('clears at 03:00', async () => {
    await renderDetail(options);
    await advanceClock(89 * MINUTE_MS);
    expect(getCheckbox('Mail')).toBeChecked();
    await advanceClock(MINUTE_MS);
    expect(getCheckbox('Mail')).not.toBeChecked();
  });
});

test('a completion in Tokyo on the 12th holds in Honolulu until the 13th', async () => {
  const app = await renderDetail({
    ...ALL_DONE,
    now: '2027-01-12T07:00:00+09:00',
  });
  await changeTimeZone(app, 'Pacific/Honolulu');
  expect(getCheckbox('Mail')).toBeChecked();
  await setWallTime(app, '2027-01-12T23:59:00-10:00');
  expect(getCheckbox('Mail')).toBeChecked();
  await advanceClock(MINUTE_MS);
  expect(getCheckbox('Mail')).not.toBeChecked();
});

test('a completion in Los Angeles on the 8th resets in Tokyo on the 9th', async () => {
  setTimeZone('America/Los_Angeles');
  const app = await renderDetail({
    ...ALL_DONE,
    now: '2027-01-08T12:00:00-08:00',
  });
  await changeTimeZone(app, 'Asia/Tokyo');
  expect(getCheckbox('Mail')).not.toBeChecked();
});

describe('after one launch with the clock set to 2030', () => {
  beforeEach(async () => {
    const app = await renderDetail({ items: ['Mail'] });
    await setWallTime(app, '2030-06-01T09:00:00+09:00');
    await pressControl('checkbox', 'Mail');
    await setWallTime(app, '2027-01-08T23:59:00+09:00');
    await restartApp(app, { link: '/checklist' });
    await openDetail();
  });

  test('resets continue', async () => {
    await pressControl('checkbox', 'Mail');
    expect(getCheckbox('Mail')).toBeChecked();
    await advanceClock(MINUTE_MS);
    expect(getCheckbox('Mail')).not.toBeChecked();
  });

  test('the history has no future entry', async () => {
    await pressButton('History');
    expect(screen.getAllByText('0 days')).toHaveLength(2);
    expect(screen.queryByRole('button', { name: /1\/1 done/ })).toBeNull();
  });
});

test('in Japanese, a weekly list checked on Saturday clears on Monday, not Sunday', async () => {
  const firstLaunch = await renderChecklists({
    ...ALL_DONE,
    period: 'weekly',
    now: '2027-01-09T10:00:00+09:00',
  });
  const app = await restartApp(firstLaunch, {
    link: '/checklist',
    configureServices({ device }) {
      jest.spyOn(device, 'getLanguage').mockReturnValue('ja');
      jest.spyOn(device, 'getRegion').mockReturnValue('JP');
    },
  });
  await setWallTime(app, '2027-01-10T23:59:00+09:00');
  expect(screen.getByText(/^2\/2 完了/)).toBeVisible();
  await advanceClock(MINUTE_MS);
  expect(screen.getByText(/^0\/2 完了/)).toBeVisible();
});

test.each([
  ['2027-01-08', 'Jan 30'],
  ['2027-01-30', 'Feb 28'],
  ['2027-02-28', 'Mar 30'],
])(
  'on %s, a list that resets on day 30 next resets on %s',
  async (now, expectedDate) => {
    await renderChecklists({ period: 'monthly', resetDayOfMonth: 30, now });
    expect(screen.getByText(`0/2 done · resets ${expectedDate}`)).toBeVisible();
  },
);

test('a Monday to Friday list finished on Friday and Monday has a streak of 2', async () => {
  await renderChecklists({
    activeWeekdays: [1, 2, 3, 4, 5],
    createdAt: '2027-01-04',
    doneDates: ['2027-01-08', '2027-01-11'],
    now: '2027-01-11T18:00:00+09:00',
  });
  expect(screen.getByLabelText('Streak: 2 days')).toBeVisible();
});

describe('after 40 days without a launch', () => {
  beforeEach(async () => {
    const app = await renderChecklists(ALL_DONE);
    app.services.clock.skipTime(41 * DAY_MS);
    await restartApp(app, { link: '/checklist' });
    await openDetail();
  });

  test('the list has reset', () => {
    expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(2);
  });

  test('the history has 40 missed days', async () => {
    await pressButton('History');
    expect(screen.getAllByLabelText(/, Missed$/)).toHaveLength(40);
  });
});
