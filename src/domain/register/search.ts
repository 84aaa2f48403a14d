import type { Cents, Transaction } from '../../types/records';
import { parseAmount } from '../money';
import { foldText } from '../text';
import { normalizeDescription } from './cells';

/** Returns the amounts that `query` is a prefix of: `45` covers 45.00 to 45.99. */
function parseAmountRange(query: string): { minimum: Cents; maximum: Cents } | null {
  const text = query.replace(/^[-−]/, '').replace(/^(\D*\d{1,3})[.,](\d{3})$/, '$1$2');
  const amount = parseAmount(text);
  if (!amount.ok) {
    return null;
  }
  const decimalCount = /[.,](\d{1,2})$/.exec(text)?.[1].length ?? 0;
  return { minimum: amount.cents, maximum: amount.cents + 10 ** (2 - decimalCount) - 1 };
}

/** Returns the indexes of the rows that match `query` by description or amount, last row first. */
export function searchRows(rows: readonly Transaction[], query: string): number[] {
  const text = foldText(normalizeDescription(query));
  const rowIndexes: number[] = [];
  if (text === '') {
    return rowIndexes;
  }
  const range = parseAmountRange(text);
  const matchByDescription = new Map<string, boolean>();
  for (let rowIndex = rows.length - 1; rowIndex >= 0; rowIndex--) {
    const { description, deposit, deduction } = rows[rowIndex];
    let isDescriptionMatch = matchByDescription.get(description);
    if (isDescriptionMatch === undefined) {
      isDescriptionMatch = foldText(description).includes(text);
      matchByDescription.set(description, isDescriptionMatch);
    }
    const amount = deposit + deduction;
    if (isDescriptionMatch || (range && amount >= range.minimum && amount <= range.maximum)) {
      rowIndexes.push(rowIndex);
    }
  }
  return rowIndexes;
}
