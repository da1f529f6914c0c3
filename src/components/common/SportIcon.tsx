import type { ActivitySport } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTheme } from '@/theme';
import { Icon, IconDisc, type IconName } from './Icon';

export const SPORT_ICON_NAMES: Record<ActivitySport, IconName> = {
  swim: 'swim',
  bike: 'bicycle',
  run: 'run',
  strength: 'barbell',
  other: 'pulse',
};

interface SportIconProps {
  sport: ActivitySport;
  size?: number;
  /** Defaults to the sport's colour. */
  color?: string;
}

export function SportIcon({ sport, size, color }: SportIconProps): ReactNode {
  const { colors } = useTheme();
  return <Icon name={SPORT_ICON_NAMES[sport]} size={size} color={color ?? colors.sports[sport]} />;
}

export function SportDisc({ sport, size, color }: SportIconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <IconDisc name={SPORT_ICON_NAMES[sport]} size={size} color={color ?? colors.sports[sport]} />
  );
}
