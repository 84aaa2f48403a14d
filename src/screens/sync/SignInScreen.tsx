import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner';
import { PillButton } from '../../components/common/PillButton';
import { ScreenIntro } from '../../components/common/ScreenIntro';
import { ScrollScreen } from '../../components/common/ScrollScreen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { showToast } from '../../components/common/toast';
import { EmailField, PasswordField } from '../../components/sync/CredentialFields';
import { useBackendRequest } from '../../hooks/sync/useBackendRequest';
import { useAppDispatch } from '../../hooks/useAppStore';
import { authenticateUser } from '../../store/sync/user';
import type { ScreenProps } from '../../types/navigation';

const METHODS = ['signIn', 'signUp'] as const;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [method, setMethod] = useState<(typeof METHODS)[number]>('signIn');
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const { isPending, errorCode, clearError, runRequest } = useBackendRequest();

  const submitForm = form.handleSubmit(values =>
    runRequest(async () => {
      const email = values.email.trim();
      const ownsLocalData = await dispatch(authenticateUser(method, { ...values, email }));
      if (!navigation.isFocused()) {
        return;
      }
      if (ownsLocalData) {
        showToast({ icon: 'circleCheck', message: t('sync.signedIn', { email }) });
        navigation.goBack();
      } else {
        navigation.replace('SyncAccount');
      }
    }),
  );

  return (
    <ScrollScreen
      title={t('sync.title')}
      navigationButton="back"
      footer={<PillButton label={t(`sync.${method}`)} isLoading={isPending} onPress={submitForm} />}
    >
      <ScreenIntro icon="cloudUpload" message={t('sync.intro')} />
      <SegmentedControl
        label={t('sync.method')}
        values={METHODS}
        selectedValue={method}
        getLabel={value => t(`sync.${value}`)}
        onChange={value => {
          setMethod(value);
          clearError();
          form.clearErrors();
        }}
      />
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        isNewPassword={method === 'signUp'}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      {errorCode && <Banner tone="error" message={t(`sync.errors.${errorCode}`)} />}
      {method === 'signIn' && (
        <PillButton
          variant="text"
          label={t('sync.reset.link')}
          onPress={() => navigation.navigate('PasswordReset', { email: form.getValues('email') })}
        />
      )}
    </ScrollScreen>
  );
}
