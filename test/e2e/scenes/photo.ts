import { getButton } from '../support/phone';
import { pauseSlideshow } from '../support/photo';

const FILLED = { link: '/photo', sample: '1' };

function getTile(page, t, number) {
  return getButton(page, t('photo.photoName', { number }));
}

function toggleSwitch(page, name) {
  return page.getByRole('switch', { name }).tap();
}

async function openPausedSlideshow(page, t, number = 1) {
  await getTile(page, t, number).tap();
  await pauseSlideshow(page, t('photo.pause'));
}

export const scenes = {
  empty: { link: '/photo' },
  gallery: {
    ...FILLED,
    prepareScene: (page, t) => getTile(page, t, 1).waitFor(),
  },
  denied: {
    link: '/photo',
    async prepareScene(page, t) {
      await page.evaluate(() => {
        window.preview.services.imagePicker.pickImages = async () => ({
          status: 'denied',
        });
      });
      await getButton(page, t('photo.addPhotos')).tap();
      await getButton(page, t('common.openSettings')).waitFor();
    },
  },
  actions: {
    ...FILLED,
    prepareScene: (page, t) => getTile(page, t, 2).click({ delay: 900 }),
  },
  edit: {
    ...FILLED,
    async prepareScene(page, t) {
      await getButton(page, t('photo.editPhotos')).tap();
      await getButton(page, t('photo.removePhoto', { number: 2 })).tap();
    },
  },
  interval: {
    link: '/settings',
    prepareScene: (page, t) => page.getByText(t('photo.interval.title')).tap(),
  },
  paused: { ...FILLED, prepareScene: openPausedSlideshow },
  clock: {
    ...FILLED,
    async prepareScene(page, t) {
      await openPausedSlideshow(page, t, 3);
      await toggleSwitch(page, t('photo.clock'));
      await toggleSwitch(page, t('photo.fillScreen'));
    },
  },
  unreadable: {
    ...FILLED,
    async prepareScene(page, t) {
      await page.evaluate(() =>
        window.preview.services.files.removeFile('photos/photo0.svg'),
      );
      await openPausedSlideshow(page, t);
    },
  },
};
