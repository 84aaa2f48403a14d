import type { Cents } from '../../types/records';
import { formatPlainAmount } from '../money';

// In this module, `expression` has no spaces; `formatExpression` adds them for display.

const OPERATORS = '+−×÷';
const COMPLETE_OPERAND = /[\d.)%]$/;

function formatOperand(cents: Cents): string {
  return formatPlainAmount(cents).replace('-', '−');
}

function appendOperator(expression: string, operator: string): string {
  const isNegation = operator === '−' && /(^|[×÷(])$/.test(expression);
  if (isNegation) {
    return expression + operator;
  }
  const operand = expression.replace(/[+−×÷]+$/, '');
  return COMPLETE_OPERAND.test(operand) ? operand + operator : expression;
}

function appendDigit(expression: string, key: string): string {
  const prefix = /[)%]$/.test(expression) ? `${expression}×` : expression;
  if (key !== '.') {
    return prefix + key;
  }
  if (/\.\d*$/.test(prefix)) {
    return prefix;
  }
  return prefix + (/\d$/.test(prefix) ? '.' : '0.');
}

/** Applies a keypad `key`. An operator on an empty line continues from `lastResult`. */
export function appendKey(expression: string, key: string, lastResult: Cents | undefined): string {
  if (OPERATORS.includes(key) || key === '%') {
    const left =
      expression === '' && lastResult !== undefined ? formatOperand(lastResult) : expression;
    if (key === '%') {
      return /[\d.)]$/.test(left) ? `${left}%` : left;
    }
    return appendOperator(left, key);
  }
  if (key === '(') {
    return expression + (COMPLETE_OPERAND.test(expression) ? '×(' : '(');
  }
  return key === ')' ? expression + key : appendDigit(expression, key);
}

/** Inserts an earlier result. After a complete operand it is added, not joined to its digits. */
export function appendResult(expression: string, result: Cents): string {
  const operand =
    result < 0 && expression !== '' ? `(${formatOperand(result)})` : formatOperand(result);
  return expression + (COMPLETE_OPERAND.test(expression) ? '+' : '') + operand;
}

/** Removes trailing operators, so that a line being typed still has a live result. */
export function trimIncompleteOperation(expression: string): string {
  return expression.replace(/[+−×÷(]+$/, '');
}

/** Puts spaces around binary operators: `120 × 15%`. */
export function formatExpression(expression: string): string {
  return expression.replace(/([\d.)%])([+−×÷])/g, '$1 $2 ').trimEnd();
}
