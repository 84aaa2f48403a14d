import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';
import { Logo } from '../icons/Logo';

export function AppIcon({ size }: { size: number }): ReactNode {
  return (
    <View style={[useStyles().tile, { width: size, height: size, borderRadius: size * 0.28 }]}>
      <Logo size={size * 0.55} />
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: palette.hero },
}));
