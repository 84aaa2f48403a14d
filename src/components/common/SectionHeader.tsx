import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

interface Props {
  title: string;
  /** A control or figure at the trailing edge. */
  children?: ReactNode;
}

export function SectionHeader({ title, children }: Props): ReactNode {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="sectionTitle">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    alignContent: 'center',
    minHeight: 28,
    marginTop: 5,
    paddingLeft: 4,
  },
});
