import type { ReactNode } from 'react';
import { Icon, Text, Touchable, type IconName } from '../common';
import { useInputStyles } from './FieldFrame';

interface PickerButtonProps {
  label: string;
  valueText: string | undefined;
  placeholder: string;
  icon?: IconName;
  isInvalid?: boolean;
  onPress: () => void;
}

/** A control that looks like an input and opens a picker. */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon,
  isInvalid,
  onPress,
}: PickerButtonProps): ReactNode {
  const styles = useInputStyles();
  const text = valueText ?? placeholder;
  return (
    <Touchable
      aria-label={`${label}, ${text}`}
      onPress={onPress}
      style={[styles.box, isInvalid && styles.invalid]}
    >
      {icon && <Icon name={icon} size={18} tone="secondary" />}
      <Text numberOfLines={1} style={[styles.text, valueText === undefined && styles.placeholder]}>
        {text}
      </Text>
      <Icon name="chevron-down" size={16} tone="secondary" />
    </Touchable>
  );
}
