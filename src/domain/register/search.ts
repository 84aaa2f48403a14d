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

/** Arrays parallel to the rows, built once so that a keystroke does not fold every description. */
interface SearchIndex {
  descriptions: string[];
  netAmounts: Cents[];
}

export function buildSearchIndex(rows: readonly Transaction[]): SearchIndex {
  const foldedDescriptions = new Map<string, string>();
  const index: SearchIndex = { descriptions: [], netAmounts: [] };
  for (const { description, deposit, deduction } of rows) {
    const foldedDescription = foldedDescriptions.get(description) ?? foldText(description);
    foldedDescriptions.set(description, foldedDescription);
    index.descriptions.push(foldedDescription);
    index.netAmounts.push(deposit - deduction);
  }
  return index;
}

/** Returns the indexes of the rows that match `query` by description or amount, last row first. */
export function searchRows({ descriptions, netAmounts }: SearchIndex, query: string): number[] {
  const text = foldText(normalizeDescription(query));
  const rowIndexes: number[] = [];
  if (text === '') {
    return rowIndexes;
  }
  const range = parseAmountRange(text);
  for (let rowIndex = descriptions.length - 1; rowIndex >= 0; rowIndex--) {
    const amount = Math.abs(netAmounts[rowIndex]);
    const isAmountMatch = range !== null && amount >= range.minimum && amount <= range.maximum;
    if (isAmountMatch || descriptions[rowIndex].includes(text)) {
      rowIndexes.push(rowIndex);
    }
  }
  return rowIndexes;
}
