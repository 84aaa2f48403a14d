import { useEffect, useRef, useState, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import { getRowOffset, type GridLayout } from '../../components/register/gridLayout';
import { selectDisplayedRows, selectSelectedIndex } from '../../store/selectors/register';
import { selectScrollRequestCount } from '../../store/slices/register';
import type { Transaction } from '../../types/records';
import { useAppSelector } from '../useAppStore';
import { useStableCallback } from '../useStableCallback';

type ScrollProps = Partial<FlatListProps<Transaction>> & {
  ref: RefObject<FlatList<Transaction> | null>;
};

/** Opens the list at its last row, and keeps the selected row and its editor panel in view. */
export function useRowScrolling(
  layout: GridLayout,
  viewportHeight: number,
  panelHeight: number,
): ScrollProps {
  const rowCount = useAppSelector(state => selectDisplayedRows(state).length);
  const selectedIndex = useAppSelector(selectSelectedIndex);
  const scrollRequestCount = useAppSelector(selectScrollRequestCount);
  const endOffset = Math.max(0, getRowOffset(layout, rowCount) + panelHeight - viewportHeight);

  function calculateTargetOffset(offset: number, isAtEnd: boolean): number {
    if (selectedIndex === -1) {
      return isAtEnd ? endOffset : Math.min(offset, endOffset);
    }
    const topAlignedOffset = getRowOffset(layout, selectedIndex);
    const bottomAlignedOffset = topAlignedOffset + layout.rowHeight + panelHeight - viewportHeight;
    const nearestOffset = Math.min(Math.max(offset, bottomAlignedOffset), topAlignedOffset);
    const isLongJump = Math.abs(nearestOffset - offset) > viewportHeight;
    const targetOffset = isLongJump ? (topAlignedOffset + bottomAlignedOffset) / 2 : nearestOffset;
    return Math.max(0, Math.min(targetOffset, endOffset));
  }

  const [initialOffset] = useState(() => calculateTargetOffset(endOffset, true));
  const [hasReachedTop, setHasReachedTop] = useState(false);
  const listRef = useRef<FlatList<Transaction>>(null);
  const scrollRef = useRef({ offset: 0, isAtEnd: true });
  /** A requested offset, kept until the native content has grown enough to reach it. */
  const pendingOffsetRef = useRef<number | null>(initialOffset);

  function scrollToPendingOffset(): void {
    if (pendingOffsetRef.current !== null) {
      listRef.current?.scrollToOffset({ offset: pendingOffsetRef.current, animated: false });
    }
  }

  const updateScrollOffset = useStableCallback(() => {
    const { offset, isAtEnd } = scrollRef.current;
    const targetOffset = calculateTargetOffset(pendingOffsetRef.current ?? offset, isAtEnd);
    pendingOffsetRef.current = Math.abs(targetOffset - offset) < 1 ? null : targetOffset;
    scrollToPendingOffset();
  });
  useEffect(updateScrollOffset, [
    updateScrollOffset,
    scrollRequestCount,
    panelHeight,
    viewportHeight,
  ]);

  const initialIndex = Math.floor((initialOffset - layout.openingRowHeight) / layout.rowHeight);
  return {
    ref: listRef,
    // A list that rests at offset 0 can fail to draw the rows before its initial index.
    initialScrollIndex: initialIndex > 0 && !hasReachedTop ? initialIndex : undefined,
    // With this prop, FlatList does not scroll to the top edge of the initial row by itself.
    contentOffset: { x: 0, y: initialOffset },
    scrollEventThrottle: 16,
    onContentSizeChange: scrollToPendingOffset,
    onScrollBeginDrag: () => {
      pendingOffsetRef.current = null;
    },
    onScroll: ({ nativeEvent: { contentOffset, contentSize } }) => {
      const maxOffset = contentSize.height - viewportHeight;
      if ((pendingOffsetRef.current ?? 0) <= maxOffset + 1) {
        pendingOffsetRef.current = null;
      }
      if (contentOffset.y <= 0) {
        setHasReachedTop(true);
      }
      const finalOffset = pendingOffsetRef.current ?? contentOffset.y;
      scrollRef.current = { offset: contentOffset.y, isAtEnd: finalOffset >= endOffset - 1 };
    },
  };
}
