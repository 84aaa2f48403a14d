import type { Transaction } from '../../types/records';
import { MAX_DESCRIPTION_LENGTH } from '../limits';
import { formatPlainAmount, parseAmount } from '../money';
import { setRowAmount, type AmountColumn } from './rows';

export type TextColumn = 'description' | AmountColumn;

/** `amountRestored`: the text would have removed the only amount of the row. */
export type CellOutcome = 'valid' | 'invalid' | 'amountRestored';

export function getCellText(row: Transaction, column: TextColumn): string {
  if (column === 'description') {
    return row.description;
  }
  return row[column] > 0 ? formatPlainAmount(row[column]) : '';
}

/** Trims `text` and reduces pasted tabs and line breaks to single spaces. */
export function normalizeDescription(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns `row` with `text` in `column`. The row is unchanged unless the outcome is `valid`. */
export function applyCellText(
  row: Transaction,
  column: TextColumn,
  text: string,
): { outcome: CellOutcome; row: Transaction } {
  if (column === 'description') {
    const description = normalizeDescription(text);
    return description.length > MAX_DESCRIPTION_LENGTH
      ? { outcome: 'invalid', row }
      : { outcome: 'valid', row: { ...row, description } };
  }
  const amount = parseAmount(text);
  if (amount.ok && amount.cents > 0) {
    return { outcome: 'valid', row: setRowAmount(row, column, amount.cents) };
  }
  if (!amount.ok && amount.error !== 'empty') {
    return { outcome: 'invalid', row };
  }
  return { outcome: row[column] > 0 ? 'amountRestored' : 'valid', row };
}
