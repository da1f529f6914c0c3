import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { CONTROL_HEIGHT, defineStyles, RADIUS, SPACE, useTheme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { getToneColor, type Tone } from './tones';
import { Touchable, type TouchableProps } from './Touchable';

type Appearance = 'brand' | 'surface' | 'outline' | 'ghost';

interface ControlProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

interface ActionButtonProps extends ControlProps {
  variant?: Appearance;
  /** 56 dp high instead of 48, for a screen's main action. */
  isLarge?: boolean;
  /** Has a smaller label and less padding, for the end of a row. */
  isCompact?: boolean;
  isBusy?: boolean;
  /** Shares the width of a row equally. */
  fill?: boolean;
}

function getDefaultTone(variant: Appearance): Tone {
  return variant === 'brand' ? 'onBrand' : 'default';
}

export function Button({
  label,
  icon,
  variant = 'brand',
  tone = getDefaultTone(variant),
  isLarge,
  isCompact,
  isBusy,
  fill,
  onPress,
  style,
  ...props
}: ActionButtonProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const labelVariant = isLarge ? 'section' : 'strong';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        styles[variant],
        isLarge && styles.large,
        isCompact && styles.compact,
        fill && styles.fill,
        style,
      ]}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={getToneColor(colors, tone)} />
      ) : (
        <>
          {icon && <Icon name={icon} tone={tone} />}
          <Text
            variant={isCompact ? 'label' : labelVariant}
            weight={700}
            tone={tone}
            style={styles.label}
          >
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

/** A round button whose `label` is read by screen readers only. */
export function IconButton({
  label,
  icon,
  variant = 'ghost',
  tone = getDefaultTone(variant),
  style,
  ...props
}: ControlProps & { icon: IconName; variant?: Appearance }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.round, styles[variant], style]} {...props}>
      <Icon name={icon} size={24} tone={tone} />
    </Touchable>
  );
}

/** A borderless action in a header or a card, such as "Edit". */
export function TextButton({
  label,
  icon,
  tone = 'brand',
  style,
  ...props
}: ControlProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.text, style]} {...props}>
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <Text variant="strong" weight={600} tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.round,
  },
  round: { alignItems: 'center', borderRadius: RADIUS.round },
  text: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  label: { flexShrink: 1, textAlign: 'center' },
  large: { minHeight: 56 },
  compact: { minWidth: 92, minHeight: 44, paddingHorizontal: SPACE.md },
  fill: { flex: 1, paddingHorizontal: SPACE.sm },
  brand: { backgroundColor: colors.brand },
  surface: { backgroundColor: colors.input },
  outline: { borderWidth: 1, borderColor: colors.inputBorder },
  ghost: {},
}));
