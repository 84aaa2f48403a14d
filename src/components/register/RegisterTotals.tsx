import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_GRID_FONT_SCALE } from '../../constants/textStyles';
import { formatAmount } from '../../domain/money';
import { useAppSelector } from '../../hooks/useAppStore';
import { createThemedStyles } from '../../hooks/useTheme';
import { selectRegisterTotals } from '../../store/selectors/register';
import { CellText } from '../common/AppText';
import { AmountText } from '../common/NumberText';
import { PressTarget } from '../common/PressTarget';

const TOTAL_NAMES = ['cleared', 'pending', 'reconciled'] as const;

interface Props {
  width: number;
  onReconciledPress: () => void;
}

export function RegisterTotals({ width, onReconciledPress }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const totals = useAppSelector(selectRegisterTotals);
  return (
    <View style={[styles.totals, { width }]}>
      {TOTAL_NAMES.map((name, index) => {
        const label = t(`register.totals.${name}`);
        const viewProps = {
          accessible: true,
          'aria-label': `${label}, ${formatAmount(totals[name])}`,
          style: [styles.total, index > 0 && styles.leftBorder],
        };
        const content = (
          <>
            <CellText variant="caption" color="onSurfaceVariant">
              {label}
            </CellText>
            <AmountText
              cents={totals[name]}
              variant="bodyStrong"
              color={name === 'pending' ? 'onSurface' : undefined}
              maxWidth={width / 3 - 10}
              maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            />
          </>
        );
        return name === 'reconciled' ? (
          <PressTarget
            key={name}
            {...viewProps}
            accessibilityHint={t('register.statement.title')}
            hitSlop={8}
            onPress={onReconciledPress}
          >
            {content}
          </PressTarget>
        ) : (
          <View key={name} {...viewProps}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  totals: { flexDirection: 'row', paddingVertical: 9 },
  total: { flex: 1, alignItems: 'center' },
  leftBorder: { borderLeftWidth: 1, borderColor: palette.outlineVariant },
}));
