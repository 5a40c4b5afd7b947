import { createDriveClient } from '../../api/drive/client';
import type { CloudStore } from '../../services/cloudStore';
import type { Spec } from '../specs/NativeDriveToken';
import { getErrorCode } from '../errors';
import { throwCloudError } from './errors';

export function createDriveStore(
  fetchUrl: typeof fetch,
  tokenModule: Spec,
): CloudStore {
  return {
    provider: 'googleDrive',
    ...createDriveClient(fetchUrl, {
      getAccessToken: () =>
        tokenModule.getAccessToken(false).catch(throwCloudError),
      clearAccessToken: accessToken =>
        tokenModule.clearAccessToken(accessToken).catch(throwCloudError),
    }),
    async signIn() {
      try {
        await tokenModule.getAccessToken(true);
      } catch (error) {
        if (getErrorCode(error) !== 'cancelled') {
          throwCloudError(error);
        }
      }
    },
  };
}
