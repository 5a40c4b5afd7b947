import { configureFake, getButton } from '../support/phone';

function syncWithFault(page, fault) {
  return page.evaluate(async cloudFault => {
    const { services, stores } = window.preview;
    await stores.collections.memos.ensureLoaded();
    for (let index = 0; index < 240; index += 1) {
      stores.collections.memos.createRecord({
        title: `${index}`,
        body: '',
        createdAt: 0,
      });
    }
    services.cloudStore.setFault(cloudFault);
    services.billing.grantPurchase();
    void stores.sync.setSyncEnabled(true);
  }, fault);
}

function createBannerScene(link, fault) {
  return {
    link,
    async prepareScene(page) {
      await syncWithFault(page, fault);
      await page.getByRole('alert').waitFor();
    },
  };
}

export const scenes = {
  synced: {
    link: '/settings',
    async prepareScene(page, t) {
      await syncWithFault(page, 'none');
      await page.getByText(t('sync.syncNow')).scrollIntoViewIfNeeded();
    },
  },
  progress: {
    link: '/settings',
    async prepareScene(page) {
      await configureFake(page, 'cloudStore', 'setLatency', 400);
      await syncWithFault(page, 'none');
      await page.getByRole('progressbar').scrollIntoViewIfNeeded();
    },
  },
  'skipped-file': {
    link: '/settings',
    async prepareScene(page, t) {
      await page.evaluate(() =>
        window.preview.services.cloudStore.write(
          'memos.first.1.other.json',
          '{',
        ),
      );
      await syncWithFault(page, 'none');
      await page.getByText(t('sync.skipped.damaged', { count: 1 })).waitFor();
    },
  },
  'device-storage': {
    link: '/settings',
    async prepareScene(page, t) {
      await configureFake(page, 'keyValueStorage', 'setFault', 'full');
      await syncWithFault(page, 'none');
      await getButton(page, t('common.retry')).waitFor();
    },
  },
  full: createBannerScene('/settings', 'full'),
  unreachable: createBannerScene('/settings', 'unreachable'),
  'signed-out': createBannerScene('/', 'signedOut'),
  'account-changed': {
    link: '/settings',
    async prepareScene(page, t) {
      await syncWithFault(page, 'none');
      await page.evaluate(() => {
        window.preview.services.cloudStore.setAccountId('work');
        return window.preview.stores.sync.requestSync();
      });
      await getButton(page, t('sync.review')).tap();
    },
  },
};
