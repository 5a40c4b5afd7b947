import { serializeCloudFile } from '../../src/domain/sync/cloudFile';
import { getCloudFileName } from '../../src/domain/sync/cloudFileName';
import { getNextVersionFields } from '../../src/domain/sync/versions';
import type { CloudFault } from '../fakes/cloudStore';
import type { Preview } from '../preview';
import type { ControlGroup } from './controlGroup';

function setFault({ services, stores }: Preview, fault: CloudFault): void {
  services.cloudStore.setFault(fault);
  void stores.sync.requestSync();
}

function setAccount({ services, stores }: Preview, accountId: string): void {
  services.cloudStore.setAccountId(accountId);
  void stores.sync.requestSync();
}

/** Uploads an edit from a device that has not seen this device's version. */
function addConflictingEdit({ services, stores }: Preview): string {
  const { memos } = stores.collections;
  const [memo] = memos.getRecords();
  if (!memo) {
    return 'Add a memo and turn on sync first.';
  }
  const record = {
    ...memo,
    body: `${memo.body}\nEdited on another phone.`,
    ...getNextVersionFields(undefined, {
      deviceId: 'otherphone',
      nowMs: services.clock.getWallTimeMs(),
    }),
  };
  services.cloudStore
    .write(
      getCloudFileName(memos.definition.name, record),
      serializeCloudFile({ record, files: {} }),
    )
    .then(stores.sync.requestSync, stores.sync.requestSync);
  return `Edited “${memo.title}”.`;
}

export const CLOUD_CONTROLS: ControlGroup[] = [
  {
    title: 'Cloud',
    actions: {
      Working: preview => setFault(preview, 'none'),
      'Signed out': preview => setFault(preview, 'signedOut'),
      Full: preview => setFault(preview, 'full'),
      Unreachable: preview => setFault(preview, 'unreachable'),
      Slow: preview => setFault(preview, 'slow'),
      'Personal account': preview => setAccount(preview, 'personal'),
      'Work account': preview => setAccount(preview, 'work'),
      'Conflicting memo edit': addConflictingEdit,
    },
  },
];
