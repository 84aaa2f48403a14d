import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner';
import { EmptyState } from '../../components/common/EmptyState';
import { PillButton } from '../../components/common/PillButton';
import { ScreenIntro } from '../../components/common/ScreenIntro';
import { ScrollScreen } from '../../components/common/ScrollScreen';
import { EmailField } from '../../components/sync/CredentialFields';
import { useBackendRequest } from '../../hooks/sync/useBackendRequest';
import { useAppDispatch } from '../../hooks/useAppStore';
import { sendPasswordReset } from '../../store/sync/user';
import type { ScreenProps } from '../../types/navigation';

export function PasswordResetScreen({
  navigation,
  route,
}: ScreenProps<'PasswordReset'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { control, handleSubmit } = useForm({ defaultValues: { email: route.params.email } });
  const { isPending, errorCode, runRequest } = useBackendRequest();
  const [recipient, setRecipient] = useState<string | null>(null);

  const submitForm = handleSubmit(({ email }) =>
    runRequest(async () => {
      await dispatch(sendPasswordReset(email.trim()));
      setRecipient(email.trim());
    }),
  );

  if (recipient !== null) {
    return (
      <ScrollScreen title={t('sync.reset.title')} navigationButton="back">
        <EmptyState
          icon="mailCheck"
          title={t('sync.reset.sentTitle')}
          message={t('sync.reset.sentMessage', { email: recipient })}
        >
          <PillButton label={t('sync.reset.backToSignIn')} onPress={navigation.goBack} />
        </EmptyState>
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      title={t('sync.reset.title')}
      navigationButton="back"
      footer={
        <PillButton label={t('sync.reset.submit')} isLoading={isPending} onPress={submitForm} />
      }
    >
      <ScreenIntro icon="keyRound" message={t('sync.reset.intro')} />
      <EmailField
        control={control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
      {errorCode && (
        <Banner
          tone="error"
          message={t(
            errorCode === 'invalidCredentials'
              ? 'sync.reset.unknownEmail'
              : `sync.errors.${errorCode}`,
          )}
        />
      )}
    </ScrollScreen>
  );
}
