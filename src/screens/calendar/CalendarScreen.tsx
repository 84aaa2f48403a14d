import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BillCard } from '../../components/bills/BillCard';
import { STATUS_DOT_COLORS } from '../../components/bills/statusColors';
import { MonthGrid, type DayMarker } from '../../components/calendar/MonthGrid';
import { Card, ListCard } from '../../components/common/Card';
import { IconButton } from '../../components/common/IconButton';
import { IconTile } from '../../components/common/IconTile';
import { Legend } from '../../components/common/Legend';
import { ListRow } from '../../components/common/ListRow';
import { AmountText } from '../../components/common/NumberText';
import { ScrollScreen } from '../../components/common/ScrollScreen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { BILL_STATUSES } from '../../domain/bills/status';
import { getMonthStart } from '../../domain/dates';
import { sumAmounts } from '../../domain/money';
import { useAppSelector } from '../../hooks/useAppStore';
import { formatDate } from '../../i18n/dateFormats';
import { selectMonthOccurrences } from '../../store/selectors/bills';
import { selectToday } from '../../store/slices/app';
import type { ScreenProps } from '../../types/navigation';
import type { IsoDate } from '../../types/records';

export function CalendarScreen({ navigation }: ScreenProps<'Calendar'>): ReactNode {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const currentMonthStart = getMonthStart(today);
  const [monthStart, setMonthStart] = useState(currentMonthStart);
  const [pressedDate, setPressedDate] = useState<IsoDate | null>(null);
  const occurrencesByDate = useAppSelector(state => selectMonthOccurrences(state, monthStart));

  const firstDueDate = Object.keys(occurrencesByDate).sort()[0] ?? monthStart;
  const selectedDate = pressedDate ?? (monthStart === currentMonthStart ? today : firstDueDate);
  const occurrences = occurrencesByDate[selectedDate] ?? [];

  function showMonth(start: IsoDate): void {
    setMonthStart(start);
    setPressedDate(null);
  }

  function getMarkers(date: IsoDate): DayMarker[] {
    return (occurrencesByDate[date] ?? []).map(({ bill, status }) => ({
      color: STATUS_DOT_COLORS[status],
      label: `${bill.payee} ${t(`bills.statuses.${status}`)}`,
    }));
  }

  return (
    <ScrollScreen
      title={t('calendar.title')}
      navigationButton="drawer"
      actions={
        <IconButton
          icon="calendarCheck"
          label={t('common.dates.today')}
          onPress={() => showMonth(currentMonthStart)}
        />
      }
    >
      <Card style={styles.calendarCard}>
        <MonthGrid
          monthStart={monthStart}
          selectedDate={selectedDate}
          getMarkers={getMarkers}
          onMonthChange={showMonth}
          onDatePress={setPressedDate}
        />
        <Legend
          items={BILL_STATUSES.map(status => ({
            color: STATUS_DOT_COLORS[status],
            label: t(`bills.statuses.${status}`),
          }))}
        />
      </Card>
      <SectionHeader title={formatDate(selectedDate, 'EEEE, MMMM d')}>
        {occurrences.length > 0 && (
          <AmountText
            cents={sumAmounts(occurrences.map(({ amount }) => amount))}
            variant="bodyStrong"
            color="onSurfaceVariant"
            style={styles.dayTotal}
          />
        )}
      </SectionHeader>
      {occurrences.map(occurrence => (
        <BillCard key={occurrence.bill.id} {...occurrence} />
      ))}
      {occurrences.length === 0 && (
        <ListCard>
          <ListRow
            leading={<IconTile icon="plus" size="medium" />}
            title={t('calendar.nothingDue')}
            subtitle={t('calendar.addBill')}
            onPress={() => navigation.navigate('BillForm', { dueDate: selectedDate })}
          />
        </ListCard>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ calendarCard: { padding: 8 }, dayTotal: { paddingRight: 4 } });
