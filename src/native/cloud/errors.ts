import { CloudError } from '../../services/cloudStore';

export function getErrorCode(error: unknown): string | undefined {
  return (error as { code?: string } | undefined)?.code;
}

/** Translates a rejection of either native module. */
export function throwCloudError(error: unknown): never {
  const code = getErrorCode(error);
  throw new CloudError(
    code === 'signedOut' || code === 'full' ? code : 'unreachable',
    error,
  );
}
