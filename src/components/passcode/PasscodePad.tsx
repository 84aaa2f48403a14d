import type { ReactNode } from 'react';
import { ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDisplay } from '../../hooks/useDisplay';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Logo } from '../icons/Logo';
import { PasscodeDots } from './PasscodeDots';
import { PasscodeKeypad } from './PasscodeKeypad';

interface Props {
  title: string;
  message: string;
  hasError: boolean;
  digits: string;
  dotCount: number;
  rejectionCount: number;
  isDisabled?: boolean;
  onChange: (digits: string) => void;
  /** The buttons under the keypad. */
  children: ReactNode;
}

/** The full-screen layout of every passcode step. */
export function PasscodePad({
  title,
  message,
  hasError,
  digits,
  dotCount,
  rejectionCount,
  isDisabled = false,
  onChange,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { isShortWindow } = useDisplay();
  const actions = <View style={styles.actions}>{children}</View>;
  useAnnouncement(hasError ? message : title);

  return (
    <ScrollView
      bounces={false}
      style={styles.screen}
      contentContainerStyle={[
        styles.content,
        isShortWindow && styles.shortContent,
        { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right },
      ]}
    >
      <StatusBar barStyle="light-content" />
      <View style={styles.prompt}>
        <Logo size={54} />
        <AppText
          role="heading"
          variant="screenTitle"
          color="onHero"
          isCentered
          style={styles.title}
        >
          {title}
        </AppText>
        <AppText color={hasError ? 'accent' : 'onHeroVariant'} isCentered style={styles.message}>
          {message}
        </AppText>
        <PasscodeDots
          dotCount={dotCount}
          filledCount={digits.length}
          rejectionCount={rejectionCount}
        />
        {isShortWindow && <View style={styles.title}>{actions}</View>}
      </View>
      <PasscodeKeypad
        isDisabled={isDisabled}
        onDigitPress={digit => onChange(digits + digit)}
        onBackspace={() => onChange(digits.slice(0, -1))}
      />
      {!isShortWindow && actions}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(palette => ({
  screen: { backgroundColor: palette.hero },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 28 },
  shortContent: { flexDirection: 'row' },
  prompt: { alignItems: 'center', width: 320 },
  title: { marginTop: 22, marginBottom: 6 },
  // Two lines are reserved, so that the keypad stays still when the message changes.
  message: { minHeight: 42, marginBottom: -4 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 12,
    minHeight: 54,
  },
}));
