import { Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';
import type { IconName } from '../icons/Icon';

export interface ToastContent {
  message: string;
  icon: IconName;
  action?: { label: string; onPress: () => void };
}

/** The library lifts a bottom toast above the keyboard only on iOS. */
export function showToast(
  content: ToastContent,
  position: 'top' | 'bottom' = Keyboard.isVisible() ? 'top' : 'bottom',
): void {
  const isBrief = !content.action && content.message.length < 40;
  Toast.show({ type: 'message', props: content, position, visibilityTime: isBrief ? 2500 : 6000 });
}

export function hideToast(): void {
  Toast.hide();
}
