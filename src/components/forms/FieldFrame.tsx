import type { ReactNode } from 'react';
import { CONTROL_HEIGHT, defineStyles, FONT_FAMILIES, RADIUS, SPACE } from '@/theme';
import { Column, Text } from '../common';
import { useInvalidFieldRef } from './errorScrolling';
import type { FieldProps } from './useFormField';

export interface FieldFrameProps extends Omit<FieldProps, 'name'> {
  error?: string;
}

/** A field's label above its control, and its error or hint below. */
export function FieldFrame({
  label,
  isLabelHidden,
  hint,
  error,
  fill,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactNode {
  const viewRef = useInvalidFieldRef(Boolean(error));
  return (
    <Column ref={viewRef} collapsable={false} gap="xs" fill={fill}>
      {!isLabelHidden && (
        <Text variant="label" tone="secondary">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text variant="caption" tone="error" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : null}
      {!error && hint ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export const useInputStyles = defineStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.input,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.brandStroke },
  invalid: { borderColor: colors.error },
  text: { flex: 1, minWidth: 0, color: colors.text, fontFamily: FONT_FAMILIES[600], fontSize: 15 },
  placeholder: { color: colors.textMuted },
}));
