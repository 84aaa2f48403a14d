import type { Cents } from '../../types/records';
import { groupThousands } from '../money';

const MIN_STEP: Cents = 1_00;
const LABEL_UNITS = [
  { divisor: 1_000_000_000_00, suffix: 'B' },
  { divisor: 1_000_000_00, suffix: 'M' },
  { divisor: 1000_00, suffix: 'k' },
  { divisor: MIN_STEP, suffix: '' },
];

export interface AxisTick {
  value: Cents;
  label: string;
}

/** Returns the smallest step of the form 1, 2 or 5 × 10^n that is at least `minimumStep`. */
function findRoundStep(minimumStep: number): Cents {
  for (let magnitude = MIN_STEP; ; magnitude *= 10) {
    const factor = [1, 2, 5].find(candidate => candidate * magnitude >= minimumStep);
    if (factor) {
      return factor * magnitude;
    }
  }
}

/** Returns at least two ascending round ticks that enclose `values`, about `intervalCount` apart. */
export function calculateAxisTicks(values: readonly Cents[], intervalCount: number): AxisTick[] {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  const step = findRoundStep((maximum - minimum || Math.abs(maximum) / 10) / intervalCount);
  const firstTick = Math.floor(minimum / step) * step;
  const lastTick = Math.max(Math.ceil(maximum / step) * step, firstTick + step);

  const [{ divisor, suffix }] = LABEL_UNITS.filter(unit => unit.divisor <= step);

  return Array.from({ length: (lastTick - firstTick) / step + 1 }, (_, index) => {
    const value = firstTick + index * step;
    const digits = groupThousands(value / divisor).replace('-', '−');
    return { value, label: value === 0 ? '0' : digits + suffix };
  });
}
