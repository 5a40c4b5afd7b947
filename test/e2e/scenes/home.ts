export const scenes = {
  empty: {},
  filled: { sample: '1' },
  desk: { link: '/desk', sample: '1' },
  'desk-six-weeks-no-seconds': {
    link: '/desk',
    now: '2027-05-31T23:08:00+09:00',
    prepareScene: page =>
      page.evaluate(() =>
        window.preview.stores.settings.updateState({ showSeconds: false }),
      ),
  },
};
