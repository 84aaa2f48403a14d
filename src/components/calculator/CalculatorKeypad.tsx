import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';
import { CellText } from '../common/AppText';
import { PressTarget } from '../common/PressTarget';
import { Icon } from '../icons/Icon';

const KEY_ROWS = [
  ['(', ')', '%', '÷'],
  ['7', '8', '9', '×'],
  ['4', '5', '6', '−'],
  ['1', '2', '3', '+'],
  ['.', '0', 'backspace', '='],
];

const KEY_NAMES = {
  '(': 'openParenthesis',
  ')': 'closeParenthesis',
  '%': 'percent',
  '÷': 'divide',
  '×': 'multiply',
  '−': 'minus',
  '+': 'plus',
  '.': 'decimalPoint',
  '=': 'equals',
  backspace: 'backspace',
} as const;

const LABEL_COLORS = { digit: 'onSurface', operator: 'primary', equals: 'onAccent' } as const;

function hasKeyName(key: string): key is keyof typeof KEY_NAMES {
  return key in KEY_NAMES;
}

function getKeyType(key: string): keyof typeof LABEL_COLORS {
  if (key === '=') {
    return 'equals';
  }
  return '()%÷×−+'.includes(key) ? 'operator' : 'digit';
}

interface Props {
  onKeyPress: (key: string) => void;
}

export const CalculatorKeypad = memo(function CalculatorKeypadContent({
  onKeyPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return KEY_ROWS.map(keys => (
    <View key={keys[0]} style={styles.row}>
      {keys.map(key => (
        <PressTarget
          key={key}
          aria-label={hasKeyName(key) ? t(`calculator.keys.${KEY_NAMES[key]}`) : key}
          onPress={() => onKeyPress(key)}
          style={[styles.key, styles[getKeyType(key)]]}
        >
          {key === 'backspace' ? (
            <Icon name="backspace" size={24} />
          ) : (
            <CellText variant="key" color={LABEL_COLORS[getKeyType(key)]}>
              {key}
            </CellText>
          )}
        </PressTarget>
      ))}
    </View>
  ));
});

const useStyles = createThemedStyles(palette => ({
  row: { flex: 1, flexDirection: 'row', gap: 8 },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 18 },
  digit: { backgroundColor: palette.surface },
  operator: { backgroundColor: palette.primaryContainer },
  equals: { backgroundColor: palette.accent },
}));
