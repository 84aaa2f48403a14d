import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CARD_GAP } from '../../constants/metrics';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useDisplay } from '../../hooks/useDisplay';
import { FieldFocusContext, useFocusScrolling } from '../../hooks/useFocusScrolling';
import { ScreenFooter } from './ScreenFooter';
import { ScreenFrame } from './ScreenFrame';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface Props extends ScreenHeaderProps {
  /** The main action. It scrolls with the content in a short window, to leave room for typing. */
  footer?: ReactNode;
  children: ReactNode;
}

export function ScrollScreen({ footer, children, ...headerProps }: Props): ReactNode {
  const isFooterFixed = !useDisplay().isShortWindow && Boolean(footer);
  const contentStyle = useContentStyle(isFooterFixed);
  const { scrollViewRef, contentRef, scrollViewProps, handleFieldFocus } = useFocusScrolling();
  return (
    <ScreenFrame header={<ScreenHeader {...headerProps} />}>
      <ScrollView
        ref={scrollViewRef}
        {...scrollViewProps}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.container}
      >
        <View ref={contentRef} collapsable={false} style={[contentStyle, styles.content]}>
          <FieldFocusContext value={handleFieldFocus}>{children}</FieldFocusContext>
          {!isFooterFixed && footer}
        </View>
      </ScrollView>
      {isFooterFixed && <ScreenFooter>{footer}</ScreenFooter>}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 }, content: { gap: CARD_GAP } });
