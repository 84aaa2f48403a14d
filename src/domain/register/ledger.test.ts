import fc from 'fast-check';
import { buildTransaction } from '../../../dev/samples/builders';
import { calculateLedger } from './ledger';

const ROW_POOL = [{}, { pending: true }, { reconciled: true }].flatMap((flags, index) => [
  buildTransaction({ ...flags, deposit: 10 ** index }),
  buildTransaction({ ...flags, deduction: 10 ** (index + 3) }),
]);

test('gives the same result with and without a previous ledger', () => {
  const inputArbitrary = fc.tuple(
    fc.constantFrom(0, 100_00),
    fc.array(fc.constantFrom(...ROW_POOL), { maxLength: 5 }),
  );

  fc.assert(
    fc.property(inputArbitrary, inputArbitrary, (previousInput, input) => {
      expect(calculateLedger(...input, calculateLedger(...previousInput))).toEqual(
        calculateLedger(...input),
      );
    }),
    { numRuns: 10_000 },
  );
});
