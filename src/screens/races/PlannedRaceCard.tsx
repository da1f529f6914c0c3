import { useNavigation } from '@react-navigation/native';
import { countDaysBetween } from '@taperline/domain/dates';
import type { DerivedRaceStatus } from '@taperline/domain/races';
import type { PlannedRace } from '@taperline/domain/records';
import { formatClockTime } from '@taperline/domain/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Text, type Tone } from '@/components/common';
import { RaceSummaryCard } from '@/components/races';
import { useToday } from '@/hooks';
import { useCatalogueUpdate } from '@/hooks/useCatalogue';
import { useMainCourse, useRaceStatus } from '@/hooks/useRaces';
import { joinFacts } from '@/i18n/text';

const STATUS_TONES: Record<DerivedRaceStatus, Tone> = {
  planned: 'default',
  racing: 'brand',
  awaitingResult: 'warning',
  finished: 'success',
  dnf: 'error',
  cancelled: 'secondary',
};

export function PlannedRaceCard({ race }: { race: PlannedRace }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useRaceStatus(race);
  const course = useMainCourse(race).data;
  const updatedRace = useCatalogueUpdate(race);
  const dayCount = Math.max(0, countDaysBetween(useToday(), race.date));
  return (
    <RaceSummaryCard
      race={race}
      outline={course?.points}
      badge={<Badge tone={STATUS_TONES[status]} label={t(`races.statuses.${status}`)} />}
      onPress={() => navigation.navigate('Race', { raceId: race.id })}
    >
      {updatedRace && <Badge tone="warning" label={t('race.update.badge')} />}
      {status === 'planned' && (
        <Text variant="label" weight={700} tone="brand">
          {joinFacts(
            race.priority !== 'A' && t('races.mine.priority', { priority: race.priority }),
            t('common.daysToGo', { count: dayCount }),
          )}
        </Text>
      )}
      {status === 'planned' && !race.isDateConfirmed && (
        <Badge tone="warning" label={t('races.dateUnconfirmed')} />
      )}
      {status === 'finished' && race.resultTimeSec !== null && (
        <Text variant="strong" isTabular>
          {formatClockTime(race.resultTimeSec)}
        </Text>
      )}
    </RaceSummaryCard>
  );
}
