import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Row, Text, TextButton } from '@/components/common';
import { SPACE } from '@/theme';

interface SectionCardProps {
  title: string;
  count: string;
  /** The accessible name of the "Add" button. */
  addLabel: string;
  onAdd: () => void;
  /** A second control in the header. */
  action?: ReactNode;
  /** Shown above `children` when the section has no entries. */
  emptyMessage: string | false;
  children: ReactNode;
}

export function SectionCard({
  title,
  count,
  addLabel,
  onAdd,
  action,
  emptyMessage,
  children,
}: SectionCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card isFlush style={styles.card}>
      <Row gap="sm" style={styles.header}>
        <Row fill wrap align="baseline" style={styles.title}>
          <Text variant="section" weight={700} role="heading">
            {title}
          </Text>
          {!emptyMessage && (
            <Text variant="caption" tone="secondary">
              {count}
            </Text>
          )}
        </Row>
        {action}
        <TextButton
          icon="add"
          label={t('common.actions.add')}
          aria-label={addLabel}
          onPress={onAdd}
        />
      </Row>
      {emptyMessage ? (
        <Text tone="secondary" style={styles.emptyMessage}>
          {emptyMessage}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.xs },
  header: { paddingHorizontal: SPACE.lg },
  title: { columnGap: SPACE.sm },
  emptyMessage: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
