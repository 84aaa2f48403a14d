import fc from 'fast-check';
import { MAX_AMOUNT } from './limits';
import { formatAmount, formatPlainAmount, negateAmount, parseAmount } from './money';

test.each([
  ['12', 12_00],
  ['12.', 12_00],
  ['12.5', 12_50],
  ['.5', 50],
  ['7,45', 7_45],
  ['7,4', 7_40],
  ['1,234.56', 1234_56],
  ['1.234,56', 1234_56],
  ['1 234,56', 1234_56],
  ['1\u202F234,56 €', 1234_56],
  ["1'234.56", 1234_56],
  ['1,23,456.78', 123_456_78],
  ['1,234,567', 1_234_567_00],
  [' $45.20 ', 45_20],
  ['+45.20', 45_20],
  ['４５．２０', 45_20],
  ['٤٥٫٢٠', 45_20],
  ['0.29', 29],
  ['999,999,999.99', MAX_AMOUNT],
])('parses "%s" as %i cents', (text, cents) => {
  expect(parseAmount(text)).toEqual({ ok: true, cents });
});

test.each([
  [' ', 'empty'],
  ['7,450', 'ambiguous'],
  ['7.450', 'ambiguous'],
  ['-5', 'negative'],
  ['−$5.00', 'negative'],
  ['(5.00)', 'negative'],
  ['5.00-', 'negative'],
  ['0.125', 'tooManyDecimals'],
  ['1,234.567', 'tooManyDecimals'],
  ['1000000000', 'tooLarge'],
  ['abc', 'malformed'],
  ['1e3', 'malformed'],
  ['1.2.3', 'malformed'],
  ['12 34', 'malformed'],
  ['.', 'malformed'],
  ['$', 'malformed'],
])('rejects "%s" as %s', (text, error) => {
  expect(parseAmount(text)).toEqual({ ok: false, error });
});

test('returns an error or an amount in range for any string', () => {
  const numericText = fc.string({ unit: fc.constantFrom(...'0123456789., $-') });

  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), numericText), text => {
      const result = parseAmount(text);
      return !result.ok || (Number.isInteger(result.cents) && result.cents <= MAX_AMOUNT);
    }),
    { numRuns: 5000 },
  );
});

test('parses every formatted amount back to its value', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: MAX_AMOUNT }), cents => {
      expect(parseAmount(formatAmount(cents))).toEqual({ ok: true, cents });
    }),
  );
});

test.each([
  [0, '0.00'],
  [5, '0.05'],
  [-12_27, '−12.27'],
  [-123_456_789_01, '−123,456,789.01'],
])('formats %i cents as %s', (cents, expectedText) => {
  expect(formatAmount(cents)).toBe(expectedText);
});

test('formats a plain amount with a hyphen and no grouping', () => {
  expect(formatPlainAmount(-1234_50)).toBe('-1234.50');
});

test('negates zero to positive zero', () => {
  expect(negateAmount(0)).toBe(0);
});
