import pTimeout from 'p-timeout';
import { SECOND_MS } from '../constants/time';
import { CloudError, type CloudFiles } from '../services/cloudStore';

const CALL_TIMEOUT_MS = 10 * SECOND_MS;

function limitDuration<T>(call: Promise<T>): Promise<T> {
  return pTimeout(call, {
    milliseconds: CALL_TIMEOUT_MS,
    fallback: () => Promise.reject(new CloudError('slow')),
  });
}

/**
 * Rejects each call that exceeds the timeout. A read continues after its timeout and
 * the next read of that name uses its result, so that a large file arrives on a slow
 * network too. Files are immutable, so the late result is still valid.
 */
export function addTimeouts(cloud: CloudFiles): CloudFiles {
  const lateTexts = new Map<string, string>();

  async function readFile(name: string): Promise<string | undefined> {
    const lateText = lateTexts.get(name);
    if (lateTexts.delete(name)) {
      return lateText;
    }
    const call = cloud.read(name);
    try {
      return await limitDuration(call);
    } catch (error) {
      // The caller gets `error`, so a later rejection has nothing to add.
      call.then(text => text && lateTexts.set(name, text)).catch(() => {});
      throw error;
    }
  }

  return {
    getAccountId: () => limitDuration(cloud.getAccountId()),
    list: () => limitDuration(cloud.list()),
    read: readFile,
    write: (name, json) => limitDuration(cloud.write(name, json)),
    remove: name => limitDuration(cloud.remove(name)),
  };
}
