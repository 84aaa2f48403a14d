import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../common/AppText';
import { Icon } from '../icons/Icon';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  return (
    message !== undefined && (
      <View style={styles.error}>
        <Icon name="circleAlert" size={16} color="error" />
        <AppText variant="secondary" color="error" style={styles.errorText}>
          {message}
        </AppText>
      </View>
    )
  );
}

interface Props {
  label: string;
  errorMessage?: string;
  ref?: Ref<View>;
  children: ReactNode;
}

/** A label above a field or card, with the error message below it. */
export function LabeledGroup({ label, errorMessage, ref, children }: Props): ReactNode {
  return (
    <View ref={ref} collapsable={false} style={styles.group}>
      <AppText variant="label" color="onSurfaceVariant" style={styles.label}>
        {label}
      </AppText>
      {children}
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6, marginTop: 4 },
  label: { paddingLeft: 4 },
  error: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 4 },
  errorText: { flex: 1 },
});
