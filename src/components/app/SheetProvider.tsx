import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SheetContext, type SheetControls, type SheetEdge } from '../../hooks/useSheet';
import { hideToast } from '../common/toast';
import { SheetView } from './SheetView';

interface SheetState {
  key: number;
  content: ReactNode;
  edge: SheetEdge;
  isOpen: boolean;
}

/** Shows one sheet at a time, in the view tree: a native modal would draw above the lock. */
export function SheetProvider({ children }: { children: ReactNode }): ReactNode {
  const [sheet, setSheet] = useState<SheetState | null>(null);
  const latestSheetRef = useRef({ key: 0, dismiss: () => {} });

  const controls = useMemo<SheetControls>(
    () => ({
      dismissSheet: () => latestSheetRef.current.dismiss(),
      showSheet: (renderContent, edge = 'bottom') =>
        new Promise(resolve => {
          latestSheetRef.current.dismiss();
          Keyboard.dismiss();
          hideToast();
          const key = latestSheetRef.current.key + 1;
          const closeSheet: Parameters<typeof renderContent>[0] = result => {
            setSheet(current => (current?.key === key ? { ...current, isOpen: false } : current));
            resolve(result);
          };
          latestSheetRef.current = { key, dismiss: () => closeSheet(null) };
          setSheet({ key, content: renderContent(closeSheet), edge, isOpen: true });
        }),
    }),
    [],
  );
  const handleClosed = useCallback(
    () => setSheet(current => (current?.isOpen ? current : null)),
    [],
  );

  return (
    <SheetContext value={controls}>
      <View collapsable={false} aria-hidden={sheet?.isOpen} style={styles.content}>
        {children}
      </View>
      {sheet && (
        <SheetView
          key={sheet.key}
          edge={sheet.edge}
          isOpen={sheet.isOpen}
          onDismiss={controls.dismissSheet}
          onClosed={handleClosed}
        >
          {sheet.content}
        </SheetView>
      )}
    </SheetContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
