import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { applyOpacity, RADIUS, useTheme } from '@/theme';
import { Column } from './Stack';
import { getToneColor, type Tone } from './tones';

/** Glyphs that Ionicons lacks, on a 24 × 24 grid. */
const SPORT_GLYPHS = {
  run: {
    head: { cx: 16, cy: 4 },
    body: 'M6.5 10.2L9 7.6L13.6 8.4L16 12L19.8 12.4M13.4 8.6L10.6 14L14.4 17L13.2 21.8M10.6 14L8.4 17.6L3.8 17.8',
  },
  swim: {
    head: { cx: 18, cy: 9.5 },
    body: 'M4.5 14L11.5 10.5M14 14L9 7L14 4.5M2 19q2.5-2.4 5 0t5 0t5 0t5 0',
  },
};

export type IconName = IoniconsIconName | keyof typeof SPORT_GLYPHS;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ name, size = 20, tone = 'default', color }: IconProps): ReactNode {
  const { colors } = useTheme();
  const fill = color ?? getToneColor(colors, tone);
  return (
    <View aria-hidden>
      {name === 'run' || name === 'swim' ? (
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Circle {...SPORT_GLYPHS[name].head} r={2.3} fill={fill} />
          <Path
            d={SPORT_GLYPHS[name].body}
            fill="none"
            stroke={fill}
            strokeWidth={2.2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Ionicons name={name} size={size} color={fill} />
      )}
    </View>
  );
}

/** An icon in a circle tinted with its colour. `size` is the circle's diameter. */
export function IconDisc({ name, size = 36, tone = 'brand', color }: IconProps): ReactNode {
  const { colors } = useTheme();
  const fill = color ?? getToneColor(colors, tone);
  const backgroundColor = applyOpacity(fill, 0.13);
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: RADIUS.round, backgroundColor }}
    >
      <Icon name={name} size={Math.round(size * 0.55)} color={fill} />
    </Column>
  );
}
