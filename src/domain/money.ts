import type { Cents } from '../types/records';
import { MAX_AMOUNT } from './limits';

export type AmountError =
  'empty' | 'negative' | 'ambiguous' | 'tooManyDecimals' | 'tooLarge' | 'malformed';

export type AmountResult = { ok: true; cents: Cents } | { ok: false; error: AmountError };

const MINUS_SIGN = '−';

const CURRENCY_SYMBOL = /^([+\-−–(]?)\s*[$€£¥₹]|[$€£¥₹]$/;
const NEGATIVE_AMOUNT = /^[-−–]\s*[\d.,]|\d\s*[-−–]$|^\([\d., ]+\)$/;
/** One separator before three digits: either thousands or a third decimal. */
const AMBIGUOUS_AMOUNT = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Each pattern captures the whole part and the decimals. */
const AMOUNT_PATTERNS = [
  /^(\d+|(?=[.,]\d))(?:[.,](\d*))?$/, // 1234.56, 1234,56 and .5
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/, // 1,234.56
  /^([1-9]\d?(?:,\d{2})+,\d{3})(?:\.(\d*))?$/, // 1,23,456.78
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/, // 1.234,56
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d*))?$/, // 1 234,56 and 1'234.56
];

/** Converts keypad digits to ASCII, and removes a currency symbol and a plus sign. */
function normalizeAmountText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, digit => String(digit.charCodeAt(0) % 16))
    .replace('\u066B', '.')
    .trim()
    .replace(CURRENCY_SYMBOL, '$1')
    .replace(/^\+/, '')
    .trim();
}

/** Parses typed or pasted `text` as a non-negative amount. Never throws. */
export function parseAmount(text: string): AmountResult {
  if (text.trim() === '') {
    return { ok: false, error: 'empty' };
  }
  const amountText = normalizeAmountText(text);
  if (NEGATIVE_AMOUNT.test(amountText)) {
    return { ok: false, error: 'negative' };
  }
  if (AMBIGUOUS_AMOUNT.test(amountText)) {
    return { ok: false, error: 'ambiguous' };
  }
  const match = AMOUNT_PATTERNS.map(pattern => pattern.exec(amountText)).find(Boolean);
  if (!match) {
    return { ok: false, error: 'malformed' };
  }
  const [, wholePart, decimals = ''] = match;
  if (decimals.length > 2) {
    return { ok: false, error: 'tooManyDecimals' };
  }
  const cents = Number(wholePart.replace(/\D/g, '') + decimals.padEnd(2, '0'));
  return cents > MAX_AMOUNT ? { ok: false, error: 'tooLarge' } : { ok: true, cents };
}

/** Formats `cents` for inputs, the clipboard and CSV: `-1234.56`. */
export function formatPlainAmount(cents: Cents): string {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** Inserts thousands separators: `1234.56` becomes `1,234.56`. */
export function groupThousands(value: string | number): string {
  return String(value).replace(/\B(?=(\d{3})+\b)/g, ',');
}

/** Formats `cents` for display: `−1,234.56`. */
export function formatAmount(cents: Cents): string {
  return groupThousands(formatPlainAmount(cents)).replace('-', MINUS_SIGN);
}

/** Formats a change for display, with a plus sign above zero: `+23.28`. */
export function formatSignedAmount(cents: Cents): string {
  return `${cents > 0 ? '+' : ''}${formatAmount(cents)}`;
}

/** Negates `cents` without producing -0, which Firestore stores as a double. */
export function negateAmount(cents: Cents): Cents {
  return 0 - cents;
}

export function sumAmounts(amounts: readonly Cents[]): Cents {
  return amounts.reduce((sum, cents) => sum + cents, 0);
}
