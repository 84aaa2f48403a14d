import Toast from 'react-native-toast-message';
import type { IconName } from '../icons/Icon';

export interface ToastContent {
  message: string;
  icon: IconName;
  action?: { label: string; onPress: () => void };
}

export function showToast(content: ToastContent, position: 'top' | 'bottom' = 'bottom'): void {
  const isBrief = !content.action && content.message.length < 40;
  Toast.show({ type: 'message', props: content, position, visibilityTime: isBrief ? 2500 : 6000 });
}

export function hideToast(): void {
  Toast.hide();
}
