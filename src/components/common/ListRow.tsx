import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDisplay } from '../../hooks/useDisplay';
import { Icon } from '../icons/Icon';
import { AppText } from './AppText';
import { PressTarget } from './PressTarget';

interface Props {
  leading: ReactNode;
  title: string;
  subtitle?: string;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function ListRow({
  leading,
  title,
  subtitle,
  onPress,
  trailing = onPress && <Icon name="chevronRight" size={18} color="onSurfaceVariant" />,
  accessibilityLabel = subtitle ? `${title}, ${subtitle}` : title,
  isDisabled,
  onLongPress,
}: Props): ReactNode {
  const { fontScale } = useDisplay();
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="itemTitle" numberOfLines={Math.ceil(2 * fontScale)}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </>
  );
  return onPress ? (
    <PressTarget
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={styles.row}
    >
      {content}
    </PressTarget>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 60, paddingVertical: 13 },
  text: { flex: 1, marginLeft: 12, marginRight: 8 },
  trailing: { alignItems: 'flex-end', gap: 1 },
});
