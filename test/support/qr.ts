export function getHistory(app) {
  return app.stores.collections.qrEntries
    .getRecords()
    .map(({ kind, content }) => [kind, content]);
}
