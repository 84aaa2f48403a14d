import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/common/toast';
import {
  evaluateExpression,
  MAX_EXPRESSION_LENGTH,
  type CalculatorError,
} from '../../domain/calculator/evaluate';
import {
  appendKey,
  appendResult,
  formatExpression,
  trimIncompleteOperation,
} from '../../domain/calculator/input';
import { formatAmount, formatPlainAmount } from '../../domain/money';
import {
  addTapeLine,
  clearTape,
  restoreTape,
  selectCalculator,
  setExpression,
  type TapeLine,
} from '../../store/slices/calculator';
import type { Cents } from '../../types/records';
import { useAppDispatch, useAppSelector } from '../useAppStore';
import { useServices } from '../useServices';
import { useStableCallback } from '../useStableCallback';

interface Calculator {
  lines: TapeLine[];
  expression: string;
  /** The live result, or the last line's result while nothing is typed. */
  result: Cents | undefined;
  error: CalculatorError | null;
  pressKey: (key: string) => void;
  insertResult: (result: Cents) => void;
  clearLineOrTape: () => void;
  copyResult: () => void;
}

export function useCalculator(): Calculator {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { clipboard } = useServices();
  const { lines, expression } = useAppSelector(selectCalculator);
  const [error, setError] = useState<CalculatorError | null>(null);
  const lastResult = lines.at(-1)?.result;
  const preview = evaluateExpression(trimIncompleteOperation(expression));
  const liveResult = preview.ok ? preview.cents : undefined;
  const result = expression === '' ? lastResult : liveResult;

  function updateExpression(nextExpression: string): void {
    const isTooLong = nextExpression.length > MAX_EXPRESSION_LENGTH;
    setError(isTooLong ? 'tooLong' : null);
    if (!isTooLong) {
      dispatch(setExpression(nextExpression));
    }
  }

  function submitLine(): void {
    const evaluation = evaluateExpression(expression);
    setError(evaluation.ok ? null : evaluation.error);
    if (evaluation.ok) {
      const line = {
        id: nanoid(),
        expression: formatExpression(expression),
        result: evaluation.cents,
      };
      dispatch(addTapeLine(line));
    }
  }

  const pressKey = useStableCallback((key: string) => {
    if (key === 'backspace') {
      updateExpression(expression.slice(0, -1));
    } else if (key !== '=') {
      updateExpression(appendKey(expression, key, lastResult));
    } else if (expression !== '') {
      submitLine();
    }
  });

  const insertResult = useStableCallback((cents: Cents) =>
    updateExpression(appendResult(expression, cents)),
  );

  function clearLineOrTape(): void {
    if (expression !== '') {
      updateExpression('');
      return;
    }
    dispatch(clearTape());
    const action = { label: t('common.undo'), onPress: () => dispatch(restoreTape(lines)) };
    showToast({ icon: 'eraser', message: t('calculator.tapeCleared'), action }, 'top');
  }

  function copyResult(): void {
    if (result !== undefined) {
      clipboard.copyText(formatPlainAmount(result));
      const message = t('calculator.copied', { amount: formatAmount(result) });
      showToast({ icon: 'copy', message }, 'top');
    }
  }

  return { lines, expression, result, error, pressKey, insertResult, clearLineOrTape, copyResult };
}
