import { DAY_MS, HOUR_MS } from '../../../src/constants/time';
import { mergeBackupRecord } from '../../../src/domain/backup/restore';
import { isTombstone } from '../../../src/domain/trash/retention';
import { CloudError } from '../../../src/services/cloudStore';
import { getSketchPath, launchDevice } from './device';

const CLOCK_SKEWS_MS = [0, 0, HOUR_MS, -HOUR_MS, -400 * DAY_MS, 8000 * DAY_MS];

function appendToken({ world, device }, tokens) {
  const token = (world.tokenCount += 1);
  device.memory.files.set(
    getSketchPath(token),
    new TextEncoder().encode(String(token)),
  );
  return { tokens: [...tokens, token] };
}

function createRecord(step) {
  const content = appendToken(step, []);
  step.collection.createRecord(content, `record${content.tokens[0]}`);
}

function editRecord(step) {
  const record = step.pickItem(step.collection.getRecords());
  if (record) {
    step.collection.updateRecord(record.id, appendToken(step, record.tokens));
  }
}

/** Opens an editor, or saves the open one over whatever has been downloaded since. */
function typeInEditor(step) {
  const { device, collection, pickItem } = step;
  const { editor } = device;
  if (editor?.loadedVersion) {
    editor.collection.saveEdit(
      editor.loadedVersion,
      appendToken(step, editor.loadedVersion.tokens),
    );
  }
  device.editor = {
    collection,
    loadedVersion: pickItem(collection.getRecords()),
  };
}

function deleteRecord({ collection, pickItem }) {
  collection.deleteRecord(pickItem(collection.getRecords())?.id);
}

function pickTombstone({ collection, pickItem }) {
  return pickItem(collection.versions.getRecords().filter(isTombstone));
}

function restoreRecord(step) {
  step.collection.restoreRecord(pickTombstone(step)?.id);
}

function purgeRecord(step) {
  const tombstone = pickTombstone(step);
  tombstone?.tokens.forEach(token => step.world.purgedTokens.add(token));
  step.collection.purgeRecord(tombstone?.id);
}

/** Restores the notes of the previous backup, from any device, and saves the next one. */
function exchangeBackup({ world, device }) {
  const [{ definition, versions, putEdits }] = device.collections;
  const stamp = {
    deviceId: device.database.getDeviceId(),
    nowMs: device.services.clock.getWallTimeMs(),
  };
  putEdits(
    world.backupRecords.flatMap(record =>
      mergeBackupRecord(definition, record, versions.getRecord, stamp),
    ),
  );
  world.backupRecords = [...device.memory.values]
    .filter(([key]) => key.startsWith('notes/'))
    .map(([, json]) => JSON.parse(json))
    .filter(record => !record.purged);
}

function removeUnusedFiles({ device }) {
  const [, sketches] = device.collections;
  // As in the app, files are removed only once the records that dropped them are stored.
  const isFlushed =
    !device.database.health.getState().writeFailure &&
    device.pendingCalls.every(call => call.methodName !== 'setMany');
  if (isFlushed) {
    const pathsInUse = sketches.getFilePathsInUse();
    [...device.memory.files.keys()]
      .filter(path => !pathsInUse.has(path))
      .forEach(path => device.memory.files.delete(path));
  }
}

function skewClock({ device, pickItem }) {
  device.clockSkewMs = pickItem(CLOCK_SKEWS_MS);
}

async function killApp({ world, device }) {
  world.lateCalls.push(
    ...device.pendingCalls.filter(call =>
      ['write', 'remove'].includes(call.methodName),
    ),
  );
  world.devices[world.devices.indexOf(device)] = await launchDevice(
    world,
    device.memory,
  );
}

function startSync({ device }) {
  void device.startSync();
}

function completeCall({ device, takeItem }) {
  const call = takeItem(device.pendingCalls);
  call?.resolve(call.performCall());
}

function failCall({ world, device, pickItem, takeItem }) {
  const call = takeItem(device.pendingCalls);
  if (['setMany', 'writeText'].includes(call?.methodName)) {
    call.reject(new Error('disk I/O error'));
  } else if (call) {
    const failure = pickItem(['signedOut', 'full', 'unreachable', 'slow']);
    call.reject(new CloudError(failure));
    if (failure === 'slow') {
      world.lateCalls.push(call);
    }
  }
}

/** A listing omits and repeats names, and a file is truncated or not yet downloaded. */
async function corruptReply({ device, pickItem, takeItem }) {
  const call = takeItem(device.pendingCalls);
  const reply = await call?.performCall();
  if (call?.methodName === 'list') {
    call.resolve(reply.flatMap(name => pickItem([[], [name], [name, name]])));
  } else {
    call?.resolve(pickItem([undefined, reply?.slice(0, -10)]));
  }
}

function completeLateCall({ world, takeItem }) {
  return takeItem(world.lateCalls)?.performCall();
}

/** Each action is repeated by its weight. */
export const WEIGHTED_ACTIONS = [
  [completeCall, 60],
  [startSync, 12],
  [editRecord, 8],
  [corruptReply, 4],
  [failCall, 3],
  [deleteRecord, 2],
  [typeInEditor, 2],
  [restoreRecord, 2],
  [removeUnusedFiles, 2],
  [createRecord, 2],
  [purgeRecord, 1],
  [exchangeBackup, 1],
  [skewClock, 1],
  [killApp, 1],
  [completeLateCall, 1],
].flatMap(([action, weight]) => Array(weight).fill(action));
