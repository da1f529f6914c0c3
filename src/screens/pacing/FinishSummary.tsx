import type { RacePrediction } from '@taperline/domain/pacing';
import { formatClockTime } from '@taperline/domain/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Figure, Row, Text } from '@/components/common';
import { MarginBadge } from '@/components/races';

export function FinishSummary({ prediction }: { prediction: RacePrediction }): ReactNode {
  const { t } = useTranslation();
  const { finishSec, halfwaySec, goalMarginSec, legs } = prediction;
  const title = t('pacing.finish.title');
  const finishTime = formatClockTime(finishSec);
  return (
    <Column>
      <Row wrap gap="xs" justify="space-between">
        <Text variant="eyebrow" tone="muted" role="heading">
          {title}
        </Text>
        {legs.length === 1 && (
          <Text variant="caption" tone="secondary">
            {t('pacing.finish.halfway', { time: formatClockTime(halfwaySec) })}
          </Text>
        )}
      </Row>
      <Row wrap gap="xs" justify="space-between">
        <Column accessible role="status" aria-live="polite" aria-label={`${title}, ${finishTime}`}>
          <Figure variant="hero" value={finishTime} />
        </Column>
        {goalMarginSec !== null && <MarginBadge reference="goal" marginSec={goalMarginSec} />}
      </Row>
    </Column>
  );
}
