import type { GoalRating, PlanVerdict } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, IconDisc, Row, Text, type IconName, type Tone } from '@/components/common';
import { describeVerdict } from './verdictText';

const RATING_APPEARANCES: Record<GoalRating, { name: IconName; tone: Tone }> = {
  realistic: { name: 'checkmark', tone: 'success' },
  stretch: { name: 'trending-up', tone: 'warning' },
  out_of_reach: { name: 'alert', tone: 'error' },
};

interface VerdictCardProps {
  verdict: PlanVerdict | null;
  goalTimeSec: number | null | undefined;
  /** Shown between the headline and the reasons. */
  children?: ReactNode;
}

function SentenceList({
  title,
  sentences,
}: {
  title?: string;
  sentences: readonly string[];
}): ReactNode {
  if (sentences.length === 0) return null;
  return (
    <Column gap="xs">
      {title && <Text variant="label">{title}</Text>}
      {sentences.map((sentence) => (
        <Text key={sentence} variant="caption" tone="secondary">
          {sentence}
        </Text>
      ))}
    </Column>
  );
}

export function VerdictCard({ verdict, goalTimeSec, children }: VerdictCardProps): ReactNode {
  const { t } = useTranslation();
  if (!verdict) return <Card>{children}</Card>;
  const { headline, reasons, remedies } = describeVerdict(verdict, goalTimeSec, t);
  const isRealistic = verdict.rating === 'realistic';
  return (
    <Card>
      <Row gap="md" align="center">
        <IconDisc size={44} {...RATING_APPEARANCES[verdict.rating]} />
        <Column fill>
          <Text variant="title" role="heading">
            {headline}
          </Text>
          <Text variant="caption" tone="secondary">
            {t(`plan.verdict.summaries.${verdict.rating}`)}
          </Text>
        </Column>
      </Row>
      {children}
      <SentenceList title={isRealistic ? undefined : t('plan.verdict.why')} sentences={reasons} />
      <SentenceList title={t('plan.verdict.whatWouldChangeIt')} sentences={remedies} />
    </Card>
  );
}
