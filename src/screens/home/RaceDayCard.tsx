import { useNavigation } from '@react-navigation/native';
import { getGoalTimeSec, getRaceStart } from '@taperline/domain/races';
import type { PlannedRace } from '@taperline/domain/records';
import { formatClockTime, formatMinutes } from '@taperline/domain/units';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Column,
  FigureRow,
  Row,
  Text,
  type LabelledFigure,
} from '@/components/common';
import { RaceCardLink } from '@/components/races';
import { useClockValue, useRaceRecord } from '@/hooks';
import { usePredictedFinishSec } from '@/hooks/useRaces';
import { formatTimeOfDay } from '@/i18n/dates';
import { useUnits } from '@/i18n/units';
import { defineStyles } from '@/theme';
import { NextCheckpointRow } from './NextCheckpointRow';

const MAX_FIGURE_COUNT = 3;

function useStartMessage(race: PlannedRace): string {
  const { t } = useTranslation();
  const start = getRaceStart(race);
  return useClockValue<string>((now) => {
    if (!start) return t('race.day.goodLuck');
    const remainingMin = differenceInMinutes(start, now, { roundingMethod: 'ceil' });
    const time = formatMinutes(Math.abs(remainingMin));
    return t(remainingMin > 0 ? 'race.day.startsIn' : 'race.day.started', { time });
  });
}

/** Returns the known figures of `race`, most useful first. */
function useRaceFigures(race: PlannedRace): LabelledFigure[] {
  const { t } = useTranslation();
  const units = useUnits();
  const goalSec = getGoalTimeSec(race);
  const predictedSec = usePredictedFinishSec(race);
  const figures = [
    race.startTime !== null && {
      label: t('races.detail.start'),
      value: formatTimeOfDay(race.startTime),
    },
    goalSec !== null && { label: t('race.day.goal'), value: formatClockTime(goalSec) },
    predictedSec !== null && {
      label: t('race.day.predicted'),
      value: formatClockTime(predictedSec),
    },
    race.cutoffMin !== null && {
      label: t('races.detail.cutoff'),
      value: formatMinutes(race.cutoffMin),
    },
    { label: t('races.detail.distance'), value: units.formatQuantity('distance', race.distanceKm) },
  ];
  return figures.filter((figure) => figure !== false).slice(0, MAX_FIGURE_COUNT);
}

export function RaceDayCard({ race }: { race: PlannedRace }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const styles = useStyles();
  const startMessage = useStartMessage(race);
  const figures = useRaceFigures(race);
  const raceId = race.id;
  const pacingPlan = useRaceRecord('pacingPlan', raceId).data;
  return (
    <Card style={styles.card}>
      <Column gap="xs">
        <Text variant="section" weight={700} role="heading" numberOfLines={2}>
          {race.name}
        </Text>
        <Text variant="hero" tone="brand" numberOfLines={1} adjustsFontSizeToFit>
          {t('race.day.title')}
        </Text>
        <Text variant="section" weight={600} tone="secondary">
          {startMessage}
        </Text>
      </Column>
      <FigureRow variant="section" figures={figures} />
      {pacingPlan && (
        <Card isFlush>
          <NextCheckpointRow race={race} />
          <RaceCardLink raceId={raceId} />
        </Card>
      )}
      <Row gap="sm">
        <Button
          fill
          label={t('race.day.open')}
          onPress={() => navigate('Race', { raceId, tab: 'raceWeek' })}
        />
        <Button
          fill
          variant="surface"
          label={t('race.result.add')}
          onPress={() => navigate('RaceResult', { raceId })}
        />
      </Row>
    </Card>
  );
}

const useStyles = defineStyles((colors) => ({ card: { borderColor: colors.brandStroke } }));
