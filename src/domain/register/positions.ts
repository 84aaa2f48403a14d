import type { Transaction } from '../../types/records';

/** The distance between a row added at either end and its neighbor. */
export const POSITION_STEP = 2 ** 20;

/** Returns the position for a row after the last of `rows`. */
export function getEndPosition(rows: readonly Transaction[]): number {
  return rows.length === 0 ? 0 : rows[rows.length - 1].position + POSITION_STEP;
}

/**
 * Returns `row` positioned at `index` of `rows`, followed by the rows renumbered to make a gap.
 * Every renumbered row must sync, so the range grows only until its spacing reaches its row count.
 */
export function insertRowAt(
  rows: readonly Transaction[],
  index: number,
  row: Transaction,
): Transaction[] {
  if (index < 0 || index > rows.length) {
    throw new RangeError(`index ${index} is outside 0..${rows.length}`);
  }
  if (index === rows.length) {
    return [{ ...row, position: getEndPosition(rows) }];
  }
  if (index === 0) {
    return [{ ...row, position: rows[0].position - POSITION_STEP }];
  }

  const lowerPosition = rows[index - 1].position;
  const calculateSpacing = (count: number): number => {
    const upperRow = rows.at(index + count - 1);
    return upperRow ? Math.floor((upperRow.position - lowerPosition) / (count + 1)) : POSITION_STEP;
  };
  let rowCount = 1;
  while (calculateSpacing(rowCount) < Math.min(rowCount, POSITION_STEP)) {
    rowCount++;
  }
  const spacing = calculateSpacing(rowCount);
  return [row, ...rows.slice(index, index + rowCount - 1)].map((renumberedRow, offset) => ({
    ...renumberedRow,
    position: lowerPosition + spacing * (offset + 1),
  }));
}

function hasUniquePosition(rows: readonly Transaction[], index: number): boolean {
  const { position } = rows[index];
  return rows[index - 1]?.position !== position && rows[index + 1]?.position !== position;
}

/** Returns the rows whose position changes when the row at `sourceIndex` moves to `targetIndex`. */
export function moveRowTo(
  rows: readonly Transaction[],
  sourceIndex: number,
  targetIndex: number,
): Transaction[] {
  if (targetIndex < 0 || targetIndex >= rows.length) {
    throw new RangeError(`targetIndex ${targetIndex} is outside 0..${rows.length - 1}`);
  }
  if (sourceIndex === targetIndex) {
    return [];
  }
  const sourceRow = rows[sourceIndex];
  const targetRow = rows[targetIndex];
  const isAdjacent = Math.abs(sourceIndex - targetIndex) === 1;
  if (isAdjacent && hasUniquePosition(rows, sourceIndex) && hasUniquePosition(rows, targetIndex)) {
    return [
      { ...sourceRow, position: targetRow.position },
      { ...targetRow, position: sourceRow.position },
    ];
  }
  const otherRows = rows.slice();
  otherRows.splice(sourceIndex, 1);
  return insertRowAt(otherRows, targetIndex, sourceRow);
}
