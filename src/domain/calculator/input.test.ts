import { appendKey, appendResult, formatExpression } from './input';

test.each([
  ['replaces a repeated operator', '5+×2', '5×2'],
  ['allows a negative operand', '5×−2', '5×−2'],
  ['ignores a second decimal point', '1.2.3', '1.23'],
  ['puts a zero before a leading decimal point', '.5', '0.5'],
  ['multiplies around parentheses', '2(3)4', '2×(3)×4'],
  ['ignores an operator with nothing before it', '×%5', '5'],
])('%s', (_title, keys, expectedExpression) => {
  expect([...keys].reduce((expression, key) => appendKey(expression, key, undefined), '')).toBe(
    expectedExpression,
  );
});

test.each([
  ['', 18_00, '18.00'],
  ['5×', -18_00, '5×(−18.00)'],
  ['5', 18_00, '5+18.00'],
])('"%s" with the result %i becomes %s', (expression, result, expectedExpression) => {
  expect(appendResult(expression, result)).toBe(expectedExpression);
});

test('spaces only binary operators', () => {
  expect(formatExpression('−5×(−2+3%)')).toBe('−5 × (−2 + 3%)');
});
