import { screen } from '@testing-library/react-native';
import { mapValues, sortBy } from 'es-toolkit';
import { getContent } from '../../src/domain/sync/versions';
import backup from '../fixtures/format-1/backup.json';
import cloudFiles from '../fixtures/format-1/cloud.json';
import fileTexts from '../fixtures/format-1/files.json';
import storedValues from '../fixtures/format-1/storage.json';
import { finishAnimations, renderApp } from '../support/app';
import { loadStores } from '../support/stores';
import { installFakeTimers } from '../support/time';
import { restoreBackupText } from '../support/sync/backups';
import { loadDevice } from '../support/sync/devices';

async function writeSample({ keyValueStorage, files }) {
  await keyValueStorage.setMany(
    mapValues(storedValues, value => JSON.stringify(value)),
  );
  await Promise.all(
    Object.entries(fileTexts).map(([path, text]) =>
      files.writeText(path, text),
    ),
  );
}

async function openLocalStorage() {
  const { memory, services, stores } = await loadStores();
  await stores.database.flushWrites();
  await writeSample(services);
  return loadStores(memory);
}

async function openBackupFile() {
  const device = await loadDevice();
  await restoreBackupText(device, JSON.stringify(backup));
  return device;
}

async function openCloudFiles() {
  const device = await loadDevice();
  await Promise.all(
    Object.entries(cloudFiles).map(([name, file]) =>
      device.cloud.write(name, JSON.stringify(file)),
    ),
  );
  await device.runSync();
  return device;
}

function listContents(versions) {
  return sortBy(
    versions.filter(version => !version.purged),
    ['id'],
  ).map(version => ({
    ...getContent(version),
    deleted: version.deleted,
  }));
}

beforeEach(() => installFakeTimers());

describe.each([
  ['local storage', openLocalStorage],
  ['the backup file', openBackupFile],
  ['the cloud files', openCloudFiles],
])('opening %s', (_source, openSample) => {
  test.each(Object.entries(backup.collections))(
    'gives every record of %s',
    async (name, expectedVersions) => {
      const { stores } = await openSample();
      expect(
        listContents(stores.collections[name].versions.getRecords()),
      ).toEqual(listContents(expectedVersions));
    },
  );

  test('gives the stroke file', async () => {
    const { services } = await openSample();
    expect(await services.files.readText('drawings/vector1.json')).toBe(
      fileTexts['drawings/vector1.json'],
    );
  });
});

test.each([
  ['/checklist', /1\/2 done/],
  ['/sheet', 'Supplies'],
  ['/timer', '02:30'],
  ['/memo', '会議メモ'],
  ['/contact', '見本 太郎'],
  ['/drawing', 'Sketch'],
  ['/web', 'Desk journal'],
  ['/file', 'Minutes.txt'],
  ['/settings', '25 seconds'],
])('%s shows the stored %s', async (link, expectedText) => {
  await renderApp({ link, configureServices: writeSample });
  await finishAnimations();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each(['/calculator', '/desk', '/map', '/photo', '/qr', '/focus'])(
  '%s finds no unreadable value',
  async link => {
    const { stores } = await renderApp({
      link,
      configureServices: writeSample,
    });
    await finishAnimations();
    expect(stores.database.health.getState().unreadableCount).toBe(0);
  },
);
