import { CloudError } from '../../services/cloudStore';
import { getErrorCode } from '../errors';

/** Translates a rejection of either native module. */
export function throwCloudError(error: unknown): never {
  const code = getErrorCode(error);
  throw new CloudError(
    code === 'signedOut' || code === 'full' ? code : 'unreachable',
    error,
  );
}
