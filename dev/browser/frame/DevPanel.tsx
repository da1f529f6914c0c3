import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Card, Logo, Row, SegmentedControl, Text } from '@/components/common';
import { formatInstant } from '@/i18n/dates';
import { SPACE } from '@/theme';
import type { PurchaseOutcome } from '../../common/localBilling';
import { useScheduledReminders } from '../adapters/reminders';
import { readPurchaseOutcome, writePurchaseOutcome } from '../settings';
import { DemoLoginsCard, LatestCodeCard } from './accountCards';

const queryClient = new QueryClient();

const OUTCOME_OPTIONS: { value: PurchaseOutcome; label: string }[] = [
  { value: 'approve', label: 'Approves' },
  { value: 'refuse', label: 'Refuses' },
  { value: 'fail', label: 'Fails' },
];

function StoreCard(): ReactNode {
  const [outcome, setOutcome] = useState(readPurchaseOutcome);

  function selectOutcome(nextOutcome: PurchaseOutcome): void {
    writePurchaseOutcome(nextOutcome);
    setOutcome(nextOutcome);
  }

  return (
    <Card>
      <Text variant="eyebrow" tone="secondary">
        Test store
      </Text>
      <SegmentedControl
        label="Test store"
        variant="choice"
        options={OUTCOME_OPTIONS}
        value={outcome}
        onChange={selectOutcome}
      />
    </Card>
  );
}

function RemindersCard(): ReactNode {
  const reminders = useScheduledReminders((state) => state.reminders);
  if (reminders.length === 0) return null;
  return (
    <Card>
      <Text variant="eyebrow" tone="secondary">
        Scheduled reminders
      </Text>
      {reminders.map(({ id, title, dueAt }) => (
        <Text key={id} variant="caption">
          {formatInstant(dueAt)} · {title}
        </Text>
      ))}
    </Card>
  );
}

export function DevPanel(): ReactNode {
  return (
    <QueryClientProvider client={queryClient}>
      <ScrollView
        role="complementary"
        aria-label="Development tools"
        style={styles.panel}
        contentContainerStyle={styles.content}
      >
        <Row gap="sm">
          <Logo width={32} />
          <Text variant="title">Development</Text>
        </Row>
        <LatestCodeCard />
        <DemoLoginsCard />
        <StoreCard />
        <RemindersCard />
      </ScrollView>
    </QueryClientProvider>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, width: 310, maxHeight: '100%' },
  content: { gap: SPACE.md },
});
