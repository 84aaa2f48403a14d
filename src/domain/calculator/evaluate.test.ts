import fc from 'fast-check';
import { evaluateExpression } from './evaluate';

test.each([
  ['200 − 15%', 170_00],
  ['170 + 8.25%', 184_03],
  ['120 × 15%', 18_00],
  ['100 + 100 + 10%', 220_00],
  ['100 + (100 + 10%)', 210_00],
  ['100 + 10% × 50', 105_00],
  ['200 − (10 + 5)%', 170_00],
  ['50%', 50],
  ['1 ÷ 3 × 3', 1_00],
  ['2 + 3 × 4', 14_00],
  ['1.005', 1_01],
  ['−1.005', -1_01],
  ['−0.004', 0],
  ['6 ÷ −4', -1_50],
  ['2 × (3 + (4', 14_00],
  ['8 / 2 * 3 - .5', 11_50],
])('%s is %i cents', (expression, cents) => {
  expect(evaluateExpression(expression)).toEqual({ ok: true, cents });
});

test.each([
  ['divisionByZero', '5 ÷ (2 − 2)'],
  ['malformed', ''],
  ['malformed', '2 +'],
  ['malformed', '2)'],
  ['malformed', '1.2.3'],
  ['malformed', '5%%'],
  ['tooLarge', '999999999.99 + 0.01'],
  ['tooLong', '('.repeat(201)],
])('reports %s for "%s"', (error, expression) => {
  expect(evaluateExpression(expression)).toEqual({ ok: false, error });
});

test('compounds the longest possible chain of percentages', () => {
  expect(evaluateExpression(`10${'+1%'.repeat(66)}`)).toEqual({ ok: true, cents: 19_28 });
});

test('returns an error or whole cents for any string', () => {
  const keypadText = fc.string({ unit: fc.constantFrom(...'0123456789.+−×÷%()'), maxLength: 30 });

  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), keypadText), expression => {
      const result = evaluateExpression(expression);
      return !result.ok || Number.isSafeInteger(result.cents);
    }),
    { numRuns: 10_000 },
  );
});
