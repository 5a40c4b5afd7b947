import { getButton } from '../support/phone';

function openTrash(page, t) {
  return page.getByText(t('trash.title')).tap();
}

/** Deletes one sample record of each tool, and makes a replaced version of a memo. */
async function openFilledTrash(page, t) {
  await page.evaluate(async () => {
    const { services, stores } = window.preview;
    const { memos } = stores.collections;
    for (const collection of stores.trash.sources) {
      await collection.ensureLoaded();
      collection.deleteRecord(collection.getRecords().at(-1)?.id);
      services.clock.skipTime(3 * 24 * 60 * 60 * 1000);
    }
    const [memo] = memos.getRecords();
    memos.updateRecord(memo.id, { title: `${memo.title} `.repeat(8) });
    memos.saveEdit(memo, {});
  });
  await openTrash(page, t);
}

const SAMPLE_OPTIONS = { link: '/settings', sample: 1 };

function createEntryScene(kindKey) {
  return {
    ...SAMPLE_OPTIONS,
    async prepareScene(page, t) {
      await openFilledTrash(page, t);
      await page.getByText(`${t(kindKey)} ·`).tap();
      await getButton(page, t('trash.purge')).waitFor();
    },
  };
}

export const scenes = {
  empty: { link: '/settings', prepareScene: openTrash },
  list: { ...SAMPLE_OPTIONS, prepareScene: openFilledTrash },
  entry: createEntryScene('tools.contact'),
  'replaced-version': createEntryScene('trash.replacedVersion'),
  'delete-all': {
    ...SAMPLE_OPTIONS,
    async prepareScene(page, t) {
      await openFilledTrash(page, t);
      await getButton(page, t('trash.purgeAll')).tap();
    },
  },
};
