import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../common/IconButton';
import { TextField, type TextFieldProps } from '../forms/TextField';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;
const MIN_PASSWORD_LENGTH = 8;

type Props<Values extends FieldValues> = Omit<TextFieldProps<Values>, 'label'>;

export function EmailField<Values extends FieldValues>(props: Props<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      label={t('sync.email')}
      keyboardType="email-address"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      validate={text =>
        EMAIL_PATTERN.test(text.trim()) ? undefined : t('sync.errors.invalidEmail')
      }
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  isNewPassword = false,
  ...props
}: Props<Values> & { isNewPassword?: boolean }): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const lengthRule = t('sync.passwordLength', { minLength: MIN_PASSWORD_LENGTH });

  function validatePassword(text: string): string | undefined {
    if (isNewPassword && text.length < MIN_PASSWORD_LENGTH) {
      return lengthRule;
    }
    return text === '' ? t('sync.passwordRequired') : undefined;
  }

  return (
    <TextField
      {...props}
      label={t('sync.passwordLabel')}
      placeholder={isNewPassword ? lengthRule : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      validate={validatePassword}
      trailing={
        <IconButton
          icon={isVisible ? 'eyeOff' : 'eye'}
          variant="plain"
          color="onSurfaceVariant"
          label={t(isVisible ? 'sync.hidePassword' : 'sync.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
