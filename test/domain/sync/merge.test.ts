import { mergeVersions } from '../../../src/domain/sync/merge';

function buildVersion(deviceId, versionVector, fields = {}) {
  const updatedAt = versionVector[deviceId];
  return {
    id: 'memo',
    deleted: false,
    deviceId,
    updatedAt,
    versionVector,
    text: `${deviceId}${updatedAt}`,
    ...fields,
  };
}

function getMergedTexts(storedVersions, downloaded) {
  const getStoredVersion = id =>
    storedVersions.find(version => version.id === id);
  return mergeVersions('memo', downloaded, getStoredVersion, 100).map(
    ({ id, text }) => [id, text],
  );
}

test('the greater device id wins a tie', () => {
  expect(
    getMergedTexts(
      [buildVersion('a', { a: 5 })],
      [buildVersion('b', { b: 5 })],
    ),
  ).toEqual([
    ['memo-5-a', 'a5'],
    ['memo', 'b5'],
  ]);
});

test('a loser that another loser derives from makes no replaced version', () => {
  const downloaded = [
    buildVersion('b', { b: 2 }),
    buildVersion('c', { b: 2, c: 3 }),
  ];
  expect(getMergedTexts([buildVersion('a', { a: 9 })], downloaded)).toEqual([
    ['memo-3-c', 'c3'],
  ]);
});

test('a losing purge marker makes no replaced version', () => {
  const marker = buildVersion('b', { b: 2 }, { deleted: true, purged: true });
  expect(getMergedTexts([buildVersion('a', { a: 9 })], [marker])).toEqual([]);
});

test('a purged replaced version is not created again', () => {
  const marker = buildVersion(
    'a',
    { a: 3, b: 2 },
    { id: 'memo-2-b', deleted: true, purged: true },
  );
  expect(
    getMergedTexts(
      [buildVersion('a', { a: 9 }), marker],
      [buildVersion('b', { b: 2 })],
    ),
  ).toEqual([]);
});
