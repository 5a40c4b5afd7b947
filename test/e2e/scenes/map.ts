import { getButton } from '../support/phone';

const EMPTY = { link: '/map' };
const FILLED = { link: '/map', sample: '1' };

function showList(page, t) {
  return page.getByRole('tab', { name: t('map.views.list') }).tap();
}

function openFirstNote(page) {
  return getButton(page, /^(Corner café|角の喫茶店)$/).tap();
}

export const scenes = {
  empty: EMPTY,
  markers: FILLED,
  list: { ...FILLED, prepareScene: showList },
  'empty-list': { ...EMPTY, prepareScene: showList },
  'no-results': {
    ...FILLED,
    async prepareScene(page, t) {
      await showList(page, t);
      await page.getByRole('searchbox').fill('lighthouse');
    },
  },
  placement: {
    ...FILLED,
    prepareScene: (page, t) => getButton(page, t('map.newNote')).tap(),
  },
  note: { ...FILLED, prepareScene: openFirstNote },
  'long-note': {
    ...FILLED,
    async prepareScene(page) {
      await openFirstNote(page);
      await page.evaluate(() =>
        window.preview.stores.collections.mapNotes.updateRecord('mapNote0', {
          title: ''.padEnd(200, 'The café behind the old post office '),
          note: ''.padEnd(2000, 'Take the second exit and turn left. '),
        }),
      );
    },
  },
  'form-errors': {
    ...EMPTY,
    async prepareScene(page, t) {
      await getButton(page, t('map.newNote')).tap();
      await getButton(page, t('map.addHere')).tap();
      await page.getByLabel(t('map.coordinates')).fill('139.7, 35.6');
      await getButton(page, t('common.save')).tap();
    },
  },
  'location-denied': {
    ...EMPTY,
    async prepareScene(page, t) {
      await page.evaluate(() =>
        window.preview.services.permissions.setStatus('location', 'denied'),
      );
      await getButton(page, t('map.myLocation')).tap();
    },
  },
  unavailable: {
    sample: '1',
    async prepareScene(page, t) {
      await page.evaluate(() =>
        window.preview.services.maps.setAvailable(false),
      );
      await getButton(page, t('tools.map')).tap();
      await page.getByRole('searchbox').waitFor();
    },
  },
};
