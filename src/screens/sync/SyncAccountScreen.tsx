import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner';
import { ListCard } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { ScreenIntro } from '../../components/common/ScreenIntro';
import { ScrollScreen } from '../../components/common/ScrollScreen';
import { BackupStatusRow } from '../../components/sync/BackupStatusRow';
import { OwnerConflict } from '../../components/sync/OwnerConflict';
import { useBackendRequest } from '../../hooks/sync/useBackendRequest';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useConfirmation } from '../../hooks/usePrompt';
import { selectBackupStatus, selectUnsyncedCount, selectUser } from '../../store/selectors/sync';
import { signOutUser } from '../../store/sync/user';
import type { ScreenProps } from '../../types/navigation';
import { useIsFocused } from '@react-navigation/native';

export function SyncAccountScreen({ navigation }: ScreenProps<'SyncAccount'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const askConfirmation = useConfirmation();
  const isFocused = useIsFocused();
  const email = useAppSelector(selectUser)?.email ?? '';
  const status = useAppSelector(selectBackupStatus);
  const unsyncedCount = useAppSelector(selectUnsyncedCount);
  const { errorCode, runRequest } = useBackendRequest();
  const signOut = (): Promise<void> => runRequest(() => dispatch(signOutUser()));

  useEffect(() => {
    if (status === 'signedOut' && isFocused) {
      navigation.goBack();
    }
  }, [isFocused, navigation, status]);

  async function requestSignOut(): Promise<void> {
    const isConfirmed = await askConfirmation({
      icon: 'logOut',
      tone: unsyncedCount > 0 ? 'warning' : 'primary',
      title: t('sync.signOut.title'),
      message: t('sync.signOut.message', { count: unsyncedCount }),
      confirmLabel: t('sync.signOut.button'),
    });
    if (isConfirmed) {
      signOut();
    }
  }

  return (
    <ScrollScreen title={t('sync.title')} navigationButton="back">
      {errorCode && <Banner tone="error" message={t(`sync.errors.${errorCode}`)} />}
      {status === 'otherUser' ? (
        <OwnerConflict email={email} onCancel={signOut} />
      ) : (
        <>
          <ScreenIntro icon="user" message={t('sync.signedIn', { email })} />
          <ListCard>
            <BackupStatusRow />
          </ListCard>
          <ListCard>
            <ListRow
              leading={<IconTile icon="logOut" />}
              title={t('sync.signOut.button')}
              subtitle={t('sync.signOut.detail')}
              onPress={requestSignOut}
            />
            <ListRow
              leading={<IconTile icon="trash" tone="error" />}
              title={t('sync.deleteBackup.button')}
              subtitle={t('sync.deleteBackup.detail')}
              onPress={() => navigation.navigate('DeleteBackup')}
            />
          </ListCard>
        </>
      )}
    </ScrollScreen>
  );
}
