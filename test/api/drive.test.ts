import { range } from 'es-toolkit';
import { createDriveClient } from '../../src/api/drive/client';
import {
  createErrorResponse,
  createFakeDriveServer,
} from '../fakes/driveServer';
import { loadDevicePair, syncInOrder } from '../support/sync/devices';
import { addMemo, getMemoTitles } from '../support/sync/records';

let server;
let tokenSource;
let client;

beforeEach(() => {
  jest.useFakeTimers();
  server = createFakeDriveServer();
  tokenSource = {
    getAccessToken: jest.fn(async () => 'token'),
    clearAccessToken: jest.fn(async () => {}),
  };
  client = createDriveClient(server.fetch, tokenSource);
});

async function getFailure(call) {
  const failure = call.catch(error => error.failure);
  await jest.runAllTimersAsync();
  return failure;
}

test('list follows every page', async () => {
  range(2500).forEach(index => server.addFile(`name${index}`, '{}'));
  expect(await client.list()).toHaveLength(2500);
  expect(server.fetch).toHaveBeenCalledTimes(3);
});

test('list continues after an empty page', async () => {
  server.addFile('first', '{}');
  server.fetch.mockResolvedValueOnce(
    Response.json({ files: [], nextPageToken: '0' }),
  );
  expect(await client.list()).toEqual(['first']);
});

test('a written file reads back unchanged', async () => {
  await client.write('first', '{"title":"会議 🖊\\r\\n--"}');
  expect(await client.read('first')).toBe('{"title":"会議 🖊\\r\\n--"}');
});

test.each([
  ['4.5 MB in one request', 1_500_000, 1],
  ['6 MB as a resumable upload', 2_000_000, 2],
])(
  'write sends %s',
  async (_description, characterCount, expectedRequestCount) => {
    await client.write('large', 'あ'.repeat(characterCount));
    expect(server.fetch).toHaveBeenCalledTimes(expectedRequestCount);
    expect(server.filesById.get('file1').text.length).toBe(characterCount);
  },
);

describe('two files with one name', () => {
  let names;

  beforeEach(async () => {
    server.addFile('first', '{}');
    server.addFile('first', '{}');
    names = await client.list();
  });

  test('are listed once', () => {
    expect(names).toEqual(['first']);
  });

  test('are both removed', async () => {
    await client.remove('first');
    expect(server.filesById.size).toBe(0);
  });

  test('are readable while one remains', async () => {
    server.filesById.delete('file1');
    expect(await client.read('first')).toBe('{}');
  });
});

test.each(['read', 'remove'])(
  '%s resolves to undefined for a file that another device removed',
  async methodName => {
    await client.write('first', '{}');
    server.filesById.clear();
    expect(await client[methodName]('first')).toBeUndefined();
  },
);

test('an expired token is cleared and the request is repeated', async () => {
  tokenSource.getAccessToken.mockResolvedValueOnce('expired');
  expect(await client.list()).toEqual([]);
  expect(tokenSource.clearAccessToken.mock.calls).toEqual([['expired']]);
});

test('a rate-limited request is repeated after a second', async () => {
  server.fetch.mockResolvedValueOnce(
    createErrorResponse(429, 'rateLimitExceeded'),
  );
  const names = client.list();
  await jest.advanceTimersByTimeAsync(1000);
  expect(await names).toEqual([]);
});

test.each([
  [401, 'authError', 'signedOut'],
  [403, 'insufficientPermissions', 'signedOut'],
  [403, 'storageQuotaExceeded', 'full'],
  [403, 'userRateLimitExceeded', 'slow'],
  [429, 'rateLimitExceeded', 'slow'],
  [404, 'notFound', 'unreachable'],
  [503, 'backendError', 'unreachable'],
])(
  'a write that gets %i %s fails as %s',
  async (status, reason, expectedFailure) => {
    server.fetch.mockImplementation(async () =>
      createErrorResponse(status, reason),
    );
    expect(await getFailure(client.write('first', '{}'))).toBe(expectedFailure);
  },
);

test.each([
  [
    'a network error',
    () => Promise.reject(new TypeError('Network request failed')),
  ],
  ['a captive portal page', async () => new Response('<html></html>')],
  [
    'a request that never ends',
    (_url, { signal }) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener('abort', reject),
      ),
  ],
])('%s fails as unreachable', async (_description, handleRequest) => {
  server.fetch.mockImplementation(handleRequest);
  expect(await getFailure(client.list())).toBe('unreachable');
});

test('getAccountId makes one request per token', async () => {
  await client.getAccountId();
  await client.getAccountId();
  expect(server.fetch).toHaveBeenCalledTimes(1);
});

test('getAccountId changes with the account of the token', async () => {
  await client.getAccountId();
  server.accountIdsByToken.set('workToken', 'workAccount');
  tokenSource.getAccessToken.mockResolvedValue('workToken');
  expect(await client.getAccountId()).toBe('workAccount');
});

test('two devices sync through the client', async () => {
  const [deviceA, deviceB] = await loadDevicePair();
  Object.assign(deviceA.cloud, client);
  Object.assign(deviceB.cloud, createDriveClient(server.fetch, tokenSource));
  const memo = addMemo(deviceA, 'Original');
  await syncInOrder(deviceA, deviceB);
  deviceB.memos.updateRecord(memo.id, { title: 'Edited' });
  await syncInOrder(deviceB, deviceA);
  expect(getMemoTitles(deviceA)).toEqual(['Edited']);
  expect(server.filesById.size).toBe(1);
});
