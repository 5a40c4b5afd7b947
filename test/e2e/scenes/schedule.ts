import { configureFake, getButton } from '../support/phone';

const SCHEDULE = { link: '/schedule' };
const SAMPLE_SCHEDULE = { ...SCHEDULE, sample: '1' };

function waitForCalendar(page) {
  return page.getByRole('radio').first().waitFor();
}

function requestPermission(page, t) {
  return getButton(page, t('common.continue')).click();
}

export const scenes = {
  permission: SCHEDULE,
  denied: {
    ...SCHEDULE,
    async prepareScene(page, t) {
      await configureFake(page, 'permissions', 'setPromptAnswer', 'denied');
      await requestPermission(page, t);
    },
  },
  unavailable: {
    ...SCHEDULE,
    prepareScene: page =>
      page.evaluate(() => {
        const { services, stores } = window.preview;
        services.permissions.setStatus('calendar', 'unavailable');
        return stores.permission.refreshStatus('calendar');
      }),
  },
  empty: { ...SCHEDULE, prepareScene: requestPermission },
  'read-error': {
    ...SCHEDULE,
    async prepareScene(page, t) {
      await configureFake(page, 'calendar', 'setFault', 'readError');
      await requestPermission(page, t);
    },
  },
  agenda: { ...SAMPLE_SCHEDULE, prepareScene: waitForCalendar },
  'six-weeks': {
    ...SAMPLE_SCHEDULE,
    now: '2027-05-01T09:41:00+09:00',
    prepareScene: page => page.getByRole('radio').nth(3).click(),
  },
  event: {
    ...SAMPLE_SCHEDULE,
    prepareScene: page => getButton(page, /13:00/).click(),
  },
  'event-overnight': {
    ...SAMPLE_SCHEDULE,
    async prepareScene(page) {
      await page.getByRole('radio').nth(14).click();
      await getButton(page, /22:40/).click();
    },
  },
  'desk-six-weeks': {
    link: '/desk',
    sample: '1',
    now: '2027-05-14T21:08:00+09:00',
    prepareScene: page => page.getByTestId('event-dot').last().waitFor(),
  },
};
