import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/useAppStore';
import { BehindLockContext } from '../../hooks/useIsBehindLock';
import { createThemedStyles } from '../../hooks/useTheme';
import { selectAppState } from '../../store/slices/app';
import { selectHasPasscode, selectLockStatus } from '../../store/slices/lock';
import { LockScreen } from '../passcode/LockScreen';
import { SheetProvider } from './SheetProvider';

/** Hides `children` while the app is locked. They stay mounted, so unsaved text survives. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const isLocked = useAppSelector(selectLockStatus) !== 'unlocked';
  // iOS can suspend the app before the lock renders, so the content hides one state earlier.
  const isLeaving = useAppSelector(
    state => selectHasPasscode(state) && selectAppState(state) !== 'active',
  );
  const isHidden = isLocked || isLeaving;

  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
    }
  }, [isLocked]);

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isHidden}
        style={[styles.content, isHidden && styles.hidden]}
      >
        <BehindLockContext value={isLocked}>{children}</BehindLockContext>
      </View>
      {isHidden && (
        <View style={styles.cover}>
          {isLocked && (
            <SheetProvider>
              <LockScreen />
            </SheetProvider>
          )}
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(palette => ({
  content: { flex: 1, backgroundColor: palette.background },
  hidden: { opacity: 0, pointerEvents: 'none' },
  cover: { ...StyleSheet.absoluteFill, backgroundColor: palette.hero },
}));
