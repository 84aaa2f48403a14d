import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline, Rect, Text } from 'react-native-svg';
import type { ColorName } from '../../constants/colors';
import { FONTS } from '../../constants/textStyles';
import { usePalette } from '../../hooks/useTheme';
import type { Cents } from '../../types/records';
import { CellText } from '../common/AppText';
import { PressTarget } from '../common/PressTarget';
import { CHART_HEIGHT, createChartScales, type VerticalScale } from './chartGeometry';

const BAR_GAP = 2;
const MIN_BAR_HEIGHT = 2;
const TICK_CHARACTER_WIDTH = 7;

export interface ChartColumn {
  label: string;
  /** The exact figures, for screen readers. */
  accessibilityLabel: string;
  bars: { value: Cents; color: ColorName }[];
}

interface Props {
  width: number;
  columns: ChartColumn[];
  /** One value for each column, or none for a chart without a line. */
  lineValues: Cents[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function PeriodChart({
  width,
  columns,
  lineValues,
  selectedIndex,
  onSelect,
}: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const barValues = columns.flatMap(column => column.bars.map(bar => bar.value));
  const { barScale, lineScale } = createChartScales(barValues, lineValues);
  const gridLines = [...new Set([barScale, lineScale])].flatMap(({ ticks, getY }) =>
    ticks.map(({ value, label }) => ({ label, y: getY(value), isZero: value === 0 })),
  );
  const axisWidth =
    Math.max(...gridLines.map(({ label }) => label.length)) * TICK_CHARACTER_WIDTH + 12;
  const columnWidth = (width - axisWidth) / columns.length;
  const getCenterX = (index: number): number => axisWidth + (index + 0.5) * columnWidth;

  function renderBars({ bars }: ChartColumn, columnIndex: number): ReactNode {
    const groupWidth = Math.min(columnWidth * (bars.length > 1 ? 0.6 : 0.52), 44);
    const barWidth = (groupWidth + BAR_GAP) / bars.length - BAR_GAP;
    const baseline = barScale.getY(0);
    return bars.map(({ value, color }, barIndex) => {
      const height = value === 0 ? 0 : Math.max(MIN_BAR_HEIGHT, baseline - barScale.getY(value));
      return (
        <Rect
          key={`${columnIndex}/${barIndex}`}
          x={getCenterX(columnIndex) - groupWidth / 2 + barIndex * (barWidth + BAR_GAP)}
          y={baseline - height}
          width={barWidth}
          height={height}
          rx={Math.min(4, height / 2)}
          fill={palette[color]}
        />
      );
    });
  }

  function renderPanelTitle(title: string, { top }: VerticalScale): ReactNode {
    return (
      <CellText
        variant="badge"
        allowFontScaling={false}
        style={[styles.panelTitle, { top, left: axisWidth }]}
      >
        {title}
      </CellText>
    );
  }

  const points = lineValues.map((value, index) => [getCenterX(index), lineScale.getY(value)]);
  return (
    <View>
      <View aria-hidden>
        <Svg width={width} height={CHART_HEIGHT}>
          <Rect
            x={axisWidth + selectedIndex * columnWidth}
            width={columnWidth}
            height={CHART_HEIGHT}
            rx={12}
            fill={palette.selectedRow}
          />
          {gridLines.map(({ label, y, isZero }) => (
            <Fragment key={y}>
              <Line
                x1={axisWidth}
                x2={width}
                y1={y}
                y2={y}
                stroke={isZero ? palette.outline : palette.outlineVariant}
              />
              <Text
                x={axisWidth - 6}
                y={y + 4}
                textAnchor="end"
                fontFamily={FONTS.regular}
                fontSize={12}
                fill={palette.onSurfaceVariant}
              >
                {label}
              </Text>
            </Fragment>
          ))}
          {columns.map(renderBars)}
          {points.length > 0 && (
            <Polyline
              points={points.join(' ')}
              fill="none"
              stroke={palette.onSurface}
              strokeWidth={2}
            />
          )}
          {points.map(([x, y]) => (
            <Circle
              key={x}
              cx={x}
              cy={y}
              r={4}
              fill={palette.surface}
              stroke={palette.onSurface}
              strokeWidth={2}
            />
          ))}
        </Svg>
        {lineScale !== barScale && (
          <>
            {renderPanelTitle(t('charts.balance'), lineScale)}
            {renderPanelTitle(t('charts.depositsAndDeductions'), barScale)}
          </>
        )}
      </View>
      <View style={[styles.columns, { left: axisWidth }]}>
        {columns.map(({ label, accessibilityLabel }, index) => (
          <PressTarget
            key={label}
            aria-label={accessibilityLabel}
            aria-selected={index === selectedIndex}
            onPress={() => onSelect(index)}
            style={styles.column}
          >
            <CellText
              variant="caption"
              color={index === selectedIndex ? 'onSurface' : 'onSurfaceVariant'}
              allowFontScaling={false}
            >
              {label}
            </CellText>
          </PressTarget>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panelTitle: { position: 'absolute', marginTop: -21 },
  columns: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', paddingBottom: 4 },
});
