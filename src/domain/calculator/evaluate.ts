import type { Cents } from '../../types/records';
import { MAX_AMOUNT } from '../limits';
import {
  addFractions,
  invertFraction,
  multiplyFractions,
  negateFraction,
  parseDecimal,
  roundToCents,
  type Fraction,
} from './fraction';

export const MAX_EXPRESSION_LENGTH = 200;

export type CalculatorError = 'malformed' | 'divisionByZero' | 'tooLarge' | 'tooLong';
export type CalculatorResult = { ok: true; cents: Cents } | { ok: false; error: CalculatorError };

const ONE = parseDecimal('1');
const ONE_PERCENT = parseDecimal('0.01');
const OPERATOR_ALIASES: Partial<Record<string, string>> = { '-': '−', '*': '×', '/': '÷' };

class EvaluationError extends Error {
  readonly code: CalculatorError;

  constructor(code: CalculatorError) {
    super(`expression cannot be evaluated: ${code}`);
    this.code = code;
  }
}

interface Operand {
  value: Fraction;
  /** True when the whole operand has the form `b%`. */
  isPercentage: boolean;
}

// A recursive-descent parser; each function consumes its tokens from the front of `tokens`.

function consumeToken(tokens: string[], ...candidates: string[]): string | undefined {
  return candidates.includes(tokens[0]) ? tokens.shift() : undefined;
}

function parsePrimary(tokens: string[]): Fraction {
  const token = tokens.shift() ?? '';
  if (/\d/.test(token)) {
    return parseDecimal(token);
  }
  if (token === '(') {
    const value = parseSum(tokens);
    // An open parenthesis closes itself at the end of the expression.
    if (tokens.length === 0 || consumeToken(tokens, ')')) {
      return value;
    }
  }
  throw new EvaluationError('malformed');
}

function parseFactor(tokens: string[]): Operand {
  if (consumeToken(tokens, '−')) {
    const operand = parseFactor(tokens);
    return { ...operand, value: negateFraction(operand.value) };
  }
  const value = parsePrimary(tokens);
  return consumeToken(tokens, '%')
    ? { value: multiplyFractions(value, ONE_PERCENT), isPercentage: true }
    : { value, isPercentage: false };
}

function parseProduct(tokens: string[]): Operand {
  let product = parseFactor(tokens);
  let operator: string | undefined;
  while ((operator = consumeToken(tokens, '×', '÷'))) {
    const { value } = parseFactor(tokens);
    if (operator === '÷' && value.numerator === 0n) {
      throw new EvaluationError('divisionByZero');
    }
    const factor = operator === '÷' ? invertFraction(value) : value;
    product = { value: multiplyFractions(product.value, factor), isPercentage: false };
  }
  return product;
}

function parseSum(tokens: string[]): Fraction {
  let sum = parseProduct(tokens).value;
  let operator: string | undefined;
  while ((operator = consumeToken(tokens, '+', '−'))) {
    const { value, isPercentage } = parseProduct(tokens);
    const term = operator === '−' ? negateFraction(value) : value;
    sum = isPercentage ? multiplyFractions(sum, addFractions(ONE, term)) : addFractions(sum, term);
  }
  return sum;
}

/** Evaluates exactly and rounds only the result. `a ± b%` means a × (1 ± b/100). Never throws. */
export function evaluateExpression(expression: string): CalculatorResult {
  if (expression.replace(/\s/g, '').length > MAX_EXPRESSION_LENGTH) {
    return { ok: false, error: 'tooLong' };
  }
  const tokens = Array.from(
    expression.match(/\d+\.?\d*|\.\d+|\S/g) ?? [],
    token => OPERATOR_ALIASES[token] ?? token,
  );
  try {
    const cents = Number(roundToCents(parseSum(tokens)));
    if (tokens.length > 0) {
      return { ok: false, error: 'malformed' };
    }
    return Math.abs(cents) > MAX_AMOUNT ? { ok: false, error: 'tooLarge' } : { ok: true, cents };
  } catch (error) {
    if (error instanceof EvaluationError) {
      return { ok: false, error: error.code };
    }
    throw error;
  }
}
