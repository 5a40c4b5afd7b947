import { sheetSchema } from '../../src/types/sheet';

test.each([[{ A1: 1 }], [['1']], [null], [undefined]])(
  'sheetSchema rejects %j as cells',
  cells => {
    expect(sheetSchema.pick({ cells: true }).safeParse({ cells }).success).toBe(
      false,
    );
  },
);
