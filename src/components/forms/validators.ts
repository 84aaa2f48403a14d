import { MAX_AMOUNT, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../../domain/limits';
import { formatAmount, parseAmount } from '../../domain/money';
import { t } from '../../i18n';
import type { Cents } from '../../types/records';

/** Returns the message for invalid `text`, or undefined when it is valid. */
export type Validator = (text: string) => string | undefined;

export function validateLength(text: string, maxLength: number): string | undefined {
  const excessLength = text.length - maxLength;
  return excessLength > 0 ? t('common.errors.tooLong', { maxLength, excessLength }) : undefined;
}

export function validateName(text: string, emptyMessage: string): string | undefined {
  return text.trim() === '' ? emptyMessage : validateLength(text.trim(), MAX_NAME_LENGTH);
}

export const validateNotes: Validator = text => validateLength(text, MAX_NOTES_LENGTH);

export const validateAmount: Validator = text => {
  const result = parseAmount(text);
  return result.ok
    ? undefined
    : t(`common.errors.amount.${result.error}`, {
        digits: text.replace(/\D/g, ''),
        maxAmount: formatAmount(MAX_AMOUNT),
      });
};

export const validateOptionalAmount: Validator = text =>
  text.trim() === '' ? undefined : validateAmount(text);

export const validatePositiveAmount: Validator = text =>
  validateAmount(text) ?? (readAmount(text) === 0 ? t('common.errors.amount.zero') : undefined);

/** Converts `text` that passed validation; empty text is 0. */
export function readAmount(text: string): Cents {
  const result = parseAmount(text);
  if (result.ok) {
    return result.cents;
  }
  if (result.error === 'empty') {
    return 0;
  }
  throw new Error(`text "${text}" is not a valid amount: ${result.error}`);
}
