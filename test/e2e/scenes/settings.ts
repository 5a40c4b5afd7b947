export const scenes = {
  main: { link: '/settings' },
  appearance: {
    link: '/settings',
    prepareScene: (page, t) => page.getByText(t('settings.appearance')).tap(),
  },
  'storage-full': {
    link: '/settings',
    async prepareScene(page, t) {
      await page.evaluate(() =>
        window.preview.services.keyValueStorage.setFault('full'),
      );
      await page.getByText(t('settings.showSeconds')).tap();
    },
  },
};
