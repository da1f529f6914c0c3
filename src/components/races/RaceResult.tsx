import { getGoalTimeSec } from '@taperline/domain/races';
import type { PlannedRace } from '@taperline/domain/records';
import { formatClockTime } from '@taperline/domain/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Column, Figure, Row, Text } from '@/components/common';

interface MarginBadgeProps {
  reference: 'goal' | 'prediction';
  referenceSec: number | null;
  resultSec: number | null;
}

function MarginBadge({ reference, referenceSec, resultSec }: MarginBadgeProps): ReactNode {
  const { t } = useTranslation();
  if (referenceSec === null || resultSec === null) return null;
  const marginSec = Math.round(referenceSec) - resultSec;
  const time = formatClockTime(Math.abs(marginSec));
  if (marginSec < 0)
    return <Badge tone="warning" label={t(`race.margins.${reference}.over`, { time })} />;
  return (
    <Badge
      tone="success"
      label={t(`race.margins.${reference}.${marginSec === 0 ? 'equal' : 'under'}`, { time })}
    />
  );
}

/** A finished race's time, compared with its goal and with `predictedSec`. */
export function RaceResult({
  race,
  predictedSec,
}: {
  race: PlannedRace;
  predictedSec: number | null;
}): ReactNode {
  const { t } = useTranslation();
  const { resultTimeSec } = race;
  return (
    <Row wrap gap="sm" justify="space-between">
      <Column>
        <Text variant="eyebrow" tone="success">
          {t('races.statuses.finished')}
        </Text>
        {resultTimeSec !== null && (
          <Figure variant="display" value={formatClockTime(resultTimeSec)} />
        )}
      </Column>
      <Column gap="xs" align="flex-start">
        <MarginBadge
          reference="goal"
          referenceSec={getGoalTimeSec(race)}
          resultSec={resultTimeSec}
        />
        <MarginBadge reference="prediction" referenceSec={predictedSec} resultSec={resultTimeSec} />
      </Column>
    </Row>
  );
}
