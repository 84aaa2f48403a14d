import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { negateAmount } from '../../domain/money';
import type { Cents } from '../../types/records';
import { SegmentedControl } from '../common/SegmentedControl';

const BALANCE_SIGNS = ['positive', 'negative'] as const;
export type BalanceSign = (typeof BALANCE_SIGNS)[number];

export function applyBalanceSign(magnitude: Cents, sign: BalanceSign): Cents {
  return sign === 'negative' ? negateAmount(magnitude) : magnitude;
}

/** A credit card with a zero balance defaults to owing. */
export function getBalanceSign(balance: Cents, isCreditCard: boolean): BalanceSign {
  return balance < 0 || (balance === 0 && isCreditCard) ? 'negative' : 'positive';
}

interface Props {
  value: BalanceSign;
  onChange: (sign: BalanceSign) => void;
}

/** Replaces the minus key, which the decimal keypad lacks. */
export function BalanceSignControl({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('common.balanceSign.label')}
      values={BALANCE_SIGNS}
      selectedValue={value}
      getLabel={sign => t(`common.balanceSign.${sign}`)}
      onChange={onChange}
    />
  );
}
