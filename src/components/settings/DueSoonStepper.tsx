import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CORNER_RADII } from '../../constants/metrics';
import { MAX_DUE_SOON_DAYS, MIN_DUE_SOON_DAYS } from '../../domain/bills/status';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { createThemedStyles } from '../../hooks/useTheme';
import { selectSettings, updateSettings } from '../../store/slices/settings';
import { CellText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

export function DueSoonStepper(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { dueSoonDays } = useAppSelector(selectSettings);
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        variant="plain"
        label={t('settings.dueSoon.decrease')}
        isDisabled={dueSoonDays <= MIN_DUE_SOON_DAYS}
        onPress={() => dispatch(updateSettings({ dueSoonDays: dueSoonDays - 1 }))}
      />
      <CellText variant="label" isCentered aria-live="polite" style={styles.value}>
        {t('settings.dueSoon.days', { count: dueSoonDays })}
      </CellText>
      <IconButton
        icon="plus"
        variant="plain"
        label={t('settings.dueSoon.increase')}
        isDisabled={dueSoonDays >= MAX_DUE_SOON_DAYS}
        onPress={() => dispatch(updateSettings({ dueSoonDays: dueSoonDays + 1 }))}
      />
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -5,
    borderWidth: 1,
    borderColor: palette.outlineVariant,
    borderRadius: CORNER_RADII.full,
  },
  value: { minWidth: 48 },
}));
