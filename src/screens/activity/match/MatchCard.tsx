import type { Activity, Workout } from '@taperline/domain/records';
import { formatMinutes } from '@taperline/domain/units';
import { estimateWorkout } from '@taperline/domain/workouts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, SportDisc, TableHeader, TableRow, TextButton } from '@/components/common';
import { useZoneSettings } from '@/hooks';
import { formatCalendarDate } from '@/i18n/dates';
import { useUnits } from '@/i18n/units';

interface MatchCardProps {
  activity: Activity;
  workout: Workout;
  onChange?: () => void;
}

const formatSeconds = (seconds: number): string => formatMinutes(seconds / 60);

/** Compares the matched workout with what was done. */
export function MatchCard({ activity, workout, onChange }: MatchCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useUnits();
  const plannedZoneSec = estimateWorkout(workout, useZoneSettings()).zoneSec;
  const hasMeasuredZones = activity.zoneDistributions.some(
    ({ metric }) => metric === activity.loadSource,
  );
  const zoneRows = (hasMeasuredZones ? activity.zoneSec : []).flatMap((doneSec, index) => {
    const plannedSec = plannedZoneSec[index] ?? 0;
    if (plannedSec === 0 && doneSec < 60) return [];
    return [
      [t('common.zone', { index: index + 1 }), formatSeconds(plannedSec), formatSeconds(doneSec)],
    ];
  });
  const rows = [
    [
      t('activities.figures.time'),
      formatMinutes(workout.estDurationMin),
      formatSeconds(activity.durationSec),
    ],
    [t('activities.figures.load'), formatNumber(workout.estLoad), formatNumber(activity.load)],
    ...zoneRows,
  ];
  const columns = [
    { title: '' },
    { title: t('activities.match.planned') },
    { title: t('activities.match.done') },
  ];

  return (
    <Card isFlush>
      <ListRow
        title={workout.title}
        maxTitleLineCount={2}
        hint={t('activities.match.plannedFor', { date: formatCalendarDate(workout.date) })}
        leading={<SportDisc sport={workout.sport} />}
        trailing={
          onChange && <TextButton label={t('activities.match.change')} onPress={onChange} />
        }
      />
      <TableHeader columns={columns} />
      {rows.map((cells) => (
        <TableRow key={cells[0]} columns={columns} cells={cells} />
      ))}
    </Card>
  );
}
