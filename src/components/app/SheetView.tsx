import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Easing,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_GAP, CORNER_RADII, MAX_CONTENT_WIDTH } from '../../constants/metrics';
import { useBackButton } from '../../hooks/useBackButton';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useDisplay } from '../../hooks/useDisplay';
import type { SheetEdge } from '../../hooks/useSheet';
import { createThemedStyles } from '../../hooks/useTheme';

const DRAWER_WIDTH = 304;

interface Props {
  edge: SheetEdge;
  isOpen: boolean;
  onDismiss: () => void;
  /** Called when the closing animation ends. */
  onClosed: () => void;
  children: ReactNode;
}

export function SheetView({ edge, isOpen, onDismiss, onClosed, children }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const frame = useSafeAreaFrame();
  const { animationDurationMs } = useDisplay();
  const [progress] = useState(() => new Animated.Value(0));
  useBackButton(isOpen, onDismiss);

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: isOpen ? 1 : 0,
      duration: animationDurationMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start(({ finished }) => finished && !isOpen && onClosed());
    return animation.stop;
  }, [animationDurationMs, isOpen, onClosed, progress]);

  const interpolateOffset = (closedOffset: number): Animated.AnimatedInterpolation<number> =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [closedOffset, 0] });
  const drawerWidth = DRAWER_WIDTH + insets.left;
  const panelStyle =
    edge === 'bottom'
      ? { marginTop: insets.top + 8, transform: [{ translateY: interpolateOffset(frame.height) }] }
      : {
          width: drawerWidth,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          transform: [{ translateX: interpolateOffset(-drawerWidth) }],
        };

  return (
    <View
      role="dialog"
      collapsable={false}
      accessibilityViewIsModal={isOpen}
      aria-hidden={!isOpen}
      onAccessibilityEscape={onDismiss}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View style={[styles.scrim, { opacity: progress }]} />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Pressable
          role="button"
          aria-label={t('common.dismiss')}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View style={[styles.panel, styles[`${edge}Panel`], panelStyle]}>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles[`${edge}Content`], { paddingBottom: bottomInset + 8 }]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: palette.scrim },
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    overflow: 'hidden',
    borderTopRightRadius: CORNER_RADII.sheet,
    backgroundColor: palette.surface,
  },
  bottomPanel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: CORNER_RADII.sheet,
  },
  leftPanel: { flex: 1, borderBottomRightRadius: CORNER_RADII.sheet },
  bottomContent: { gap: CARD_GAP, paddingHorizontal: 20, paddingTop: 22 },
  leftContent: { flexGrow: 1, paddingHorizontal: 14 },
}));
