import { getButton, getCenter } from '../support/phone';

const EMPTY = { link: '/contact' };
const FILLED = { link: '/contact', sample: '1' };

const LONG_CONTACT = {
  name: 'Aaliyah Featherstonehaugh-Cholmondeley, Regional Purchasing Office',
  reading: '',
  phones: [],
  emails: ['aaliyah.featherstonehaugh@regional-purchasing.example.com'],
  note: '',
};

async function openFirstContact(page, t) {
  await getButton(page, /^(Abigail Shaw|相沢 彩)/).tap();
  await getButton(page, t('common.edit')).waitFor();
}

function getFirstField(page, t, channel) {
  return page.getByLabel(t(`contact.${channel}.field`, { position: 1 }), {
    exact: true,
  });
}

function createDetailScene(buttonKey) {
  return {
    ...FILLED,
    async prepareScene(page, t) {
      await openFirstContact(page, t);
      await getButton(page, t(buttonKey)).tap();
    },
  };
}

export const scenes = {
  empty: EMPTY,
  list: FILLED,
  'index-touched': {
    ...FILLED,
    async prepareScene(page) {
      const { x, y } = await getCenter(page.getByRole('slider'));
      await page.mouse.move(x, y);
      await page.mouse.down();
    },
  },
  search: {
    ...FILLED,
    prepareScene: page => page.getByRole('searchbox').fill('0014'),
  },
  detail: { ...FILLED, prepareScene: openFirstContact },
  'long-name': {
    ...EMPTY,
    async prepareScene(page) {
      await page.evaluate(
        content =>
          window.preview.stores.collections.contacts.createRecord(content),
        LONG_CONTACT,
      );
      await getButton(page, /^Aaliyah/).tap();
    },
  },
  menu: createDetailScene('common.more'),
  'choose-number': createDetailScene('contact.phones.open'),
  edit: createDetailScene('common.edit'),
  'cannot-call': {
    ...FILLED,
    async prepareScene(page, t) {
      await openFirstContact(page, t);
      await page.evaluate(() =>
        window.preview.services.linking.unsupportedSchemes.add('tel'),
      );
      await page.getByText(/0142$/).last().tap();
    },
  },
  'form-errors': {
    ...EMPTY,
    async prepareScene(page, t) {
      await getButton(page, t('contact.newContact')).tap();
      await getButton(page, t('common.save')).tap();
    },
  },
  'invalid-values': {
    ...FILLED,
    async prepareScene(page, t) {
      await openFirstContact(page, t);
      await getButton(page, t('common.edit')).tap();
      await getFirstField(page, t, 'phones').fill('03-0000 ext 2');
      await getFirstField(page, t, 'emails').fill('example.com');
      await getButton(page, t('common.save')).tap();
    },
  },
  'deleted-remotely': {
    ...FILLED,
    async prepareScene(page, t) {
      await openFirstContact(page, t);
      await page.evaluate(() =>
        window.preview.stores.collections.contacts.deleteRecord('contact0'),
      );
    },
  },
};
