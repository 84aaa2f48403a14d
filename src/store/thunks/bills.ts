import { v4 as createUuid } from 'uuid';
import { applyBillFields, type BillFields } from '../../domain/bills/cycles';
import { getDayOfMonth } from '../../domain/dates';
import { NEW_RECORD_FIELDS } from '../../domain/records/changeSets';
import { selectBill, selectBillPayments } from '../selectors/bills';
import type { AppThunk } from '../types';
import { commitChanges } from './commitChanges';

export function createBill(fields: BillFields): AppThunk {
  const anchorDay = getDayOfMonth(fields.nextDueDate);
  const bill = { id: createUuid(), ...fields, anchorDay, active: true, ...NEW_RECORD_FIELDS };
  return commitChanges({ bills: [bill] });
}

export function updateBill(billId: string, fields: Partial<BillFields>): AppThunk {
  return (dispatch, getState) => {
    const bill = selectBill(getState(), billId);
    if (bill) {
      const payments = selectBillPayments(getState(), billId);
      dispatch(commitChanges({ bills: [applyBillFields(bill, payments, fields)] }));
    }
  };
}

/** Deletes the bill and its payments, and keeps their register rows. */
export function deleteBill(billId: string): AppThunk {
  return (dispatch, getState) => {
    const bill = selectBill(getState(), billId);
    if (bill) {
      const payments = selectBillPayments(getState(), billId);
      dispatch(
        commitChanges({
          bills: [{ ...bill, deleted: true }],
          billPayments: payments.map(payment => ({ ...payment, deleted: true })),
        }),
      );
    }
  };
}
