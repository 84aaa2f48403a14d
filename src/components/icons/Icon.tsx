import type { ReactNode } from 'react';
import type { ColorName } from '../../constants/colors';
import { usePalette } from '../../hooks/useTheme';
import * as glyphs from './glyphs';

export type IconName = keyof typeof glyphs;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

export function Icon({
  name,
  size = 22,
  color = 'onSurface',
  strokeWidth = 1.75,
}: Props): ReactNode {
  const palette = usePalette();
  const Glyph = glyphs[name];
  return <Glyph size={size} color={palette[color]} strokeWidth={strokeWidth} />;
}
