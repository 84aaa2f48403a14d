import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useContentStyle } from '../../hooks/useContentStyle';
import { usePalette } from '../../hooks/useTheme';
import type { StartupFailure } from '../../store/slices/app';
import { EmptyState } from '../common/EmptyState';
import { PillButton } from '../common/PillButton';

interface Props {
  failure: StartupFailure | 'unreadablePasscode' | 'renderError';
  onRetry: () => void;
}

export function FailureView({ failure, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <ScrollView
      style={{ backgroundColor: usePalette().background }}
      contentContainerStyle={[
        useContentStyle(),
        { paddingTop: top, marginLeft: left, marginRight: right },
      ]}
    >
      <EmptyState
        icon="triangleAlert"
        tone="warning"
        title={t(`common.failures.${failure}.title`)}
        message={t(`common.failures.${failure}.message`)}
      >
        <PillButton label={t('common.tryAgain')} onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}
