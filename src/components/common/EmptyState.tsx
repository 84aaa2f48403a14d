import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../constants/colors';
import { useDisplay } from '../../hooks/useDisplay';
import type { IconName } from '../icons/Icon';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** Shrinks the icon, or omits it in a short window, to fit above the keyboard. */
  isCompact?: boolean;
  /** Action buttons. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  isCompact = false,
  children,
}: Props): ReactNode {
  const { isShortWindow } = useDisplay();
  const isShort = isShortWindow || isCompact;
  return (
    <View style={[styles.container, isShort && styles.shortContainer]}>
      {!(isShortWindow && isCompact) && (
        <IconTile icon={icon} tone={tone} size={isShort ? 'medium' : 'extraLarge'} />
      )}
      <AppText role="heading" variant="headline" isCentered style={!isShort && styles.title}>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" isCentered>
        {message}
      </AppText>
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    width: '100%',
    maxWidth: 360,
    padding: 24,
  },
  shortContainer: { gap: 6, maxWidth: 460, paddingVertical: 8 },
  title: { marginTop: 10 },
  actions: { alignSelf: 'stretch', gap: 8, marginTop: 14 },
});
