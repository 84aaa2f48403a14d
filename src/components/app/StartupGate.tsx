import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useDeviceEvents } from '../../hooks/useDeviceEvents';
import { createThemedStyles } from '../../hooks/useTheme';
import { selectStartupStatus } from '../../store/slices/app';
import { startApp } from '../../store/thunks/startup';
import { AppIcon } from './AppIcon';
import { FailureView } from './FailureView';

/** Renders `children` only after the stored data and the passcode have loaded. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const startupStatus = useAppSelector(selectStartupStatus);
  useDeviceEvents();

  useEffect(() => {
    dispatch(startApp());
  }, [dispatch]);

  if (startupStatus === 'ready') {
    return children;
  }
  if (startupStatus === 'idle' || startupStatus === 'loading') {
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.splash}>
        <AppIcon size={96} />
      </View>
    );
  }
  return <FailureView failure={startupStatus} onRetry={() => dispatch(startApp())} />;
}

const useStyles = createThemedStyles(palette => ({
  splash: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.background,
  },
}));
