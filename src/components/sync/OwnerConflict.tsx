import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useConfirmation } from '../../hooks/usePrompt';
import { selectIsOwnerRecreated, selectUnsyncedCount } from '../../store/selectors/sync';
import { selectSyncCheckpoint } from '../../store/slices/syncCheckpoint';
import { replaceLocalData, resumeBackup } from '../../store/sync/user';
import { EmptyState } from '../common/EmptyState';
import { PillButton } from '../common/PillButton';

interface Props {
  email: string;
  onCancel: () => void;
}

/** Shown when the signed-in user is not the owner of the local data. */
export function OwnerConflict({ email, onCancel }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const askConfirmation = useConfirmation();
  const unsyncedCount = useAppSelector(selectUnsyncedCount);
  const ownerEmail = useAppSelector(state => selectSyncCheckpoint(state).userEmail);

  const situation = useAppSelector(selectIsOwnerRecreated) ? 'recreated' : 'conflict';

  async function requestReplacement(): Promise<void> {
    const isConfirmed = await askConfirmation({
      icon: 'trash',
      tone: 'error',
      title: t('sync.conflict.confirmTitle'),
      message: t(`sync.${situation}.confirmMessage`, { count: unsyncedCount, ownerEmail }),
      confirmLabel: t('sync.conflict.confirm'),
    });
    if (isConfirmed) {
      navigation.goBack();
      dispatch(replaceLocalData());
    }
  }

  return (
    <EmptyState
      icon="users"
      tone="warning"
      title={t(`sync.${situation}.title`)}
      message={t(`sync.${situation}.message`, { ownerEmail, email })}
    >
      {situation === 'recreated' && (
        <PillButton label={t('sync.recreated.resume')} onPress={() => dispatch(resumeBackup())} />
      )}
      <PillButton
        variant="destructive"
        label={t('sync.conflict.replace')}
        onPress={requestReplacement}
      />
      <PillButton variant="text" label={t('sync.conflict.cancel')} onPress={onCancel} />
    </EmptyState>
  );
}
