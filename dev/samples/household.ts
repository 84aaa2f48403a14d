import { addIntervals } from '../../src/domain/bills/recurrence';
import { addDaysToDate, addMonthsToDate } from '../../src/domain/dates';
import { compareStrings } from '../../src/domain/text';
import type { Bill, BillPayment, ChangeSet, IsoDate, Transaction } from '../../src/types/records';
import {
  buildAccount,
  buildBill,
  buildPayment,
  buildQuickfillEntries,
  buildRows,
} from './builders';
import { ACCOUNT_TEMPLATES, BILL_TEMPLATES, ROW_TEMPLATES } from './householdTemplates';
import { createRandom, type Random } from './random';

type RowFields = Partial<Transaction> & { date: IsoDate; accountId: string };

const ACCOUNTS = ACCOUNT_TEMPLATES.map((fields, index) =>
  buildAccount({ id: createRandom(100 + index).nextUuid(), createdAt: index, ...fields }),
);

function getAccountId(accountName: string): string {
  return ACCOUNTS.find(account => account.name === accountName)!.id;
}

function buildRoutineRows(startDate: IsoDate, today: IsoDate): RowFields[] {
  return ROW_TEMPLATES.flatMap(([description, intervalDays, range, source, target], index) => {
    const { nextInteger, nextUuid } = createRandom(200 + index);
    const rows: RowFields[] = [];
    const lastDate = addDaysToDate(today, -((7 + 3 * index) % intervalDays));
    for (let date = lastDate; date >= startDate; date = addDaysToDate(date, -intervalDays)) {
      const amount = nextInteger(...range);
      if (source) {
        rows.push({
          id: nextUuid(),
          accountId: getAccountId(source),
          date,
          description,
          deduction: amount,
        });
      }
      if (target) {
        rows.push({
          id: nextUuid(),
          accountId: getAccountId(target),
          date,
          description,
          deposit: amount,
        });
      }
    }
    return rows;
  });
}

function buildPayments(
  bill: Bill,
  accountId: string,
  startDate: IsoDate,
  random: Random,
): BillPayment[] {
  const { recurrence, nextDueDate, anchorDay, amountDue } = bill;
  const paidDates =
    recurrence === 'none'
      ? [nextDueDate]
      : Array.from({ length: 14 }, (_, index) =>
          addIntervals(nextDueDate, recurrence, anchorDay, -index - 1),
        );
  return paidDates
    .filter(date => date >= startDate)
    .map(cycleDueDate =>
      buildPayment(bill, {
        id: random.nextUuid(),
        transactionId: random.nextUuid(),
        accountId,
        cycleDueDate,
        amount: bill.payee === 'City Power' ? random.nextInteger(85_00, 135_00) : amountDue,
      }),
    );
}

/** Four accounts and seven bills with six months of history. The ids are the same on every device. */
export function buildHouseholdSample(today: IsoDate): ChangeSet {
  const startDate = addMonthsToDate(today, -6);
  const rows = buildRoutineRows(startDate, today);
  const billPayments: BillPayment[] = [];

  const bills = BILL_TEMPLATES.map(
    ([payee, amountDue, dayCount, recurrence, accountName, notes = ''], index) => {
      const random = createRandom(300 + index);
      const accountId = getAccountId(accountName);
      const nextDueDate = addDaysToDate(today, dayCount);
      const active = recurrence !== 'none';
      const bill = buildBill({
        id: random.nextUuid(),
        payee,
        amountDue,
        nextDueDate,
        recurrence,
        notes,
        active,
      });
      for (const payment of buildPayments(bill, accountId, startDate, random)) {
        const { id: billPaymentId, transactionId, date, amount: deduction } = payment;
        billPayments.push(payment);
        rows.push({
          id: transactionId!,
          accountId,
          date,
          description: payee,
          deduction,
          billPaymentId,
        });
      }
      return bill;
    },
  );

  const flaggedRows = rows
    .sort((first, second) => compareStrings(first.date, second.date))
    .map(row => ({
      ...row,
      reconciled: row.date <= addDaysToDate(today, -7),
      pending: row.date >= addDaysToDate(today, -1),
    }));
  const transactions = ACCOUNTS.flatMap(account =>
    buildRows(
      account,
      flaggedRows.filter(row => row.accountId === account.id),
    ),
  );
  const quickfill = buildQuickfillEntries(transactions);
  return { accounts: ACCOUNTS, transactions, quickfill, bills, billPayments };
}
