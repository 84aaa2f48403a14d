import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { KeyboardVisibilityContext } from '../../hooks/useIsKeyboardVisible';
import { selectIsSyncOffline } from '../../store/selectors/sync';
import { selectHasSaveFailed } from '../../store/slices/app';
import { saveState } from '../../store/thunks/persistence';
import { Banner } from './Banner';

/** Shows a failed write, or the offline state unless the keyboard needs the room. */
export function StatusBanners(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasSaveFailed = useAppSelector(selectHasSaveFailed);
  const isSyncOffline = useAppSelector(selectIsSyncOffline);
  const isKeyboardVisible = useContext(KeyboardVisibilityContext);

  if (hasSaveFailed) {
    return (
      <Banner
        tone="error"
        message={t('common.saveFailed')}
        action={{ label: t('common.tryAgain'), onPress: () => dispatch(saveState()) }}
        style={styles.banner}
      />
    );
  }
  return (
    isSyncOffline &&
    !isKeyboardVisible && (
      <Banner tone="warning" icon="cloudOff" message={t('sync.offline')} style={styles.banner} />
    )
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: 6 } });
