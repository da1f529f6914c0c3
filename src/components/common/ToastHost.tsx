import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissToast, useToasts } from '@/stores/toasts';
import { defineStyles, RADIUS, SPACE } from '@/theme';
import { TextButton } from './Button';
import { playOutcomeHaptic } from './haptics';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

const TOAST_DURATION_MS = 3000;
const ACTION_TOAST_DURATION_MS = 6000;
const ICONS_BY_TONE = { success: 'checkmark-circle', error: 'alert-circle' } as const;

/** Shows the current toast. Touches pass through it, except on its action. */
export function ToastHost(): ReactNode {
  const toast = useToasts((state) => state.current);
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    if (toast.tone) playOutcomeHaptic(toast.tone);
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      dismissToast,
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, tone, action } = toast;

  function runAction(): void {
    dismissToast();
    action?.onPress();
  }

  return (
    <Row gap="sm" role="status" style={[styles.toast, { top: insets.top + SPACE.xs }]}>
      <Row gap="sm" fill style={styles.content}>
        {tone && <Icon name={ICONS_BY_TONE[tone]} tone={tone} />}
        <Text variant="label" style={styles.message}>
          {message}
        </Text>
      </Row>
      {action && <TextButton label={action.label} onPress={runAction} />}
    </Row>
  );
}

const useStyles = defineStyles((colors) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    width: '90%',
    maxWidth: 520,
    paddingHorizontal: SPACE.lg,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.input,
    backgroundColor: colors.card,
    pointerEvents: 'box-none',
  },
  content: { minHeight: 52, paddingVertical: SPACE.sm, pointerEvents: 'none' },
  message: { flex: 1 },
}));
