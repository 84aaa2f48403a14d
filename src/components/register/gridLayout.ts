import { TOUCH_TARGET_SIZE } from '../../constants/metrics';
import { MAX_GRID_FONT_SCALE } from '../../constants/textStyles';

export const GRID_COLUMNS = [
  'rowNumber',
  'date',
  'description',
  'deposit',
  'deduction',
  'balance',
  'pending',
  'reconciled',
] as const;
export type GridColumn = (typeof GRID_COLUMNS)[number];

export type CellPressHandler = (rowId: string, column: GridColumn) => void;

export interface CellFrame {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface GridLayout {
  /** True from 640 pt; a narrower row has the description above the date and amounts. */
  isSingleLine: boolean;
  fontScale: number;
  rowHeight: number;
  headerHeight: number;
  openingRowHeight: number;
  cellPadding: number;
  /** Relative to the row. The header and the cell editor use the same frames. */
  frames: Record<GridColumn, CellFrame>;
}

const MIN_SINGLE_LINE_WIDTH = 640;
export const PANEL_MARGIN = 5;
export const SUGGESTION_HEIGHT = TOUCH_TARGET_SIZE;

/** Lays out frames of the given widths from left to right. */
function layOutFrames(start: Omit<CellFrame, 'width'>, widths: number[]): CellFrame[] {
  let { left } = start;
  return widths.map(width => {
    const frame = { ...start, left, width };
    left += width;
    return frame;
  });
}

function layOutSingleLine(
  width: number,
  height: number,
  numberWidth: number,
): GridLayout['frames'] {
  const amountWidth = Math.round(width * 0.135);
  const fixedWidths = [amountWidth, amountWidth, amountWidth + 10, 44, 44];
  const descriptionWidth = width - numberWidth - 88 - fixedWidths.reduce((sum, item) => sum + item);
  const [rowNumber, date, description, deposit, deduction, balance, pending, reconciled] =
    layOutFrames({ left: 0, top: 0, height }, [numberWidth, 88, descriptionWidth, ...fixedWidths]);
  return { rowNumber, date, description, deposit, deduction, balance, pending, reconciled };
}

function layOutTwoLines(width: number, height: number, numberWidth: number): GridLayout['frames'] {
  const flagWidth = Math.min(TOUCH_TARGET_SIZE, Math.round(width * 0.092));
  const balanceWidth = Math.round(width * 0.22);
  const middleWidth = width - numberWidth - balanceWidth - 2 * flagWidth;
  const [rowNumber, middle, balance, pending, reconciled] = layOutFrames(
    { left: 0, top: 0, height },
    [numberWidth, middleWidth, balanceWidth, flagWidth, flagWidth],
  );
  const description = { ...middle, height: Math.round(height * 0.52) };
  const amountWidth = Math.floor(middleWidth * 0.355);
  const [date, deposit, deduction] = layOutFrames(
    { left: middle.left, top: description.height, height: height - description.height },
    [middleWidth - 2 * amountWidth, amountWidth, amountWidth],
  );
  return { rowNumber, date, description, deposit, deduction, balance, pending, reconciled };
}

/** `digitCount` is the length of the largest row number. */
export function calculateGridLayout(
  width: number,
  systemFontScale: number,
  digitCount: number,
): GridLayout {
  const fontScale = Math.max(1, Math.min(systemFontScale, MAX_GRID_FONT_SCALE));
  const isSingleLine = width >= MIN_SINGLE_LINE_WIDTH;
  const rowHeight = Math.round((isSingleLine ? 44 : 58) * fontScale);
  const numberWidth = digitCount * 7 + (isSingleLine ? 23 : 9);
  return {
    isSingleLine,
    fontScale,
    rowHeight,
    headerHeight: Math.round((isSingleLine ? 30 : 45) * fontScale),
    openingRowHeight: Math.round(36 * fontScale),
    cellPadding: isSingleLine ? 10 : 7,
    frames: (isSingleLine ? layOutSingleLine : layOutTwoLines)(width, rowHeight - 1, numberWidth),
  };
}

export function getRowOffset(layout: GridLayout, rowIndex: number): number {
  return layout.openingRowHeight + rowIndex * layout.rowHeight;
}

/** Returns the height that the edited row gains for its error message or its suggestions. */
export function calculatePanelHeight(
  layout: GridLayout,
  viewportHeight: number,
  content: { hasError: boolean; suggestionCount: number },
): number {
  if (content.hasError) {
    // Large text wraps the message to two lines.
    return (layout.fontScale > 1 ? 60 : 38) + 2 * PANEL_MARGIN;
  }
  if (content.suggestionCount === 0) {
    return 0;
  }
  const frameHeight = 2 * (PANEL_MARGIN + 1);
  const availableHeight = viewportHeight - layout.rowHeight - frameHeight;
  const listHeight = Math.min(content.suggestionCount * SUGGESTION_HEIGHT, availableHeight);
  return Math.max(listHeight, SUGGESTION_HEIGHT) + frameHeight;
}

const TARGET_MOUNTED_ROW_COUNT = 48;

/** Returns the `FlatList` props that bound the number of mounted rows. */
export function calculateRenderWindow(
  layout: GridLayout,
  viewportHeight: number,
): { initialNumToRender: number; windowSize: number } {
  const visibleRowCount = Math.ceil(viewportHeight / layout.rowHeight) + 1;
  return {
    initialNumToRender: visibleRowCount,
    windowSize: Math.max(2, TARGET_MOUNTED_ROW_COUNT / visibleRowCount),
  };
}
