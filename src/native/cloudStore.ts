import type { CloudStore } from '../services/cloudStore';
import { createDriveStore } from './cloud/driveStore';
import { createICloudStore } from './cloud/iCloudStore';
import NativeDriveToken from './specs/NativeDriveToken';
import NativeICloud from './specs/NativeICloud';

export function createNativeCloudStore(): CloudStore {
  if (NativeICloud) {
    return createICloudStore(NativeICloud);
  }
  if (NativeDriveToken) {
    return createDriveStore(fetch, NativeDriveToken);
  }
  throw new Error('Neither FudebakoICloud nor FudebakoDriveToken is linked');
}
