import { createFakeServices } from '../../dev/fakes';
import { createFakeMemory } from '../../dev/fakes/memory';
import { createStores } from '../../src/stores';

/** Creates the stores with everything loaded and no startup task running. */
export async function loadStores(memory = createFakeMemory()) {
  const services = createFakeServices(memory);
  const stores = createStores(services);
  await Promise.all(
    [stores.settings, ...Object.values(stores.collections)].map(source =>
      source.ensureLoaded(),
    ),
  );
  return { memory, services, stores };
}

/** Starts the stores with no UI. Requires fake timers. */
export async function launchStores(memory = createFakeMemory(), configureApp) {
  const services = createFakeServices(memory);
  const app = { memory, services, stores: createStores(services) };
  configureApp?.(app);
  await app.stores.startup.startApp();
  await jest.advanceTimersByTimeAsync(0);
  return app;
}
