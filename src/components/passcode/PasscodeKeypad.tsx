import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { CORNER_RADII } from '../../constants/metrics';
import { createThemedStyles } from '../../hooks/useTheme';
import { CellText } from '../common/AppText';
import { PressTarget } from '../common/PressTarget';
import { Icon } from '../icons/Icon';

const DIGIT_ROWS = ['123', '456', '789'];
const MIN_HEIGHT_FOR_LARGE_KEYS = 760;

interface Props {
  isDisabled: boolean;
  onDigitPress: (digit: string) => void;
  onBackspace: () => void;
}

export function PasscodeKeypad({ isDisabled, onDigitPress, onBackspace }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLarge = useSafeAreaFrame().height >= MIN_HEIGHT_FOR_LARGE_KEYS;
  const keyStyle = [styles.key, isLarge && styles.largeKey];

  const renderDigit = (digit: string): ReactNode => (
    <PressTarget
      key={digit}
      aria-label={digit}
      disabled={isDisabled}
      onPress={() => onDigitPress(digit)}
      style={[keyStyle, styles.digitKey]}
    >
      <CellText variant="key" color="onHero">
        {digit}
      </CellText>
    </PressTarget>
  );

  return (
    <View style={isLarge ? styles.largeKeypad : styles.keypad}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={keyStyle} />
        {renderDigit('0')}
        <PressTarget
          aria-label={t('calculator.keys.backspace')}
          disabled={isDisabled}
          onPress={onBackspace}
          style={keyStyle}
        >
          <Icon name="backspace" size={26} color="onHero" />
        </PressTarget>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  keypad: { gap: 10 },
  largeKeypad: { gap: 16 },
  row: { flexDirection: 'row', gap: 26 },
  key: { width: 64, height: 64, alignItems: 'center', justifyContent: 'center' },
  largeKey: { width: 78, height: 78 },
  digitKey: { borderRadius: CORNER_RADII.full, backgroundColor: palette.heroOverlay },
}));
