import type { DailyFitness } from '@taperline/domain/load';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Card,
  Divider,
  Figure,
  FigureRow,
  Row,
  SegmentedControl,
  Text,
} from '@/components/common';
import { formatCalendarDate } from '@/i18n/dates';
import { FITNESS_MEASURES, FitnessChart, type FitnessMeasure } from './FitnessChart';

function formatSignedInteger(value: number): string {
  const rounded = Math.round(value);
  if (rounded === 0) return '0';
  return `${rounded > 0 ? '+' : '−'}${Math.abs(rounded)}`;
}

function formatMeasure(day: DailyFitness, measure: FitnessMeasure): string {
  return measure === 'form' ? formatSignedInteger(day.form) : String(Math.round(day[measure]));
}

function RaceDayFigures({
  raceDay,
  raceName,
}: {
  raceDay: DailyFitness;
  raceName: string;
}): ReactNode {
  const { t } = useTranslation();
  const figures = FITNESS_MEASURES.map((measure) => ({
    label: t(`load.measures.${measure}.name`),
    value: formatMeasure(raceDay, measure),
  }));
  return (
    <>
      <Divider />
      <Text variant="label">{t('load.trend.raceDay', { name: raceName })}</Text>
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
  const raceDay = projection.at(-1);
  if (!firstDay || !currentDay) return null;

  const name = t(`load.measures.${measure}.name`);
  const currentValue = formatMeasure(currentDay, measure);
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
      {raceDay && raceName ? <RaceDayFigures raceDay={raceDay} raceName={raceName} /> : null}
    </Card>
  );
}
