import { getGoalTimeSec } from '@taperline/domain/races';
import type { PlannedRace } from '@taperline/domain/records';
import { formatClockTime } from '@taperline/domain/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Figure, Row, Text } from '@/components/common';
import { MarginBadge } from './MarginBadge';

interface RaceResultProps {
  race: PlannedRace;
  predictedSec: number | null;
  /** An action beside the time. */
  children?: ReactNode;
}

/** A finished race's time, compared with its goal and with `predictedSec`. */
export function RaceResult({ race, predictedSec, children }: RaceResultProps): ReactNode {
  const { t } = useTranslation();
  const { resultTimeSec } = race;
  const goalSec = getGoalTimeSec(race);
  return (
    <Column gap="xs">
      <Row wrap justify="space-between">
        <Column>
          <Text variant="eyebrow" tone="success">
            {t('races.statuses.finished')}
          </Text>
          {resultTimeSec !== null && (
            <Figure variant="display" value={formatClockTime(resultTimeSec)} />
          )}
        </Column>
        {children}
      </Row>
      {resultTimeSec !== null && (
        <Row wrap gap="xs">
          {goalSec !== null && <MarginBadge reference="goal" marginSec={goalSec - resultTimeSec} />}
          {predictedSec !== null && (
            <MarginBadge
              reference="prediction"
              marginSec={Math.round(predictedSec) - resultTimeSec}
            />
          )}
        </Row>
      )}
    </Column>
  );
}
