import type { ColorName, Tone } from '../../constants/colors';
import type { BillStatus } from '../../domain/bills/status';

export const STATUS_TONES: Record<BillStatus, Tone> = {
  overdue: 'error',
  dueSoon: 'warning',
  upcoming: 'primary',
  paid: 'neutral',
};

export const STATUS_DOT_COLORS: Record<BillStatus, ColorName> = {
  overdue: 'error',
  dueSoon: 'warningIndicator',
  upcoming: 'primary',
  paid: 'outlineStrong',
};
