import { loadChecklist } from '../../support/checklistStore';

test.each([
  ['addItems', (store, id) => store.addItems(id, 'Tea\nMilk\nBread')],
  ['setItemsDone', (store, id) => store.setItemsDone(store.getItems(id), true)],
])('%s notifies once for several items', async (_name, runCommand) => {
  const { id, stores } = await loadChecklist();
  const listener = jest.fn();
  stores.checklist.subscribe(listener);
  runCommand(stores.checklist, id);
  expect(listener).toHaveBeenCalledTimes(1);
});
