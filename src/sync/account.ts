import { z } from 'zod';
import type { CloudFiles } from '../services/cloudStore';
import type { Database } from '../storage/database';
import { createStoredValue } from '../storage/storedValue';

export class AccountChangedError extends Error {
  constructor() {
    super('The signed-in cloud account differs from the stored accountId');
  }
}

type AccountGuard = {
  /** Accepts the first account, and rejects with `AccountChangedError` for any other. */
  verifyAccount(): Promise<void>;
  /** Accepts the account that `verifyAccount` last rejected. */
  acceptAccountChange(): void;
};

const accountSchema = z.object({ accountId: z.string().optional() });

export function createAccountGuard(
  database: Database,
  cloud: CloudFiles,
): AccountGuard {
  const acceptedAccount = createStoredValue(
    database,
    'syncAccount',
    accountSchema,
    {},
  );
  let rejectedAccountId: string | undefined;
  return {
    async verifyAccount() {
      await acceptedAccount.ensureLoaded();
      const accountId = await cloud.getAccountId();
      const acceptedAccountId = acceptedAccount.getState().accountId;
      if (acceptedAccountId === undefined) {
        acceptedAccount.updateState({ accountId });
      } else if (accountId !== acceptedAccountId) {
        rejectedAccountId = accountId;
        throw new AccountChangedError();
      }
    },
    acceptAccountChange() {
      if (rejectedAccountId !== undefined) {
        acceptedAccount.updateState({ accountId: rejectedAccountId });
      }
    },
  };
}
