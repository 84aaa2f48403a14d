import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner';
import { PillButton } from '../../components/common/PillButton';
import { ScreenIntro } from '../../components/common/ScreenIntro';
import { ScrollScreen } from '../../components/common/ScrollScreen';
import { showToast } from '../../components/common/toast';
import { PasswordField } from '../../components/sync/CredentialFields';
import { useBackendRequest } from '../../hooks/sync/useBackendRequest';
import { useAppDispatch } from '../../hooks/useAppStore';
import { deleteBackup } from '../../store/sync/user';
import type { ScreenProps } from '../../types/navigation';

export function DeleteBackupScreen({ navigation }: ScreenProps<'DeleteBackup'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { control, handleSubmit } = useForm({ defaultValues: { password: '' } });
  const { isPending, errorCode, runRequest } = useBackendRequest();

  const submitForm = handleSubmit(({ password }) =>
    runRequest(async () => {
      await dispatch(deleteBackup(password));
      showToast({ icon: 'circleCheck', message: t('sync.deleteBackup.success') });
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }),
  );

  return (
    <ScrollScreen
      title={t('sync.deleteBackup.title')}
      navigationButton="back"
      footer={
        <PillButton
          variant="destructive"
          label={t('sync.deleteBackup.button')}
          isLoading={isPending}
          onPress={submitForm}
        />
      }
    >
      <ScreenIntro icon="trash" tone="error" message={t('sync.deleteBackup.intro')} />
      <PasswordField control={control} name="password" />
      {errorCode && (
        <Banner
          tone="error"
          message={
            errorCode === 'invalidCredentials'
              ? t('sync.deleteBackup.incorrect')
              : `${t('sync.deleteBackup.unfinished')} ${t(`sync.errors.${errorCode}`)}`
          }
        />
      )}
    </ScrollScreen>
  );
}
