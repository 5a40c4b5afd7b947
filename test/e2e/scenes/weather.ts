import { configureFake, getButton } from '../support/phone';

function setRegionToJapan(page) {
  return page.evaluate(() => {
    const { device, lifecycle } = window.preview.services;
    device.setLocale({ language: device.getLanguage(), region: 'JP' });
    lifecycle.setState('active');
  });
}

function enableWeather(page, t) {
  return page.getByRole('switch', { name: t('weather.title') }).click();
}

export const scenes = {
  hint: { link: '/desk', prepareScene: setRegionToJapan },
  'hint-dialog': {
    link: '/desk',
    async prepareScene(page, t) {
      await setRegionToJapan(page);
      await getButton(page, t('weather.hint.label')).click();
    },
  },
  'settings-denied': {
    link: '/settings',
    async prepareScene(page, t) {
      await configureFake(page, 'permissions', 'setPromptAnswer', 'denied');
      await enableWeather(page, t);
    },
  },
  'settings-offline': {
    link: '/settings',
    async prepareScene(page, t) {
      await configureFake(page, 'weatherSource', 'setWeather', undefined);
      await enableWeather(page, t);
    },
  },
};
