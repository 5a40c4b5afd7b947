type Ordered = { id: string; order: number };

export function sortByOrder<T extends Ordered>(records: readonly T[]): T[] {
  return [...records].sort(
    (first, second) =>
      first.order - second.order || (first.id < second.id ? -1 : 1),
  );
}

/** The `order` that sorts after every one of `records`. */
export function getNextOrder(records: readonly Ordered[]): number {
  return records.reduce((max, record) => Math.max(max, record.order), 0) + 1;
}

/**
 * The `order` changes that move `sortedRecords[fromIndex]` to `toIndex`. That is one
 * change, unless no number lies between the new neighbours and the list is renumbered.
 */
export function getMoveChanges(
  sortedRecords: readonly Ordered[],
  fromIndex: number,
  toIndex: number,
): Ordered[] {
  if (fromIndex === toIndex) {
    return [];
  }
  const records = [...sortedRecords];
  const [moved] = records.splice(fromIndex, 1);
  const lowerBound = records[toIndex - 1]?.order ?? records[0].order - 2;
  const upperBound = records[toIndex]?.order ?? lowerBound + 2;
  const order = (lowerBound + upperBound) / 2;
  if (lowerBound < order && order < upperBound) {
    return [{ id: moved.id, order }];
  }
  records.splice(toIndex, 0, moved);
  return records.map(({ id }, index) => ({ id, order: index + 1 }));
}
