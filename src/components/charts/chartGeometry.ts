import { calculateAxisTicks, type AxisTick } from '../../domain/charts/axis';
import type { Cents } from '../../types/records';

export const CHART_HEIGHT = 232;
const PLOT_TOP = 12;
const PLOT_BOTTOM = CHART_HEIGHT - 28;

/** A balance above this multiple of the tallest bar would flatten the bars on a shared axis. */
const MAX_SHARED_AXIS_RATIO = 4;
const BALANCE_PANEL_HEIGHT = 60;
const PANEL_TITLE_HEIGHT = 14;
const PANEL_GAP = 38;

export interface VerticalScale {
  top: number;
  ticks: AxisTick[];
  getY: (value: Cents) => number;
}

interface ChartScales {
  barScale: VerticalScale;
  /** The same object as `barScale` unless the line has its own panel above the bars. */
  lineScale: VerticalScale;
}

function createScale(ticks: AxisTick[], top: number, bottom: number): VerticalScale {
  const minimum = ticks[0].value;
  const range = ticks[ticks.length - 1].value - minimum;
  return { top, ticks, getY: value => bottom - ((value - minimum) / range) * (bottom - top) };
}

export function createChartScales(barValues: Cents[], lineValues: Cents[]): ChartScales {
  const largestBalance = Math.max(0, ...lineValues.map(Math.abs));
  const tallestBar = Math.max(...barValues);
  if (tallestBar === 0 || largestBalance <= MAX_SHARED_AXIS_RATIO * tallestBar) {
    const ticks = calculateAxisTicks([0, ...barValues, ...lineValues], 4);
    const scale = createScale(ticks, PLOT_TOP, PLOT_BOTTOM);
    return { barScale: scale, lineScale: scale };
  }
  const lineTop = PLOT_TOP + PANEL_TITLE_HEIGHT;
  const lineBottom = lineTop + BALANCE_PANEL_HEIGHT;
  return {
    lineScale: createScale(calculateAxisTicks(lineValues, 2), lineTop, lineBottom),
    barScale: createScale(
      calculateAxisTicks([0, ...barValues], 3),
      lineBottom + PANEL_GAP,
      PLOT_BOTTOM,
    ),
  };
}
