import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { selectUser } from '../../store/selectors/sync';
import { PillButton } from '../common/PillButton';

export function RestoreButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedOut = useAppSelector(selectUser) === null;
  const { backend } = useServices();
  return (
    backend !== null &&
    isSignedOut && (
      <PillButton
        variant="text"
        label={t('accounts.empty.restore')}
        onPress={() => navigation.navigate('SignIn')}
      />
    )
  );
}
