import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/theme';

export function Logo({ width, color }: { width: number; color?: string }): ReactNode {
  const { colors } = useTheme();
  const fill = color ?? colors.brand;
  return (
    <Svg width={width} height={width * 0.66} viewBox="0 0 100 66">
      <Path
        d="M6 59L22 33L31 42L52 7"
        fill="none"
        stroke={fill}
        strokeWidth={11}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M57.2 5.2C65 29 75 52 100 64.5C70 60 56 35 46.8 8.8Z" fill={fill} />
    </Svg>
  );
}
