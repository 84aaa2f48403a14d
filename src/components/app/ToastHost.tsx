import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { CORNER_RADII, TOUCH_TARGET_SIZE } from '../../constants/metrics';
import { useSyncNotices } from '../../hooks/sync/useSyncNotices';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDisplay } from '../../hooks/useDisplay';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { PressTarget } from '../common/PressTarget';
import { hideToast, type ToastContent } from '../common/toast';
import { Icon } from '../icons/Icon';

/** Clears the register toolbar, the keyboard bar and a form's Save button. */
const BOTTOM_OFFSET = 68;

function ToastView({
  message,
  icon,
  action,
  isVisible,
}: ToastContent & { isVisible: boolean }): ReactNode {
  const styles = useStyles();
  const { contentWidth } = useDisplay();
  useAnnouncement(isVisible ? message : undefined);
  return (
    <View
      role="alert"
      aria-hidden={!isVisible}
      style={[styles.toast, { width: contentWidth }, !isVisible && styles.hidden]}
    >
      <Icon name={icon} size={18} color="onInverseSurface" />
      <AppText color="onInverseSurface" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <PressTarget
          aria-label={`${action.label}: ${message}`}
          cancelable={false}
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <AppText variant="bodyStrong" color="accent">
            {action.label}
          </AppText>
        </PressTarget>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: ({ props, isVisible }) =>
    props.message && <ToastView {...props} isVisible={isVisible} />,
};

export function ToastHost(): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const { animationDurationMs } = useDisplay();
  useSyncNotices();
  return (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      topOffset={top + 6}
      bottomOffset={bottom + BOTTOM_OFFSET}
      keyboardOffset={BOTTOM_OFFSET}
      animationConfig={{ type: 'timing', duration: animationDurationMs }}
    />
  );
}

const useStyles = createThemedStyles(palette => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 48,
    paddingHorizontal: 16,
    borderRadius: CORNER_RADII.button,
    backgroundColor: palette.inverseSurface,
    boxShadow: `0 4px 16px ${palette.shadow}`,
  },
  hidden: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: 12 },
  action: { justifyContent: 'center', minWidth: TOUCH_TARGET_SIZE, minHeight: TOUCH_TARGET_SIZE },
}));
