import { useMemo } from 'react';
import { calculateGridLayout, type GridLayout } from '../../components/register/gridLayout';
import { selectDisplayedRows } from '../../store/selectors/register';
import { useAppSelector } from '../useAppStore';
import { useDisplay } from '../useDisplay';

export function useGridLayout(): GridLayout {
  const { safeWidth, fontScale } = useDisplay();
  const digitCount = useAppSelector(state =>
    Math.max(3, String(selectDisplayedRows(state).length).length),
  );
  return useMemo(
    () => calculateGridLayout(safeWidth, fontScale, digitCount),
    [safeWidth, fontScale, digitCount],
  );
}
