import { sum } from 'd3-array';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles } from '@/theme';

interface ShareBarProps {
  /** The accessible name. It should state each share. */
  label: string;
  shares: readonly { value: number; color: string }[];
  height?: number;
}

/** A horizontal bar divided in proportion to `shares`. It is an empty track when all are 0. */
export function ShareBar({ label, shares, height = 14 }: ShareBarProps): ReactNode {
  const styles = useStyles();
  const total = sum(shares, ({ value }) => value);
  return (
    <View accessible role="img" aria-label={label} style={[styles.bar, { height }]}>
      {total === 0 && <View style={[styles.segment, styles.track]} />}
      {shares
        .filter(({ value }) => value > 0)
        .map(({ value, color }, index) => (
          <View
            key={index}
            style={[styles.segment, { flexGrow: (100 * value) / total, backgroundColor: color }]}
          />
        ))}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  bar: { flexDirection: 'row', gap: 2 },
  segment: { minWidth: 2, borderRadius: 4 },
  track: { flexGrow: 1, backgroundColor: colors.track },
}));
