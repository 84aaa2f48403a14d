import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useIsBehindLock } from '../../hooks/useIsBehindLock';
import { usePalette } from '../../hooks/useTheme';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed input that takes no focus and no keystrokes while the app is locked. */
export function AppTextInput(props: AppTextInputProps): ReactNode {
  const palette = usePalette();
  const isLocked = useIsBehindLock();
  return (
    <TextInput
      readOnly={isLocked}
      disableFullscreenUI
      maxFontSizeMultiplier={2}
      placeholderTextColor={palette.onPendingRow}
      cursorColor={palette.primary}
      {...props}
    />
  );
}
