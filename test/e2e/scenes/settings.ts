export const scenes = {
  main: { link: '/settings' },
  appearance: {
    link: '/settings',
    prepareScene: (page, t) => page.getByText(t('settings.appearance')).tap(),
  },
  privacy: {
    link: '/settings',
    prepareScene: (page, t) => page.getByText(t('settings.privacy')).tap(),
  },
  licenses: {
    link: '/settings',
    prepareScene: (page, t) => page.getByText(t('settings.licenses')).tap(),
  },
  'license-text': {
    link: '/settings',
    async prepareScene(page, t) {
      await page.getByText(t('settings.licenses')).tap();
      await page.getByRole('searchbox').fill('decimal');
      await page.getByText('decimal.js').tap();
    },
  },
};
