import { PHASES, type Phase } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { Rect } from 'react-native-svg';

/** The shape of a typical plan: each week's volume, as a percentage of the biggest week's. */
export const SEASON_VOLUME_PERCENTS: Record<Phase, readonly number[]> = {
  base: [38, 44, 51, 31, 55, 60, 65, 39, 68],
  build: [73, 79, 50, 84, 90, 58],
  peak: [95, 100, 93],
  taper: [56, 20],
};

const WEEKS = PHASES.flatMap((phase) =>
  SEASON_VOLUME_PERCENTS[phase].map((percent) => ({ phase, percent })),
);

interface SeasonIllustrationProps {
  width: number;
  height: number;
  phaseColors: Record<Phase, string>;
}

/** Decorative bars of a plan's weeks, to place inside an `Svg`. */
export function SeasonIllustration({
  width,
  height,
  phaseColors,
}: SeasonIllustrationProps): ReactNode {
  const pitch = width / WEEKS.length;
  const barWidth = pitch * 0.68;
  return WEEKS.map(({ phase, percent }, index) => {
    const barHeight = (height * percent) / 100;
    const bar = {
      x: index * pitch,
      y: height - barHeight,
      width: barWidth,
      height: barHeight,
      rx: barWidth / 2,
    };
    return <Rect key={index} {...bar} fill={phaseColors[phase]} />;
  });
}
