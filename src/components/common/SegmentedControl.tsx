import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CORNER_RADII, TOUCH_TARGET_SIZE } from '../../constants/metrics';
import { createThemedStyles } from '../../hooks/useTheme';
import { CellText } from './AppText';
import { PressTarget } from './PressTarget';

interface Props<Value extends string> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  values,
  selectedValue,
  getLabel,
  onChange,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {values.map(value => {
        const isSelected = value === selectedValue;
        return (
          <PressTarget
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <CellText variant="label" color={isSelected ? 'onSurface' : 'onSurfaceVariant'}>
                {getLabel(value)}
              </CellText>
            </View>
          </PressTarget>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  track: {
    flexDirection: 'row',
    borderRadius: CORNER_RADII.full,
    backgroundColor: palette.surfaceVariant,
  },
  segment: { flex: 1, height: TOUCH_TARGET_SIZE, padding: 3 },
  thumb: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADII.full,
  },
  selectedThumb: {
    backgroundColor: palette.surfaceRaised,
    boxShadow: `0 1px 3px ${palette.shadow}`,
  },
}));
