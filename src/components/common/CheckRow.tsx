import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/theme';
import { playLightHaptic } from './haptics';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import type { Tone } from './tones';
import { Touchable } from './Touchable';

interface CheckRowProps {
  title: string;
  titleTone?: Tone;
  hint?: string;
  isChecked: boolean;
  disabled?: boolean;
  onChange: (isChecked: boolean) => void;
  /** A separate control at the end of the row. */
  children?: ReactNode;
}

export function CheckRow({
  title,
  titleTone,
  hint,
  isChecked,
  disabled,
  onChange,
  children,
}: CheckRowProps): ReactNode {
  function handlePress(): void {
    playLightHaptic();
    onChange(!isChecked);
  }

  return (
    <Row style={{ paddingRight: children ? SPACE.xs : SPACE.md }}>
      <Touchable
        role="checkbox"
        aria-label={title}
        aria-checked={isChecked}
        accessibilityHint={hint}
        disabled={disabled}
        onPress={handlePress}
        style={styles.checkbox}
      >
        <Icon
          name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          tone={isChecked ? 'success' : 'muted'}
        />
        <Column fill>
          <Text weight={600} tone={titleTone}>
            {title}
          </Text>
          {hint ? (
            <Text variant="caption" tone="secondary">
              {hint}
            </Text>
          ) : null}
        </Column>
      </Touchable>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
});
