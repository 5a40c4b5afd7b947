import { JOURNAL, NEWS } from '../fixtures/web';
import { advanceClock, renderApp } from './app';

export async function renderBookmarks(contents = [JOURNAL, NEWS]) {
  const app = await renderApp({
    link: '/web',
    seedData: ({ stores }) =>
      contents.forEach(content =>
        stores.collections.bookmarks.createRecord(content, content.title),
      ),
  });
  return { ...app, bookmarks: app.stores.collections.bookmarks };
}

export function finishPageLoad() {
  return advanceClock(500);
}
