import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { SPACE } from '@/theme';
import { Icon, IconDisc, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  maxTitleLineCount?: number;
  /** A string is shown as a muted second line. */
  hint?: ReactNode;
  /** Muted text before the chevron. */
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. `false` only removes it. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  maxTitleLineCount,
  hint,
  value,
  icon,
  leading,
  trailing,
  isDestructive,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && <IconDisc name={icon} tone={isDestructive ? 'error' : 'brand'} />}
      {leading}
      {/* Without a hint, a value that does not fit beside the title wraps below it. */}
      <Row fill wrap={!hint} justify="space-between" style={styles.text}>
        <Column fill={Boolean(hint)} style={styles.title}>
          <Text
            variant="strong"
            tone={isDestructive ? 'error' : 'default'}
            numberOfLines={maxTitleLineCount}
          >
            {title}
          </Text>
          {typeof hint === 'string' ? (
            <Text variant="caption" tone="secondary">
              {hint}
            </Text>
          ) : (
            hint
          )}
        </Column>
        {value ? (
          <Text variant="caption" tone="secondary" style={Boolean(hint) && styles.value}>
            {value}
          </Text>
        ) : null}
      </Row>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} tone="muted" />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'hint' | 'icon'> {
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, disabled, onChange, ...row }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          accessibilityLabel={row.title}
          value={value}
          disabled={disabled}
          onValueChange={onChange}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 52,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  text: { columnGap: SPACE.md },
  title: { flexShrink: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
