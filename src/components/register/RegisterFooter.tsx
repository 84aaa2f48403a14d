import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDisplay } from '../../hooks/useDisplay';
import { createThemedStyles } from '../../hooks/useTheme';
import { RegisterToolbar } from './RegisterToolbar';
import { RegisterTotals } from './RegisterTotals';

const TOOLBAR_MARGIN = 12;
const MAX_TOOLBAR_WIDTH = 390;

interface Props {
  isSingleLine: boolean;
  onOpenNotes: () => void;
  onMatchStatement: () => void;
}

/** The totals and the toolbar: stacked, or side by side in a wide window. */
export function RegisterFooter({ isSingleLine, onOpenNotes, onMatchStatement }: Props): ReactNode {
  const styles = useStyles();
  const { safeWidth } = useDisplay();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, 8);
  const toolbarWidth = Math.min(
    MAX_TOOLBAR_WIDTH,
    isSingleLine ? safeWidth * 0.53 : safeWidth - 2 * TOOLBAR_MARGIN,
  );
  const totalsWidth = isSingleLine ? safeWidth - toolbarWidth - TOOLBAR_MARGIN : safeWidth;
  return (
    <View style={[styles.footer, isSingleLine && styles.singleLine, { paddingBottom }]}>
      <RegisterTotals width={totalsWidth} onReconciledPress={onMatchStatement} />
      <RegisterToolbar width={toolbarWidth} onOpenNotes={onOpenNotes} />
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  footer: { alignItems: 'center', borderTopWidth: 1, borderColor: palette.outline },
  singleLine: { flexDirection: 'row', paddingTop: 4 },
}));
