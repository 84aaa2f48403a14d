import { addDaysToDate } from '../../src/domain/dates';
import { RECURRENCES, type Bill, type BillPayment, type IsoDate } from '../../src/types/records';
import { buildBill, buildPayment } from './builders';
import { createRandom } from './random';

const PAYMENTS_PER_BILL = 50;

/** `paymentCount` payments, and one bill for every 50 of them. */
export function buildBillSample(
  today: IsoDate,
  paymentCount: number,
  seed: number = 4,
): { bills: Bill[]; billPayments: BillPayment[] } {
  const { nextInteger, nextUuid, pickItem } = createRandom(seed);
  const bills = Array.from({ length: Math.ceil(paymentCount / PAYMENTS_PER_BILL) }, (_, index) =>
    buildBill({
      id: nextUuid(),
      payee: `Payee ${index + 1}`,
      amountDue: nextInteger(5_00, 400_00),
      nextDueDate: addDaysToDate(today, nextInteger(-60, 60)),
      recurrence: pickItem(RECURRENCES),
    }),
  );
  const billPayments = Array.from({ length: paymentCount }, () =>
    buildPayment(pickItem(bills), {
      id: nextUuid(),
      cycleDueDate: addDaysToDate(today, -nextInteger(61, 1500)),
    }),
  );
  return { bills, billPayments };
}
