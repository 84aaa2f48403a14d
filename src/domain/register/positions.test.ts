import { buildTransaction } from '../../../dev/samples/builders';
import { insertRowAt, moveRowTo, POSITION_STEP } from './positions';

const buildRowsAt = positions =>
  positions.map((position, index) => buildTransaction({ id: `row${index}`, position }));
const getPositions = rows => Object.fromEntries(rows.map(row => [row.id, row.position]));
const newRow = buildTransaction({ id: 'new' });

test.each([
  ['one step before the first row', 0, -POSITION_STEP],
  ['at the midpoint of its neighbors', 1, 50],
  ['one step after the last row', 2, 100 + POSITION_STEP],
])('positions a new row %s', (_title, index, expectedPosition) => {
  expect(getPositions(insertRowAt(buildRowsAt([0, 100]), index, newRow))).toEqual({
    new: expectedPosition,
  });
});

test('renumbers only the nearest rows when a gap runs out', () => {
  const changedRows = insertRowAt(buildRowsAt([0, 1, 90, 200]), 1, newRow);

  expect(getPositions(changedRows)).toEqual({ new: 30, row1: 60 });
});

test('renumbers fewer than 10 rows on average over 1,000 inserts at one index', () => {
  const rows = buildRowsAt([0, POSITION_STEP, 2 * POSITION_STEP]);
  let changedRowCount = 0;

  for (let insertIndex = 0; insertIndex < 1000; insertIndex++) {
    const changedRows = insertRowAt(rows, 1, newRow);
    rows.splice(1, changedRows.length - 1, ...changedRows);
    changedRowCount += changedRows.length;
  }

  expect(changedRowCount / 1000).toBeLessThan(10);
});

test('swaps the positions of adjacent rows', () => {
  expect(getPositions(moveRowTo(buildRowsAt([0, 7]), 1, 0))).toEqual({ row1: 0, row0: 7 });
});

test('repositions only the moved row in a long move', () => {
  expect(getPositions(moveRowTo(buildRowsAt([0, 10, 20, 30]), 3, 1))).toEqual({ row3: 5 });
});

test('moves a row past one with an equal position', () => {
  const [movedRow] = moveRowTo(buildRowsAt([5, 5]), 1, 0);

  expect(movedRow.position).toBeLessThan(5);
});
