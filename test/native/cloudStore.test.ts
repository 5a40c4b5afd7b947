import { Linking } from 'react-native';
import { createDriveStore } from '../../src/native/cloud/driveStore';
import { createICloudStore } from '../../src/native/cloud/iCloudStore';
import { createFakeDriveServer } from '../fakes/driveServer';

function createNativeError(code) {
  return Object.assign(new Error(code), { code });
}

describe('iCloud', () => {
  let iCloudModule;
  let store;

  beforeEach(() => {
    iCloudModule = {
      getAccountId: jest.fn(async () => null),
      listFiles: jest.fn(),
      readFile: jest.fn(async name => `text of ${name}`),
      writeFile: jest.fn(async () => {}),
      removeFile: jest.fn(async () => {}),
    };
    store = createICloudStore(iCloudModule);
  });

  function listFile(fields) {
    iCloudModule.listFiles.mockResolvedValue([
      { name: 'first', isDownloaded: true, uploadError: null, ...fields },
    ]);
    return store.list();
  }

  test('getAccountId fails as signedOut without an account', async () => {
    await expect(store.getAccountId()).rejects.toMatchObject({
      failure: 'signedOut',
    });
  });

  test('list includes a file that is not yet downloaded', async () => {
    expect(await listFile({ isDownloaded: false })).toEqual(['first']);
  });

  test('list omits a file whose upload failed', async () => {
    expect(await listFile({ uploadError: 'failed' })).toEqual([]);
  });

  test.each(['full', 'unreachable'])(
    'write reports the upload error %s of the last listing',
    async uploadError => {
      await listFile({ uploadError });
      await expect(store.write('first', '{}')).rejects.toMatchObject({
        failure: uploadError,
      });
    },
  );

  test('write passes the name and the text', async () => {
    await store.write('first', '{}');
    expect(iCloudModule.writeFile).toHaveBeenCalledWith('first', '{}');
  });

  test('remove passes the name', async () => {
    await store.remove('first');
    expect(iCloudModule.removeFile).toHaveBeenCalledWith('first');
  });

  test('read returns the text', async () => {
    expect(await store.read('first')).toBe('text of first');
  });

  test.each([
    ['notFound', undefined],
    ['notDownloaded', undefined],
    ['failed', ''],
  ])('read maps the rejection %s to %p', async (code, expectedText) => {
    iCloudModule.readFile.mockRejectedValue(createNativeError(code));
    expect(await store.read('first')).toBe(expectedText);
  });

  test.each([
    ['signedOut', 'signedOut'],
    ['full', 'full'],
    ['failed', 'unreachable'],
  ])('write maps the rejection %s to %s', async (code, failure) => {
    iCloudModule.writeFile.mockRejectedValue(createNativeError(code));
    await expect(store.write('first', '{}')).rejects.toMatchObject({ failure });
  });

  test('signIn opens Settings', async () => {
    Linking.openSettings.mockResolvedValue(undefined);
    await store.signIn();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('Drive', () => {
  let tokenModule;
  let store;

  beforeEach(() => {
    tokenModule = {
      getAccessToken: jest.fn(async () => 'token'),
      clearAccessToken: jest.fn(async () => {}),
    };
    store = createDriveStore(createFakeDriveServer().fetch, tokenModule);
  });

  test.each([
    ['list', false],
    ['signIn', true],
  ])('%s passes canShowConsent %s', async (methodName, expectedArgument) => {
    await store[methodName]();
    expect(tokenModule.getAccessToken.mock.calls).toEqual([[expectedArgument]]);
  });

  test('a refused token is cleared in the module', async () => {
    tokenModule.getAccessToken.mockResolvedValueOnce('expired');
    await store.list();
    expect(tokenModule.clearAccessToken).toHaveBeenCalledWith('expired');
  });

  test('a dismissed consent screen is not an error', async () => {
    tokenModule.getAccessToken.mockRejectedValue(
      createNativeError('cancelled'),
    );
    await expect(store.signIn()).resolves.toBeUndefined();
  });

  test.each([
    ['list', 'signedOut', 'signedOut'],
    ['signIn', 'failed', 'unreachable'],
  ])('%s maps the rejection %s to %s', async (methodName, code, failure) => {
    tokenModule.getAccessToken.mockRejectedValue(createNativeError(code));
    await expect(store[methodName]()).rejects.toMatchObject({ failure });
  });
});
