import type { RacePrediction } from '@taperline/domain/pacing';
import { formatClockTime } from '@taperline/domain/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Column, Figure, Row, Text } from '@/components/common';

function GoalBadge({ marginSec }: { marginSec: number }): ReactNode {
  const { t } = useTranslation();
  const time = formatClockTime(Math.abs(marginSec));
  if (marginSec < 0) return <Badge tone="warning" label={t('pacing.finish.overGoal', { time })} />;
  const label =
    marginSec === 0 ? t('pacing.finish.onGoal') : t('pacing.finish.underGoal', { time });
  return <Badge tone="success" label={label} />;
}

export function FinishSummary({ prediction }: { prediction: RacePrediction }): ReactNode {
  const { t } = useTranslation();
  const { finishSec, halfwaySec, goalMarginSec, legs } = prediction;
  const title = t('pacing.finish.title');
  const finishTime = formatClockTime(finishSec);
  return (
    <Column>
      <Text variant="eyebrow" tone="muted" role="heading">
        {title}
      </Text>
      <Row wrap gap="xs" justify="space-between">
        <Column accessible role="status" aria-live="polite" aria-label={`${title}, ${finishTime}`}>
          <Figure variant="hero" value={finishTime} />
        </Column>
        <Column gap="xs" align="flex-start">
          {goalMarginSec !== null && <GoalBadge marginSec={goalMarginSec} />}
          {legs.length === 1 && (
            <Text variant="caption" tone="secondary">
              {t('pacing.finish.halfway', { time: formatClockTime(halfwaySec) })}
            </Text>
          )}
        </Column>
      </Row>
    </Column>
  );
}
