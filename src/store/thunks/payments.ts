import { v4 as createUuid } from 'uuid';
import { reopenCycle, settleCycle } from '../../domain/bills/cycles';
import { findLinkedRow } from '../../domain/paymentLinks';
import { NEW_RECORD_FIELDS } from '../../domain/records/changeSets';
import { findLiveRecord } from '../../domain/records/tables';
import { getEndPosition } from '../../domain/register/positions';
import { createBlankRow } from '../../domain/register/rows';
import type { BillPayment } from '../../types/records';
import { selectAccount, selectRows } from '../selectors/accounts';
import { selectBill, selectBillPayments } from '../selectors/bills';
import { selectTables } from '../slices/records';
import type { AppThunk } from '../types';
import { commitChanges } from './commitChanges';

type PaymentFields = Pick<BillPayment, 'billId' | 'date' | 'amount' | 'accountId'>;

/** Saves the payment, the advanced bill and the optional register row as one change. */
export function recordPayment(fields: PaymentFields): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const bill = selectBill(state, fields.billId);
    const account = selectAccount(state, fields.accountId);
    if (!bill || (fields.accountId !== null && !account)) {
      throw new Error(`billId ${fields.billId} or accountId ${fields.accountId} does not exist`);
    }
    const paymentId = createUuid();
    const row = account && {
      ...createBlankRow(createUuid(), account.id, fields.date),
      position: getEndPosition(selectRows(state, account.id)),
      description: bill.payee,
      deduction: fields.amount,
      billPaymentId: paymentId,
    };
    const payment: BillPayment = {
      id: paymentId,
      ...fields,
      cycleDueDate: bill.nextDueDate,
      transactionId: row?.id ?? null,
      ...NEW_RECORD_FIELDS,
    };
    dispatch(
      commitChanges({
        billPayments: [payment],
        bills: [settleCycle(bill, selectBillPayments(state, bill.id))],
        transactions: row ? [row] : [],
      }),
    );
  };
}

export type PaymentDeletionScope = 'paymentOnly' | 'paymentAndRow';

export function deletePayment(paymentId: string, scope: PaymentDeletionScope): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const tables = selectTables(state);
    const payment = findLiveRecord(tables.billPayments, paymentId);
    const bill = payment && selectBill(state, payment.billId);
    if (!payment || !bill) {
      return;
    }
    const reopenedBill = reopenCycle(bill, selectBillPayments(state, bill.id), payment);
    const row = scope === 'paymentAndRow' ? findLinkedRow(tables, payment) : undefined;
    dispatch(
      commitChanges({
        billPayments: [{ ...payment, deleted: true }],
        bills: reopenedBill ? [reopenedBill] : [],
        transactions: row ? [{ ...row, deleted: true }] : [],
      }),
    );
  };
}
