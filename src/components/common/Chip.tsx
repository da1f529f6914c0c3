import type { ReactNode } from 'react';
import { defineStyles, RADIUS, SPACE } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  /** For a label that is an abbreviation. */
  accessibilityLabel?: string;
}

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** Omit for a chip that runs an action instead of holding a state. */
  isSelected?: boolean;
  /** Shows only `icon`. Screen readers still read `label`. */
  isLabelHidden?: boolean;
}

export function Chip({ label, icon, isSelected, isLabelHidden, ...props }: ChipProps): ReactNode {
  const styles = useStyles();
  const tone = isSelected ? 'onBrand' : 'default';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={isLabelHidden ? label : undefined}
      {...props}
    >
      <Row gap="xs" justify="center" style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={isLabelHidden ? 20 : 16} tone={tone} />}
        {!isLabelHidden && (
          <Text variant="label" tone={tone}>
            {label}
          </Text>
        )}
      </Row>
    </Touchable>
  );
}

interface ChipGroupProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  selectedValues: readonly Value[];
  isMultiple?: boolean;
  onPress: (value: Value) => void;
}

export function ChipGroup<Value>({
  label,
  options,
  selectedValues,
  isMultiple,
  onPress,
}: ChipGroupProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Row wrap role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role={isMultiple ? 'checkbox' : 'radio'}
          label={option.label}
          aria-label={option.accessibilityLabel}
          icon={option.icon}
          isSelected={selectedValues.includes(option.value)}
          onPress={() => onPress(option.value)}
        />
      ))}
    </Row>
  );
}

const useStyles = defineStyles((colors) => ({
  chip: {
    minHeight: 36,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.round,
    backgroundColor: colors.input,
  },
  selected: { backgroundColor: colors.brand },
  group: { columnGap: SPACE.sm },
}));
