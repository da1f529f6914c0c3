import { clampValue } from '@taperline/domain/math';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles, RADIUS, useTheme } from '@/theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. Values outside that range are clamped, and NaN counts as 0. */
  fraction: number;
  color?: string;
}

export function ProgressBar({ label, fraction, color }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const percent = Math.round(clampValue(fraction || 0, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: color ?? colors.brandStroke },
        ]}
      />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  track: { height: 6, borderRadius: RADIUS.round, backgroundColor: colors.cardBorder },
  fill: { height: '100%', borderRadius: RADIUS.round },
}));
