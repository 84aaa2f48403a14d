import type { Account, Cents, Recurrence } from '../../src/types/records';

export const ACCOUNT_TEMPLATES: Partial<Account>[] = [
  {
    name: 'Everyday',
    openingBalance: 2140_35,
    notes: 'Statement closes on the last day of the month.',
  },
  { name: 'Rainy day', type: 'savings', openingBalance: 6700_00 },
  {
    name: 'Travel card',
    type: 'creditCard',
    openingBalance: -412_60,
    notes: 'Statement closes on the 18th.',
  },
  { name: 'Wallet', type: 'cash', openingBalance: 85_00 },
];

/** A repeating transaction. With both account names it is a transfer. */
type RowTemplate = [
  description: string,
  intervalDays: number,
  amountRange: [Cents, Cents],
  sourceAccountName: string | null,
  targetAccountName?: string,
];

export const ROW_TEMPLATES: RowTemplate[] = [
  ['Paycheck', 14, [1680_50, 1680_50], null, 'Everyday'],
  ['Grocery Mart', 5, [38_00, 112_00], 'Everyday'],
  ['Blue Door Cafe', 6, [6_00, 19_00], 'Everyday'],
  ['Ridge Road Fuel', 11, [34_00, 52_00], 'Everyday'],
  ['Grooming salon', 45, [62_00, 62_00], 'Everyday'],
  ['Grove Street Parking', 52, [8_00, 8_00], 'Everyday'],
  ['Corner Pharmacy', 26, [9_00, 41_00], 'Everyday'],
  ['Refund, hardware store', 83, [12_00, 30_00], null, 'Everyday'],
  ['Transfer to savings', 30, [250_00, 250_00], 'Everyday', 'Rainy day'],
  ['Card payment', 31, [320_00, 320_00], 'Everyday', 'Travel card'],
  ['ATM withdrawal', 28, [60_00, 60_00], 'Everyday', 'Wallet'],
  ['Interest', 30, [17_00, 21_00], null, 'Rainy day'],
  ['Coastal Rail', 19, [42_00, 118_00], 'Travel card'],
  ['Luna Trattoria', 13, [36_00, 84_00], 'Travel card'],
  ['Page & Quill Books', 37, [14_00, 46_00], 'Travel card'],
  ['Farmers market', 14, [18_00, 34_00], 'Wallet'],
];

type BillTemplate = [
  payee: string,
  amountDue: Cents,
  daysUntilDue: number,
  recurrence: Recurrence,
  accountName: string,
  notes?: string,
];

export const BILL_TEMPLATES: BillTemplate[] = [
  ['City Power', 128_75, -1, 'monthly', 'Everyday', 'Budget plan renews in April.'],
  ['Northline Internet', 69_99, 2, 'monthly', 'Travel card'],
  ['Water & sewer', 54_00, 2, 'quarterly', 'Everyday'],
  ['Piano lessons', 80_00, 11, 'biweekly', 'Everyday'],
  ['Harbor Insurance', 128_00, 21, 'monthly', 'Everyday'],
  ['Maple Court Rent', 1450_00, 22, 'monthly', 'Everyday'],
  ['Dr. Okafor, dentist', 140_00, -6, 'none', 'Everyday'],
];
