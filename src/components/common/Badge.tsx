import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { applyOpacity, RADIUS, SPACE, useTheme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { getToneColor, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  /** Tints the badge with a phase or sport colour, which is too light for the label itself. */
  tint?: string;
  icon?: IconName;
}

export function Badge({ label, tone = 'default', tint, icon }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const color = tint ?? getToneColor(colors, tone);
  const backgroundColor = applyOpacity(color, tint ? 0.2 : 0.1);
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="micro" weight={700} tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs, borderRadius: RADIUS.badge },
});
