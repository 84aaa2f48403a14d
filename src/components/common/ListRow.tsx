import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_GRID_FONT_SCALE } from '../../constants/textStyles';
import { useDisplay } from '../../hooks/useDisplay';
import { Icon } from '../icons/Icon';
import { AppText } from './AppText';
import { PressTarget } from './PressTarget';

interface Props {
  leading: ReactNode;
  title: string;
  subtitle?: string;
  /** Defaults to a chevron when the row has `onPress`. Large text moves it under the title. */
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
  trailing,
  accessibilityLabel = subtitle ? `${title}, ${subtitle}` : title,
  isDisabled,
  onLongPress,
}: Props): ReactNode {
  const { fontScale } = useDisplay();
  const chevron = onPress && <Icon name="chevronRight" size={18} color="onSurfaceVariant" />;
  const isStacked = Boolean(trailing) && fontScale > MAX_GRID_FONT_SCALE;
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
        {isStacked && <View style={styles.stackedTrailing}>{trailing}</View>}
      </View>
      {!isStacked && (
        <View style={styles.trailing}>{trailing === undefined ? chevron : trailing}</View>
      )}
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
  stackedTrailing: { alignItems: 'flex-start', gap: 2, marginTop: 10 },
});
