import { createFakeMemory } from '../../../dev/fakes/memory';
import { launchStores } from '../../support/stores';
import { installFakeTimers } from '../../support/time';

let services;
let stores;

beforeEach(async () => {
  installFakeTimers();
  ({ services, stores } = await launchStores());
});

afterEach(() => stores.startup.stopApp());

async function pickFile(name, sizeBytes = 1, mimeType = 'text/plain') {
  services.documentPicker.setFileChooser(async () => [
    { name, mimeType, bytes: new Uint8Array(sizeBytes) },
  ]);
  const result = await stores.file.pickFile();
  await jest.advanceTimersByTimeAsync(1);
  return result;
}

function getFiles() {
  return stores.collections.recentFiles.getRecords();
}

async function listCopies() {
  await stores.collections.recentFiles.ensureLoaded();
  await jest.advanceTimersByTimeAsync(0);
  return services.files.listFiles('recentFiles');
}

async function pickFiles(count) {
  for (let index = 0; index < count; index += 1) {
    await pickFile(`${index}.txt`);
  }
}

test('the 51st file evicts the least recently opened one', async () => {
  await pickFiles(50);
  const [first, second] = getFiles();
  stores.file.markOpened(first.id);
  await pickFile('new.txt');
  expect(getFiles()).toHaveLength(50);
  expect(getFiles()).not.toContain(second);
});

test('an evicted file loses its copy', async () => {
  await pickFiles(51);
  expect(await listCopies()).toHaveLength(50);
});

test('picking a file again keeps one entry', async () => {
  await pickFile('a.txt');
  await pickFile('a.txt');
  expect(getFiles()).toHaveLength(1);
});

test('picking a file again replaces its copy', async () => {
  await pickFile('a.txt');
  await pickFile('a.txt');
  expect(await listCopies()).toEqual([getFiles()[0].path]);
});

test('files that share only their name both stay', async () => {
  await pickFile('a.txt', 1);
  await pickFile('a.txt', 2);
  expect(getFiles()).toHaveLength(2);
});

test('a refused file leaves no copy', async () => {
  await pickFile('a.zip', 1, 'application/zip');
  expect(await listCopies()).toEqual([]);
});

test('a file over 200 MB is refused', async () => {
  expect(await pickFile('a.pdf', 200_000_001)).toMatchObject({
    refusal: 'tooLarge',
  });
});

test('a copy stays while the removal of its record is not stored', async () => {
  await pickFile('a.txt');
  services.keyValueStorage.setFault('writeError');
  stores.file.removeFiles(getFiles());
  expect(await listCopies()).toHaveLength(1);
});

test('a copy is removed once a retry has stored the removal of its record', async () => {
  await pickFile('a.txt');
  services.keyValueStorage.setFault('full');
  stores.file.removeFiles(getFiles());
  await jest.advanceTimersByTimeAsync(0);
  services.keyValueStorage.setFault('none');
  await jest.advanceTimersByTimeAsync(3000);
  expect(await listCopies()).toEqual([]);
});

test('loading removes a copy without a record', async () => {
  await services.files.writeText('recentFiles/orphan.txt', 'a');
  expect(await listCopies()).toEqual([]);
});

test('loading removes nothing while a record is unreadable', async () => {
  const memory = createFakeMemory();
  memory.values.set('recentFiles/damaged', '{');
  stores.startup.stopApp();
  ({ services, stores } = await launchStores(memory));
  await services.files.writeText('recentFiles/orphan.txt', 'a');
  expect(await listCopies()).toEqual(['recentFiles/orphan.txt']);
});

test('saving a page number lists no files', async () => {
  const { fileId } = await pickFile('a.txt');
  const listFiles = jest.spyOn(services.files, 'listFiles');
  stores.file.savePageNumber(fileId, 2);
  await jest.advanceTimersByTimeAsync(0);
  expect(listFiles).not.toHaveBeenCalled();
});
