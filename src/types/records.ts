/** An integer number of hundredths of the currency unit. */
export type Cents = number;
/** A calendar date with no time zone, such as `2027-01-31`. */
export type IsoDate = string;
/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

export interface SyncedRecord {
  readonly id: string;
  readonly updatedAt: Timestamp;
  readonly deleted: boolean;
  /** Local only: true while the record has a change that is not uploaded. */
  readonly dirty: boolean;
}

export const ACCOUNT_TYPES = ['checking', 'savings', 'creditCard', 'cash', 'other'] as const;
export type AccountType = (typeof ACCOUNT_TYPES)[number];

export interface Account extends SyncedRecord {
  readonly name: string;
  readonly type: AccountType;
  /** Negative when the balance is owed. */
  readonly openingBalance: Cents;
  readonly notes: string;
  readonly createdAt: Timestamp;
}

export interface Transaction extends SyncedRecord {
  readonly accountId: string;
  /** Integer sort key within the account; equal positions order by `id`. */
  readonly position: number;
  /** Versions `position` separately, so that a move never overwrites another device's edit. */
  readonly positionUpdatedAt: Timestamp;
  readonly date: IsoDate;
  readonly description: string;
  /** Exactly one of `deposit` and `deduction` is above zero; the other is 0. */
  readonly deposit: Cents;
  readonly deduction: Cents;
  /** `pending` and `reconciled` are never both true. */
  readonly pending: boolean;
  readonly reconciled: boolean;
  readonly billPaymentId: string | null;
}

/** `id` is the UUID v5 of the normalized description. */
export interface QuickfillEntry extends SyncedRecord {
  readonly description: string;
  /** Exactly one of `lastDeposit` and `lastDeduction` is above zero; the other is 0. */
  readonly lastDeposit: Cents;
  readonly lastDeduction: Cents;
  /** The row that supplied the last amount; correcting that row corrects the entry. */
  readonly lastTransactionId: string;
  /** At least 1. */
  readonly useCount: number;
  readonly lastUsedAt: Timestamp;
}

export const RECURRENCES = [
  'none',
  'weekly',
  'biweekly',
  'monthly',
  'quarterly',
  'yearly',
] as const;
export type Recurrence = (typeof RECURRENCES)[number];
export type RecurrenceInterval = Exclude<Recurrence, 'none'>;

export interface Bill extends SyncedRecord {
  readonly payee: string;
  readonly amountDue: Cents;
  readonly nextDueDate: IsoDate;
  readonly recurrence: Recurrence;
  /** The day of the month, 1..31, that the due date returns to after a shorter month. */
  readonly anchorDay: number;
  readonly notes: string;
  /** False once a one-time bill is paid. */
  readonly active: boolean;
}

export interface BillPayment extends SyncedRecord {
  readonly billId: string;
  readonly date: IsoDate;
  readonly amount: Cents;
  /** The due date that this payment settled. */
  readonly cycleDueDate: IsoDate;
  readonly accountId: string | null;
  readonly transactionId: string | null;
}

export interface RecordByCollection {
  accounts: Account;
  transactions: Transaction;
  quickfill: QuickfillEntry;
  bills: Bill;
  billPayments: BillPayment;
}

export type CollectionName = keyof RecordByCollection;

export const COLLECTION_NAMES: readonly CollectionName[] = [
  'accounts',
  'transactions',
  'quickfill',
  'bills',
  'billPayments',
];

/** The new version of every record that one action changes. */
export type ChangeSet = {
  readonly [Name in CollectionName]?: readonly RecordByCollection[Name][];
};
