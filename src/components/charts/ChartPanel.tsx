import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PERIOD_UNITS, type PeriodUnit } from '../../domain/charts/periods';
import { buildChartSeries, type ChartEntry } from '../../domain/charts/series';
import { useDisplay } from '../../hooks/useDisplay';
import type { Cents } from '../../types/records';
import { AppText } from '../common/AppText';
import { Card, ListCard } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { Legend } from '../common/Legend';
import { NumberText } from '../common/NumberText';
import { Pager } from '../common/Pager';
import { SegmentedControl } from '../common/SegmentedControl';
import { BAR_SERIES, listPeriodFigures, type ChartMode } from './chartModes';
import { PeriodChart } from './PeriodChart';
import { formatAxisLabel, formatPeriodRange, formatPeriodTitle } from './periodLabels';

const CHART_PADDING = 10;
/** A null `periodIndex` selects the last period of the page. */
const INITIAL_SELECTION = { pageIndex: 0, periodIndex: null as number | null };

interface Props {
  mode: ChartMode;
  entries: readonly ChartEntry[];
  openingBalance: Cents;
  unit: PeriodUnit;
  onUnitChange: (unit: PeriodUnit) => void;
}

/** The chart, its period control and the figures of the selected period. */
export function ChartPanel({
  mode,
  entries,
  openingBalance,
  unit,
  onUnitChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { contentWidth } = useDisplay();
  const [{ pageIndex, periodIndex }, setSelection] = useState(INITIAL_SELECTION);
  const series = useMemo(
    () => buildChartSeries(entries, openingBalance, unit, pageIndex),
    [entries, openingBalance, unit, pageIndex],
  );
  if (!series) {
    return (
      <EmptyState
        icon="chartColumn"
        title={t('charts.empty.title')}
        message={t(`charts.empty.${mode}`)}
      />
    );
  }

  const { periods, precedingPeriod, hasEarlierEntries } = series;
  const columns = periods.map((period, index) => {
    const title = formatPeriodTitle(period.startDate, unit);
    const figures = listPeriodFigures(mode, unit, period, periods[index - 1] ?? precedingPeriod);
    return {
      title,
      figures,
      label: formatAxisLabel(period.startDate, unit),
      accessibilityLabel: [title, ...figures.map(({ label, value }) => `${label} ${value}`)].join(
        ', ',
      ),
      bars: BAR_SERIES[mode].map(({ field, color }) => ({ value: period[field], color })),
    };
  });
  const lastIndex = periods.length - 1;
  const selectedIndex = periodIndex ?? lastIndex;
  const hasLine = mode === 'account';
  const barLegend = BAR_SERIES[mode].map(({ labelKey, color }) => ({ label: t(labelKey), color }));

  return (
    <>
      <Card style={styles.chartCard}>
        <Pager
          title={formatPeriodRange(periods[0].startDate, periods[lastIndex].startDate, unit)}
          previousLabel={t('charts.earlier')}
          nextLabel={t('charts.later')}
          hasPrevious={hasEarlierEntries}
          hasNext={pageIndex > 0}
          onPage={direction =>
            setSelection({ pageIndex: pageIndex - direction, periodIndex: null })
          }
        />
        <PeriodChart
          width={contentWidth - 2 * (CHART_PADDING + 1)}
          columns={columns}
          lineValues={hasLine ? periods.map(period => period.closingBalance) : []}
          selectedIndex={selectedIndex}
          onSelect={index => setSelection({ pageIndex, periodIndex: index })}
        />
        <Legend
          items={
            hasLine ? [...barLegend, { label: t('charts.balance'), color: 'onSurface' }] : barLegend
          }
        />
      </Card>
      <SegmentedControl
        label={t('charts.period')}
        values={PERIOD_UNITS}
        selectedValue={unit}
        getLabel={value => t(`charts.units.${value}`)}
        onChange={value => {
          setSelection(INITIAL_SELECTION);
          onUnitChange(value);
        }}
      />
      <ListCard>
        <AppText role="heading" variant="sectionTitle" style={styles.figuresTitle}>
          {columns[selectedIndex].title}
        </AppText>
        {columns[selectedIndex].figures.map(({ label, value, color }) => (
          <View key={label} accessible aria-label={`${label}, ${value}`} style={styles.figure}>
            <AppText color="onSurfaceVariant" style={styles.figureLabel}>
              {label}
            </AppText>
            <NumberText text={value} variant="bodyStrong" color={color} />
          </View>
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  chartCard: { gap: 4, padding: CHART_PADDING, paddingVertical: 6 },
  figuresTitle: { paddingVertical: 11 },
  figure: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 9 },
  figureLabel: { flex: 1 },
});
