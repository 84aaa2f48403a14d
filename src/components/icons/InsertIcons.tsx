import type { LucideProps } from 'lucide-react-native';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

function StrokeIcon({ path, size, color, strokeWidth }: LucideProps & { path: string }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path d={path} fill="none" stroke={color} strokeWidth={strokeWidth} strokeLinecap="round" />
    </Svg>
  );
}

export function InsertAboveIcon(props: LucideProps): ReactNode {
  return <StrokeIcon {...props} path="M3 6h8M18 3v6M15 6h6M3 13h18M3 20h18" />;
}

export function InsertBelowIcon(props: LucideProps): ReactNode {
  return <StrokeIcon {...props} path="M3 4h18M3 11h18M3 18h8M18 15v6M15 18h6" />;
}
