import { buildTransaction } from '../../../dev/samples/builders';
import { buildSearchIndex, searchRows } from './search';

const rows = [
  buildTransaction({ description: 'Blue Door Café', deduction: 12_40 }),
  buildTransaction({ description: 'Trader Joe’s', deduction: 45_20 }),
  buildTransaction({ description: 'Paycheck', deposit: 1450_00 }),
  buildTransaction({ description: 'Check 45', deduction: 8_00 }),
];

test.each([
  ['DOOR', [0]],
  ['cafe', [0]],
  ["joe's", [1]],
  ['check', [3, 2]],
  ['12.40', [0]],
  ['-12,40', [0]],
  ['12.41', []],
  ['1,450', [2]],
  ['45', [3, 1]],
  ['  ', []],
])('finds "%s" at indexes %j', (query, expectedIndexes) => {
  expect(searchRows(buildSearchIndex(rows), query)).toEqual(expectedIndexes);
});
