import type { Activity } from '@taperline/domain/records';
import { formatClockTime, getSpeedQuantity } from '@taperline/domain/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Figure, FigureRow, Row, type LabelledFigure } from '@/components/common';
import { describeDistance, describeSpeed } from '@/i18n/activities';
import { useUnits } from '@/i18n/units';

const MAX_FIGURE_COUNT = 4;

interface ActivityTotalsProps {
  activity: Activity;
  /** Shown beside the leading figure. */
  trailing?: ReactNode;
}

/** The distance leads, or the time if there is no distance. Up to four figures follow. */
export function ActivityTotals({ activity, trailing }: ActivityTotalsProps): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const { sport, durationSec, avgHr, avgPowerW, load } = activity;
  const time = { value: formatClockTime(durationSec) };
  const distance = describeDistance(activity, units);
  const speed = describeSpeed(activity, units);

  const describeAverage = (quantity: 'heartRate' | 'power', value: number): LabelledFigure => ({
    label: t(`activities.figures.${quantity}`),
    ...units.formatParts(quantity, value),
  });
  const speedName = getSpeedQuantity(sport) === 'speed' ? 'speed' : 'pace';
  const figures: LabelledFigure[] = [];
  if (distance) figures.push({ label: t('activities.figures.time'), ...time });
  if (speed) figures.push({ label: t(`activities.figures.${speedName}`), ...speed });
  if (avgPowerW && (sport === 'bike' || !speed)) figures.push(describeAverage('power', avgPowerW));
  if (avgHr && figures.length < MAX_FIGURE_COUNT - 1)
    figures.push(describeAverage('heartRate', avgHr));
  figures.push({ label: t('activities.figures.load'), value: units.formatNumber(load) });

  return (
    <>
      <Row wrap gap="sm" justify="space-between">
        <Figure variant="hero" {...(distance ?? time)} />
        {trailing}
      </Row>
      {figures.length > 1 && (
        <Card>
          <FigureRow figures={figures} />
        </Card>
      )}
    </>
  );
}
