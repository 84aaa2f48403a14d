import { getBillStatus } from '../../domain/bills/status';
import { generateAccountRecords, generateBillRecords } from '../../domain/csv/records';
import {
  formatHeaderLine,
  formatRecordLine,
  type CsvRecord,
  type ExportScope,
} from '../../domain/csv/table';
import { selectAccounts, selectRows } from '../selectors/accounts';
import { selectBillPayments, selectBills, selectDueSoonWindow } from '../selectors/bills';
import { selectToday } from '../slices/app';
import { selectTables } from '../slices/records';
import type { AppThunk, RootState } from '../types';

/** The number of lines built between two yields to the event loop. */
const CHUNK_SIZE = 2000;

function* generateRecords(state: RootState, scope: ExportScope): Generator<CsvRecord> {
  if (scope !== 'bills') {
    for (const account of selectAccounts(state)) {
      yield* generateAccountRecords(account, selectRows(state, account.id));
    }
  }
  if (scope !== 'accounts') {
    for (const bill of selectBills(state)) {
      const status = getBillStatus(bill, selectDueSoonWindow(state));
      const payments = [...selectBillPayments(state, bill.id)].reverse();
      yield* generateBillRecords(bill, status, payments, selectTables(state));
    }
  }
}

/** Builds the file from one state snapshot and opens the share sheet. Rejects on failure. */
export function exportCsv(
  scope: ExportScope,
  onProgress: (recordCount: number) => void,
): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { fileSharing }) => {
    const state = getState();
    const lines: string[] = [];
    for (const record of generateRecords(state, scope)) {
      lines.push(formatRecordLine(scope, record));
      if (lines.length % CHUNK_SIZE === 0) {
        onProgress(lines.length);
        await new Promise<void>(resolve => setTimeout(resolve, 0));
      }
    }
    onProgress(lines.length);
    await fileSharing.shareCsvFile(
      `checkleaf-${scope}-${selectToday(state)}.csv`,
      formatHeaderLine(scope) + lines.join(''),
    );
  };
}
