import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { defineStyles, RADIUS } from '@/theme';
import { IconButton } from './Button';
import { Row } from './Stack';

interface StepperProps {
  /** Names the value in the buttons' accessibility labels. */
  label: string;
  /** A button without a handler is disabled. */
  onDecrease?: () => void;
  onIncrease?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Stepper({
  label,
  onDecrease,
  onIncrease,
  style,
  children,
}: StepperProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row justify="space-between" style={[styles.frame, style]}>
      <IconButton
        icon="remove"
        label={t('common.actions.decrease', { name: label })}
        disabled={!onDecrease}
        onPress={onDecrease}
      />
      {children}
      <IconButton
        icon="add"
        label={t('common.actions.increase', { name: label })}
        disabled={!onIncrease}
        onPress={onIncrease}
      />
    </Row>
  );
}

const useStyles = defineStyles((colors) => ({
  frame: {
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.input,
    backgroundColor: colors.card,
  },
}));
