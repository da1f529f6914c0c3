import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Icon, Text, type IconName } from '@/components/common';
import { SPACE, useTheme } from '@/theme';
import { FieldFrame, useInputStyles, type FieldFrameProps } from './FieldFrame';

export interface TextBoxProps
  extends FieldFrameProps, Omit<TextInputProps, 'style' | 'onBlur' | 'onFocus'> {
  icon?: IconName;
  unit?: string;
  onBlur?: () => void;
}

/** A text input that is not bound to a form, such as a search box. */
export function TextBox({
  label,
  isLabelHidden,
  hint,
  error,
  fill,
  icon,
  unit,
  onBlur,
  ...props
}: TextBoxProps): ReactNode {
  const { colors, scheme } = useTheme();
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldFrame label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} fill={fill}>
      <View
        style={[inputStyles.box, isFocused && inputStyles.focused, !!error && inputStyles.invalid]}
      >
        {icon && <Icon name={icon} tone="secondary" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? unit}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.brand}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={1.6}
          returnKeyType={props.multiline ? 'default' : 'done'}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[inputStyles.text, styles.input, props.multiline && styles.multiline]}
          {...props}
        />
        {unit ? (
          <Text variant="label" tone="secondary">
            {unit}
          </Text>
        ) : null}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // The box shows focus with its border, so the input needs no outline of its own.
  input: {
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: SPACE.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
