import { loadStores } from '../support/stores';

test('two overlapping requests show one prompt', async () => {
  const { services, stores } = await loadStores();
  const showPrompt = jest.spyOn(services.permissions, 'requestPermission');
  await Promise.all([
    stores.permission.requestPermission('camera'),
    stores.permission.requestPermission('camera'),
  ]);
  expect(showPrompt).toHaveBeenCalledTimes(1);
});

test('a request after a denial asks the system again', async () => {
  const { services, stores } = await loadStores();
  services.permissions.setStatus('camera', 'denied');
  await stores.permission.requestPermission('camera');
  services.permissions.setStatus('camera', 'granted');
  expect(await stores.permission.requestPermission('camera')).toBe('granted');
});
