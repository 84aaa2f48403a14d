export const EXPORT_SCOPES = ['accounts', 'bills', 'all'] as const;
export type ExportScope = (typeof EXPORT_SCOPES)[number];

/** Excel reads a file without a byte order mark in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';

const ACCOUNT_COLUMNS = [
  'Record',
  'Account',
  'Account type',
  'Row',
  'Date',
  'Description',
  'Deposit',
  'Deduction',
  'Balance',
  'Pending',
  'Reconciled',
  'Notes',
] as const;

const BILL_COLUMNS = [
  'Record',
  'Payee',
  'Date',
  'Amount',
  'Recurrence',
  'Status',
  'Account',
  'Notes',
] as const;

type CsvColumn = (typeof ACCOUNT_COLUMNS | typeof BILL_COLUMNS)[number];

/** Cell values ready for output; user text must pass through `encodeText`. */
export type CsvRecord = Partial<Record<CsvColumn, string>>;

const COLUMNS_BY_SCOPE: Record<ExportScope, readonly CsvColumn[]> = {
  accounts: ACCOUNT_COLUMNS,
  bills: BILL_COLUMNS,
  all: [...new Set([...ACCOUNT_COLUMNS, ...BILL_COLUMNS])],
};

/** Quotes per RFC 4180, and prefixes an apostrophe where a spreadsheet would see a formula. */
export function encodeText(text: string): string {
  const literalText = /^[=+\-@\t\r]/.test(text) ? `'${text}` : text;
  return /[",\r\n]/.test(literalText) ? `"${literalText.replaceAll('"', '""')}"` : literalText;
}

export function formatHeaderLine(scope: ExportScope): string {
  return BYTE_ORDER_MARK + COLUMNS_BY_SCOPE[scope].join(',') + LINE_END;
}

export function formatRecordLine(scope: ExportScope, record: CsvRecord): string {
  return COLUMNS_BY_SCOPE[scope].map(column => record[column]).join(',') + LINE_END;
}
