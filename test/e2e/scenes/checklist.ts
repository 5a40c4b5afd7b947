import { getButton } from '../support/phone';

const DAILY_TITLE = /^(Morning desk|朝のデスク)$/;
const WEEKLY_TITLE = /^(Friday wrap-up|金曜のしめくくり)$/;
const MONTHLY_TITLE = /^(Bills and receipts|支払いと領収書)$/;
const LONG_TEXT =
  'Go through everything left over from the quarterly planning meeting 📎 四半期計画会議の積み残しをすべて確認する';

const openList = title => async page => {
  await page.getByText(title).tap();
  await page.getByRole('checkbox').first().waitFor();
};
const tapButton = key => (page, t) => getButton(page, t(key)).last().tap();
// A tap by position can hit the next row while the sheet slides in.
const tapRow = key => (page, t) =>
  getButton(page, new RegExp(`^${t(key)}: `)).dispatchEvent('click');
const tapPeriod = period => (page, t) =>
  page.getByRole('tab', { name: t(`checklist.periods.${period}`) }).tap();
const fillField = (key, text) => (page, t) =>
  page.getByRole('textbox', { name: t(key) }).fill(text);

function createScene(steps, options = { link: '/checklist', sample: 1 }) {
  return {
    ...options,
    async prepareScene(page, t) {
      for (const runStep of steps) {
        await runStep(page, t);
      }
    },
  };
}

async function openHistory(page, t) {
  const name = t('checklist.history.title');
  await getButton(page, name).tap();
  await page.getByRole('heading', { name, exact: true }).waitFor();
}

async function checkRemainingItems(page) {
  for (const index of [3, 4, 5]) {
    await page.getByRole('checkbox').nth(index).tap();
  }
}

function denyNotifications(page) {
  return page.evaluate(() =>
    window.preview.services.permissions.setStatus('notifications', 'denied'),
  );
}

function renameSecondItem(page, t) {
  const name = new RegExp(t('checklist.detail.renameItem', { text: '.+' }));
  return getButton(page, name).nth(1).tap();
}

const openForm = tapButton('checklist.list.add');
const OPEN_MENU = [openList(DAILY_TITLE), tapButton('common.more')];
const START_RENAME = [
  ...OPEN_MENU,
  tapButton('checklist.actions.editItems'),
  renameSecondItem,
];
const SET_REMINDER = [
  tapRow('checklist.reminder.title'),
  page => getButton(page, /09:00/).tap(),
  page => getButton(page, /: 09:00$/).waitFor(),
];
const CREATE_LONG_LIST = [
  openForm,
  fillField('checklist.form.title', LONG_TEXT),
  tapButton('checklist.form.create'),
  (page, t) => getButton(page, t('common.add')).waitFor(),
];

export const scenes = {
  empty: { link: '/checklist' },
  list: createScene([]),
  'list-long-title': createScene([
    ...CREATE_LONG_LIST,
    fillField('checklist.detail.addField', `${LONG_TEXT}\n`),
    tapButton('common.back'),
  ]),
  reorder: createScene([page => page.getByRole('switch').tap()]),
  form: createScene([openForm, tapPeriod('weekly')]),
  'form-error': createScene([openForm, tapButton('checklist.form.create')]),
  'form-time': createScene([openForm, tapRow('checklist.form.resetTime')]),
  'form-weekdays': createScene([openForm, tapRow('checklist.form.activeDays')]),
  'form-day-of-month': createScene([
    openForm,
    tapPeriod('monthly'),
    tapRow('checklist.form.resetDay'),
  ]),
  'form-reminder': createScene([
    openForm,
    ...SET_REMINDER,
    tapRow('checklist.reminder.title'),
  ]),
  'form-reminder-denied': createScene([
    denyNotifications,
    openForm,
    tapPeriod('monthly'),
    ...SET_REMINDER,
  ]),
  'form-reminder-day': createScene([
    openForm,
    tapPeriod('monthly'),
    ...SET_REMINDER,
    tapRow('checklist.reminder.day'),
  ]),
  detail: createScene([openList(DAILY_TITLE)]),
  'detail-weekly': createScene([openList(WEEKLY_TITLE)]),
  'detail-empty': createScene(CREATE_LONG_LIST),
  'detail-long-text': createScene([
    ...CREATE_LONG_LIST,
    fillField('checklist.detail.addField', `${LONG_TEXT}\nTea`),
    fillField('checklist.detail.addField', LONG_TEXT.repeat(6)),
    tapButton('common.add'),
  ]),
  'detail-finished': createScene([openList(DAILY_TITLE), checkRemainingItems]),
  'detail-actions': createScene(OPEN_MENU),
  'detail-rename': createScene(START_RENAME),
  'detail-rename-too-long': createScene([
    ...START_RENAME,
    fillField('checklist.detail.itemField', LONG_TEXT.repeat(6)),
  ]),
  'detail-skipped-hidden': createScene([
    ...OPEN_MENU,
    tapButton('checklist.actions.hideDone'),
    tapButton('common.more'),
    tapButton('checklist.actions.skip.daily'),
  ]),
  'detail-deleted': { link: '/checklist/unknown' },
  history: createScene([openList(DAILY_TITLE), openHistory]),
  'history-weekly': createScene([openList(WEEKLY_TITLE), openHistory]),
  'history-monthly': createScene([openList(MONTHLY_TITLE), openHistory]),
  'history-empty': createScene([...CREATE_LONG_LIST, openHistory]),
  'history-correction': createScene([
    openList(DAILY_TITLE),
    openHistory,
    page => getButton(page, /December 26|12月26日/).tap(),
  ]),
  'desk-panel': createScene([tapRow('tools.checklist')], {
    link: '/desk',
    sample: 1,
  }),
};
