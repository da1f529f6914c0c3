import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/theme';
import { Button } from './Button';
import { IconDisc, type IconName } from './Icon';
import type { Action } from './Notice';
import { Column } from './Stack';
import { Text } from './Text';
import type { Tone } from './tones';

interface StatusMessageProps {
  icon: IconName;
  tone?: Tone;
  title?: string;
  message: string;
  action?: Action;
}

/** Replaces absent content: an icon, one sentence and what to do next. */
export function StatusMessage({
  icon,
  tone,
  title,
  message,
  action,
}: StatusMessageProps): ReactNode {
  return (
    <Column gap="md" align="center" style={styles.container}>
      <IconDisc name={icon} size={64} tone={tone} />
      {title ? (
        <Text variant="title" align="center" role="heading">
          {title}
        </Text>
      ) : null}
      <Text tone="secondary" align="center">
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </Column>
  );
}

export function FailureMessage({
  message,
  onRetry,
}: {
  message?: string;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusMessage
      icon="alert-circle-outline"
      tone="error"
      message={message ?? t('common.errors.load')}
      action={{ label: t('common.actions.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACE.xxl, paddingHorizontal: SPACE.lg },
  action: { marginTop: SPACE.xs, paddingHorizontal: SPACE.xxl },
});
