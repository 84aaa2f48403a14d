import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

interface Props {
  title: string;
  message: string;
}

export function SheetHeader({ title, message }: Props): ReactNode {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      <AppText color="onSurfaceVariant">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: 8, marginTop: 4, marginBottom: 8 } });
