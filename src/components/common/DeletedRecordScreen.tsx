import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { PillButton } from './PillButton';
import { ScrollScreen } from './ScrollScreen';

/** Replaces a screen whose account or bill was deleted, usually on another device. */
export function DeletedRecordScreen({ recordType }: { recordType: 'account' | 'bill' }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollScreen title={t(`common.deleted.${recordType}.screenTitle`)} navigationButton="back">
      <EmptyState
        icon="trash"
        tone="neutral"
        title={t(`common.deleted.${recordType}.title`)}
        message={t('common.deleted.message')}
      >
        <PillButton label={t('common.goBack')} onPress={navigation.goBack} />
      </EmptyState>
    </ScrollScreen>
  );
}
