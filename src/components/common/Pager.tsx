import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface Props {
  title: string;
  previousLabel: string;
  nextLabel: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onPage: (direction: -1 | 1) => void;
}

export function Pager({
  title,
  previousLabel,
  nextLabel,
  hasPrevious,
  hasNext,
  onPage,
}: Props): ReactNode {
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevronLeft"
        variant="plain"
        label={previousLabel}
        isDisabled={!hasPrevious}
        onPress={() => onPage(-1)}
      />
      <AppText role="heading" variant="sectionTitle" isCentered style={styles.title}>
        {title}
      </AppText>
      <IconButton
        icon="chevronRight"
        variant="plain"
        label={nextLabel}
        isDisabled={!hasNext}
        onPress={() => onPage(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
