import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TONES } from '../../constants/colors';
import { CORNER_RADII } from '../../constants/metrics';
import type { BillOccurrence } from '../../domain/bills/calendar';
import { formatAmount } from '../../domain/money';
import { useAppSelector } from '../../hooks/useAppStore';
import { useDisplay } from '../../hooks/useDisplay';
import { usePalette } from '../../hooks/useTheme';
import { formatDate, formatRelativeDate, formatShortDate } from '../../i18n/dateFormats';
import { selectToday } from '../../store/slices/app';
import { CellText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { AmountText } from '../common/NumberText';
import { STATUS_TONES } from './statusColors';

export const BillCard = memo(function BillCardContent({
  bill,
  dueDate,
  status,
  amount,
}: BillOccurrence): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();
  const { contentWidth } = useDisplay();
  const today = useAppSelector(selectToday);
  const tone = STATUS_TONES[status];
  const { foreground, background } = TONES[tone];
  const statusLabel = t(`bills.statuses.${status}`);

  return (
    <ListCard>
      <ListRow
        title={bill.payee}
        subtitle={`${formatRelativeDate(dueDate, today)} · ${t(`bills.recurrences.${bill.recurrence}`)}`}
        accessibilityLabel={t('bills.rowLabel', {
          payee: bill.payee,
          amount: formatAmount(amount),
          date: formatShortDate(dueDate, today),
          status: statusLabel,
        })}
        onPress={() => navigation.navigate('BillDetail', { billId: bill.id })}
        leading={
          <View style={[styles.dateTile, { backgroundColor: palette[background] }]}>
            <CellText variant="badge" color={foreground}>
              {formatDate(dueDate, 'MMM').toUpperCase()}
            </CellText>
            <CellText variant="sectionTitle" color={foreground}>
              {formatDate(dueDate, 'd')}
            </CellText>
          </View>
        }
        trailing={
          <>
            <AmountText cents={amount} maxWidth={contentWidth * 0.32} />
            <Badge label={statusLabel} tone={tone} />
          </>
        }
      />
    </ListCard>
  );
});

const styles = StyleSheet.create({
  dateTile: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 48,
    minHeight: 48,
    padding: 4,
    borderRadius: CORNER_RADII.field,
  },
});
