import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../hooks/useTheme';

interface Props {
  size: number;
  /** Draws only the translucent outline, for the hero card. */
  isWatermark?: boolean;
}

export function Logo({ size, isWatermark = false }: Props): ReactNode {
  const palette = usePalette();
  return (
    <Svg width={size} height={size} viewBox="8 8 48 48">
      <Path
        d="M8 56V34C8 19.6 19.6 8 34 8h22v22c0 14.4-11.6 26-26 26z"
        fill={isWatermark ? palette.heroOverlay : palette.accent}
      />
      {!isWatermark && (
        <Path
          d="M21 34l7.5 7.5L45 22"
          fill="none"
          stroke={palette.hero}
          strokeWidth={5.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}
