import type { DailyFitness } from '@taperline/domain/load';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Card,
  Column,
  Divider,
  Figure,
  FigureRow,
  Row,
  SegmentedControl,
  Text,
} from '@/components/common';
import { formatCalendarDate } from '@/i18n/dates';
import { FitnessChart } from './FitnessChart';
import {
  FITNESS_MEASURES,
  formatMeasure,
  formatSignedInteger,
  type FitnessMeasure,
} from './fitnessMeasures';

interface StartLineFiguresProps {
  dayBeforeRace: DailyFitness;
  raceName: string;
}

function StartLineFigures({ dayBeforeRace, raceName }: StartLineFiguresProps): ReactNode {
  const { t } = useTranslation();
  const fitness = Math.round(dayBeforeRace.fitness);
  const fatigue = Math.round(dayBeforeRace.fatigue);
  const values = { fitness, fatigue, form: fitness - fatigue };
  const figures = FITNESS_MEASURES.map((measure) => ({
    label: t(`load.measures.${measure}.name`),
    value: formatMeasure(measure, values[measure]),
  }));
  return (
    <>
      <Divider />
      <Column>
        <Text variant="strong" numberOfLines={1}>
          {raceName}
        </Text>
        <Text variant="caption" tone="secondary">
          {t('load.trend.startLine')}
        </Text>
      </Column>
      <FigureRow figures={figures} />
    </>
  );
}

interface FitnessCardProps {
  history: readonly DailyFitness[];
  projection: readonly DailyFitness[];
  raceName: string | undefined;
}

export function FitnessCard({ history, projection, raceName }: FitnessCardProps): ReactNode {
  const { t } = useTranslation();
  const [measure, setMeasure] = useState<FitnessMeasure>('fitness');
  const firstDay = history[0];
  const currentDay = history.at(-1);
  const dayBeforeRace = projection.at(-2);
  if (!firstDay || !currentDay) return null;

  const name = t(`load.measures.${measure}.name`);
  const currentValue = formatMeasure(measure, currentDay[measure]);
  const change = Math.round(currentDay[measure]) - Math.round(firstDay[measure]);
  const changeText = t('load.trend.change', {
    change: formatSignedInteger(change),
    date: formatCalendarDate(firstDay.date, 'dayMonth'),
  });
  const hasGainedFitness = measure === 'fitness' && change > 0;
  return (
    <Card>
      <Row wrap gap="sm" justify="space-between">
        <Row gap="sm" align="baseline">
          <Text variant="section" weight={700} role="heading">
            {name}
          </Text>
          <Figure variant="figure" value={currentValue} />
        </Row>
        {change !== 0 && (
          <Badge label={changeText} tone={hasGainedFitness ? 'success' : 'secondary'} />
        )}
      </Row>
      <FitnessChart
        label={`${name}: ${currentValue}, ${changeText}`}
        measure={measure}
        history={history}
        projection={projection}
      />
      <SegmentedControl
        label={t('load.trend.measure')}
        options={FITNESS_MEASURES.map((value) => ({
          value,
          label: t(`load.measures.${value}.name`),
        }))}
        value={measure}
        onChange={setMeasure}
      />
      <Text variant="caption" tone="secondary">
        {t(`load.measures.${measure}.meaning`)}
      </Text>
      {dayBeforeRace && raceName ? (
        <StartLineFigures dayBeforeRace={dayBeforeRace} raceName={raceName} />
      ) : null}
    </Card>
  );
}
