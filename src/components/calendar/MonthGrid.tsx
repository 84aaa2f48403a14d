import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import {
  addDaysToDate,
  addMonthsToDate,
  getDayOfMonth,
  getMonthEnd,
  getWeekStart,
} from '../../domain/dates';
import { MAX_DATE, MIN_DATE } from '../../domain/limits';
import { useAppSelector } from '../../hooks/useAppStore';
import { createThemedStyles } from '../../hooks/useTheme';
import { formatDate } from '../../i18n/dateFormats';
import { selectToday } from '../../store/slices/app';
import type { IsoDate } from '../../types/records';
import { CellText } from '../common/AppText';
import { ColorDot } from '../common/Legend';
import { Pager } from '../common/Pager';
import { PressTarget } from '../common/PressTarget';

const MAX_DOT_COUNT = 4;

/** Returns the whole weeks that cover the month. */
function listWeeks(monthStart: IsoDate): IsoDate[][] {
  const weeks: IsoDate[][] = [];
  const monthEnd = getMonthEnd(monthStart);
  for (let start = getWeekStart(monthStart); start <= monthEnd; start = addDaysToDate(start, 7)) {
    weeks.push([0, 1, 2, 3, 4, 5, 6].map(dayIndex => addDaysToDate(start, dayIndex)));
  }
  return weeks;
}

export interface DayMarker {
  color: ColorName;
  /** Read by screen readers after the date. */
  label: string;
}

interface Props {
  monthStart: IsoDate;
  selectedDate: IsoDate | null;
  getMarkers?: (date: IsoDate) => DayMarker[];
  onMonthChange: (monthStart: IsoDate) => void;
  onDatePress: (date: IsoDate) => void;
}

export function MonthGrid({
  monthStart,
  selectedDate,
  getMarkers,
  onMonthChange,
  onDatePress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useAppSelector(selectToday);
  const weeks = listWeeks(monthStart);
  const monthEnd = getMonthEnd(monthStart);

  function renderDay(date: IsoDate): ReactNode {
    if (date < monthStart || date > monthEnd) {
      return <View key={date} style={styles.day} />;
    }
    const markers = getMarkers?.(date) ?? [];
    const isSelected = date === selectedDate;
    const unselectedColor = date === today ? 'primary' : 'onSurface';
    return (
      <PressTarget
        key={date}
        aria-label={[formatDate(date, 'EEEE, MMMM d'), ...markers.map(({ label }) => label)].join(
          ', ',
        )}
        aria-selected={isSelected}
        onPress={() => onDatePress(date)}
        style={styles.day}
      >
        <View
          style={[styles.circle, date === today && styles.today, isSelected && styles.selected]}
        >
          <CellText variant="bodyStrong" color={isSelected ? 'onPrimary' : unselectedColor}>
            {getDayOfMonth(date)}
          </CellText>
        </View>
        <View style={styles.dots}>
          {markers.slice(0, MAX_DOT_COUNT).map(({ color }, index) => (
            <ColorDot key={index} color={color} />
          ))}
        </View>
      </PressTarget>
    );
  }

  return (
    <View>
      <Pager
        title={formatDate(monthStart, 'MMMM yyyy')}
        previousLabel={t('calendar.previousMonth')}
        nextLabel={t('calendar.nextMonth')}
        hasPrevious={monthStart > MIN_DATE}
        hasNext={monthEnd < MAX_DATE}
        onPage={direction => onMonthChange(addMonthsToDate(monthStart, direction))}
      />
      <View aria-hidden style={styles.week}>
        {weeks[0].map(date => (
          <CellText
            key={date}
            variant="label"
            color="onSurfaceVariant"
            isCentered
            style={styles.weekday}
          >
            {formatDate(date, 'EEEEE')}
          </CellText>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.week}>
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: 8 },
  day: { flex: 1, alignItems: 'center', gap: 3, height: 52, paddingTop: 2 },
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
  },
  today: { borderWidth: 1, borderColor: palette.primary },
  selected: { backgroundColor: palette.primary },
  dots: { flexDirection: 'row', gap: 3 },
}));
