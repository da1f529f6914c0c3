import { getRaceStart } from '@taperline/domain/races';
import type { PlannedRace } from '@taperline/domain/records';
import { addMinutes } from 'date-fns/addMinutes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider, ListRow } from '@/components/common';
import { useClockValue } from '@/hooks';
import { useRacePrediction } from '@/hooks/useRacePrediction';
import { formatCheckpointName, formatRaceClock } from '@/i18n/races';
import { joinFacts } from '@/i18n/text';
import { useUnits } from '@/i18n/units';

/** The first checkpoint whose predicted arrival is still ahead. */
export function NextCheckpointRow({ race }: { race: PlannedRace }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const start = getRaceStart(race);
  const checkpoints = useRacePrediction(race).data?.checkpoints ?? [];
  const nextIndex = useClockValue((now) =>
    checkpoints.findIndex(({ instant }) => instant !== null && instant > now),
  );
  const checkpoint = checkpoints[nextIndex];
  if (!start || !checkpoint?.instant) return null;

  const { name, km, instant, cutoffMin } = checkpoint;
  return (
    <>
      <ListRow
        icon="location-outline"
        title={joinFacts(formatCheckpointName(name), units.formatQuantity('distance', km))}
        hint={joinFacts(
          t('race.day.nextArrival', { time: formatRaceClock(race, instant) }),
          cutoffMin != null &&
            t('raceCard.cutoff', { time: formatRaceClock(race, addMinutes(start, cutoffMin)) }),
        )}
      />
      <Divider />
    </>
  );
}
