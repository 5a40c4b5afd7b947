import { buildEvent, configureCalendar } from '../../fixtures/schedule';
import { loadStores } from '../../support/stores';

const REVIEW = buildEvent('Review', '2027-01-08T10:30', '2027-01-08T11:30');

async function loadJanuaryAgenda() {
  const { services, stores } = await loadStores();
  configureCalendar([REVIEW])(services);
  await stores.permission.refreshStatus('calendar');
  await stores.schedule.refreshAgenda('2027-01');
  return { calendar: services.calendar, schedule: stores.schedule };
}

test('does not read the calendar without the permission', async () => {
  const { services, stores } = await loadStores();
  const getEvents = jest.spyOn(services.calendar, 'getEvents');
  await stores.schedule.refreshAgenda('2027-01');
  expect(getEvents).not.toHaveBeenCalled();
});

test('overlapping refreshes read the calendar once', async () => {
  const { calendar, schedule } = await loadJanuaryAgenda();
  const getEvents = jest.spyOn(calendar, 'getEvents');
  await Promise.all([
    schedule.refreshAgenda('2027-01'),
    schedule.refreshAgenda('2027-01'),
  ]);
  expect(getEvents).toHaveBeenCalledTimes(1);
});

test('a refresh with equal events notifies no subscriber', async () => {
  const { schedule } = await loadJanuaryAgenda();
  const listener = jest.fn();
  schedule.agendas.subscribe(listener);
  await schedule.refreshAgenda('2027-01');
  expect(listener).not.toHaveBeenCalled();
});

test('a failed refresh keeps the earlier events', async () => {
  const { calendar, schedule } = await loadJanuaryAgenda();
  calendar.setFault('readError');
  await schedule.refreshAgenda('2027-01');
  expect(schedule.agendas.getState()['2027-01']).toMatchObject({
    eventsByDate: new Map([['2027-01-08', [REVIEW]]]),
    hasFailed: true,
  });
});
