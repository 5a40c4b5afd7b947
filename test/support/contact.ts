import { pressButton, renderApp } from './app';

const BLANK_CONTACT = {
  name: '',
  reading: '',
  phones: [],
  emails: [],
  note: '',
};

export const AYA = {
  id: 'aya',
  name: 'Aya Shaw',
  phones: ['03-0000-0000', '090-0000-1234'],
  emails: ['aya@example.com'],
  note: 'Print buyer',
};

export async function renderContactList(records) {
  const app = await renderApp({
    link: '/contact',
    seedData({ stores }) {
      for (const { id, ...content } of records) {
        stores.collections.contacts.createRecord(
          { ...BLANK_CONTACT, ...content },
          id,
        );
      }
    },
  });
  return { ...app, contacts: app.stores.collections.contacts };
}

export async function renderContactDetail(changes) {
  const app = await renderContactList([{ ...AYA, ...changes }]);
  await pressButton(/^Aya Shaw/);
  return app;
}
