import { useState, type ReactNode } from 'react';
import { Icon, Text, Touchable, type IconName } from '../common';
import { useInputStyles } from './FieldFrame';

/** A narrower button omits its chevron, and then its icon, to leave room for its value. */
const MIN_WIDTH_WITH_ICON_AND_CHEVRON = 170;
const MIN_WIDTH_WITH_ICON = 150;
const MIN_WIDTH_WITH_CHEVRON = 122;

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
  const [width, setWidth] = useState(Infinity);
  const hasIcon = icon && width >= MIN_WIDTH_WITH_ICON;
  const hasChevron = width >= (icon ? MIN_WIDTH_WITH_ICON_AND_CHEVRON : MIN_WIDTH_WITH_CHEVRON);
  const text = valueText ?? placeholder;
  return (
    <Touchable
      aria-label={`${label}, ${text}`}
      onPress={onPress}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width || Infinity)}
      style={[styles.box, isInvalid && styles.invalid]}
    >
      {hasIcon && <Icon name={icon} size={18} tone="secondary" />}
      <Text numberOfLines={1} style={[styles.text, valueText === undefined && styles.placeholder]}>
        {text}
      </Text>
      {hasChevron && <Icon name="chevron-down" size={16} tone="secondary" />}
    </Touchable>
  );
}
