import { addDaysToDate, addMonthsToDate } from '../../src/domain/dates';
import { MAX_AMOUNT } from '../../src/domain/limits';
import type { ChangeSet, IsoDate } from '../../src/types/records';
import {
  buildAccount,
  buildBill,
  buildPayment,
  buildQuickfillEntries,
  buildRows,
} from './builders';
import { createRandom } from './random';

const LONGEST_DESCRIPTION =
  'Wire transfer to Worthington-Featherstonehaugh Property Management for the waterfront warehouse, invoice 2024-000918-WWX';

/** The longest names and largest amounts that the app accepts, for checking layouts. */
export function buildExtremeSample(today: IsoDate): ChangeSet {
  const { nextUuid } = createRandom(3);
  const account = buildAccount({
    id: nextUuid(),
    name: 'Metropolitan Teachers Federal Credit Union joint checking 02',
    openingBalance: 1000_00,
  });
  const transactions = buildRows(
    account,
    [
      {
        date: addMonthsToDate(today, -25, 28),
        description: LONGEST_DESCRIPTION,
        deduction: 123_457_789_01,
      },
      { date: addDaysToDate(today, -2), description: 'Sale of the warehouse', deposit: MAX_AMOUNT },
      { date: addDaysToDate(today, -1), description: '', deduction: MAX_AMOUNT, reconciled: true },
      { date: today, description: 'Wire fee, Zürich', deduction: 88_888_888_88, pending: true },
    ].map(fields => ({ id: nextUuid(), ...fields })),
  );
  const bill = buildBill({
    id: nextUuid(),
    payee: 'Northwestern Consolidated Water, Sewer and Stormwater Agency',
    amountDue: MAX_AMOUNT,
    nextDueDate: addDaysToDate(today, -420),
    recurrence: 'biweekly',
    notes: `${LONGEST_DESCRIPTION}.\n`.repeat(2).trim(),
  });
  const payment = buildPayment(bill, { id: nextUuid(), cycleDueDate: addDaysToDate(today, -434) });
  return {
    accounts: [account],
    transactions,
    quickfill: buildQuickfillEntries(transactions),
    bills: [bill],
    billPayments: [payment],
  };
}
