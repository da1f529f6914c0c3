import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { applyOpacity, RADIUS, SPACE, useTheme } from '@/theme';
import { TextButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { getToneColor } from './tones';

export interface Action {
  label: string;
  onPress: () => void;
}

const ICONS_BY_TONE = {
  secondary: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
} as const;

interface NoticeProps {
  message: string;
  tone?: keyof typeof ICONS_BY_TONE;
  icon?: IconName;
  action?: Action;
}

/** A message inside a page: a hint, a warning or a failure. */
export function Notice({ message, tone = 'secondary', icon, action }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = applyOpacity(getToneColor(colors, tone), 0.1);
  return (
    <Row
      gap="sm"
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor }]}
    >
      <Icon name={icon ?? ICONS_BY_TONE[tone]} tone={tone} />
      <Text variant="caption" style={styles.message}>
        {message}
      </Text>
      {action && <TextButton {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACE.md, borderRadius: RADIUS.input },
  message: { flex: 1, paddingVertical: SPACE.md },
});
