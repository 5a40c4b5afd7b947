import { Linking } from 'react-native';
import {
  CloudError,
  type CloudFailure,
  type CloudStore,
} from '../../services/cloudStore';
import type { Spec } from '../specs/NativeICloud';
import { getErrorCode } from '../errors';
import { throwCloudError } from './errors';

/**
 * iCloud accepts every write locally and reports a failed upload in a later listing.
 * Such a file is omitted from `list`, and writing it again rejects with the reason.
 */
export function createICloudStore(iCloudModule: Spec): CloudStore {
  const uploadFailures = new Map<string, CloudFailure>();
  return {
    provider: 'iCloud',
    // An app cannot show the iCloud sign-in.
    signIn: () => Linking.openSettings().catch(throwCloudError),

    async getAccountId() {
      const accountId = await iCloudModule
        .getAccountId()
        .catch(throwCloudError);
      if (!accountId) {
        throw new CloudError('signedOut');
      }
      return accountId;
    },

    async list() {
      const files = await iCloudModule.listFiles().catch(throwCloudError);
      uploadFailures.clear();
      for (const { name, uploadError } of files) {
        // iCloud retries these two by itself. After any other error the file is written again.
        if (uploadError === 'full' || uploadError === 'unreachable') {
          uploadFailures.set(name, uploadError);
        }
      }
      return files.filter(file => !file.uploadError).map(file => file.name);
    },

    read: name =>
      iCloudModule.readFile(name).catch(error => {
        const code = getErrorCode(error);
        if (code === 'notFound' || code === 'notDownloaded') {
          return undefined;
        }
        // `failed` concerns this file alone, such as invalid UTF-8. Empty text reads as damaged.
        return code === 'failed' ? '' : throwCloudError(error);
      }),

    async write(name, json) {
      const failure = uploadFailures.get(name);
      if (failure) {
        throw new CloudError(failure);
      }
      await iCloudModule.writeFile(name, json).catch(throwCloudError);
    },

    remove: name => iCloudModule.removeFile(name).catch(throwCloudError),
  };
}
