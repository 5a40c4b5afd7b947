import { delay } from 'es-toolkit';
import { SECOND_MS } from '../../src/constants/time';
import {
  CloudError,
  type CloudFailure,
  type CloudStore,
} from '../../src/services/cloudStore';
import { createSystemValue, type FakeMemory } from './memory';

export type CloudFault = CloudFailure | 'none';

export interface FakeCloudStore extends CloudStore {
  setFault(fault: CloudFault): void;
  /** Delays each file call, as a network would. */
  setLatency(latencyMs: number): void;
  /** Each account has its own files. */
  setAccountId(accountId: string): void;
}

/** Longer than the timeout of a call. The call still takes effect afterwards. */
const SLOW_LATENCY_MS = 15 * SECOND_MS;

/** Fakes that get the same `cloudMemory` are devices of one user. */
export function createFakeCloudStore(
  memory: FakeMemory,
  cloudMemory = memory,
): FakeCloudStore {
  const fault = createSystemValue<CloudFault>(memory, 'cloudFault', 'none');
  const accountId = createSystemValue(memory, 'cloudAccountId', 'personal');
  const { system } = cloudMemory;
  let latencyMs = 0;

  function assertConnected(): void {
    const failure = fault.getValue();
    if (failure === 'signedOut' || failure === 'unreachable') {
      throw new CloudError(failure);
    }
  }

  /** Resolves to the key prefix of the account's files. */
  async function openDirectory(): Promise<string> {
    assertConnected();
    const directory = `cloud/${accountId.getValue()}/`;
    const delayMs = fault.getValue() === 'slow' ? SLOW_LATENCY_MS : latencyMs;
    if (delayMs > 0) {
      await delay(delayMs);
    }
    return directory;
  }

  return {
    provider: 'googleDrive',
    setFault: fault.setValue,
    setAccountId: accountId.setValue,
    setLatency(nextLatencyMs) {
      latencyMs = nextLatencyMs;
    },
    async signIn() {
      if (fault.getValue() === 'signedOut') {
        fault.setValue('none');
      }
      assertConnected();
    },
    async getAccountId() {
      assertConnected();
      return accountId.getValue();
    },
    async list() {
      const directory = await openDirectory();
      return [...system.keys()]
        .filter(key => key.startsWith(directory))
        .map(key => key.slice(directory.length));
    },
    read: async name =>
      system.get((await openDirectory()) + name) as string | undefined,
    async write(name, json) {
      if (fault.getValue() === 'full') {
        throw new CloudError('full');
      }
      system.set((await openDirectory()) + name, json);
    },
    async remove(name) {
      system.delete((await openDirectory()) + name);
    },
  };
}
