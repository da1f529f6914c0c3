import { useNavigation } from '@react-navigation/native';
import { addCalendarDays } from '@taperline/domain/dates';
import type { PlannedRace } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Notice } from '@/components/common';
import { AdjustmentNotice, RaceResult } from '@/components/races';
import { useIsPro, useRecords, useToday } from '@/hooks';
import { useCatalogueUpdate } from '@/hooks/useCatalogue';
import { useAdjustmentReason } from '@/hooks/usePlans';
import { useOpenRaces, usePredictedFinishSec } from '@/hooks/useRaces';
import { formatCalendarDate } from '@/i18n/dates';
import { ResultPrompt } from './ResultPrompt';
import { TitledRaceCard } from './TitledRaceCard';

const RECENT_RESULT_DAY_COUNT = 7;

function UpdateNotice({ race }: { race: PlannedRace }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  if (!useCatalogueUpdate(race)) return null;
  return (
    <Notice
      tone="warning"
      message={t('race.update.namedNotice', { name: race.name })}
      action={{ label: t('races.openRace'), onPress: () => navigate('Race', { raceId: race.id }) }}
    />
  );
}

function PlanPrompt({ race }: { race: PlannedRace }): ReactNode {
  const isPro = useIsPro();
  const reason = useAdjustmentReason(race);
  return isPro && reason ? <AdjustmentNotice raceId={race.id} reason={reason} /> : null;
}

function RecentResultCard({ race }: { race: PlannedRace }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <>
      <TitledRaceCard race={race} detail={formatCalendarDate(race.date)}>
        <RaceResult race={race} predictedSec={usePredictedFinishSec(race)} />
      </TitledRaceCard>
      <Card isFlush>
        <ListRow
          icon="image-outline"
          title={t('poster.shareResult')}
          onPress={() => navigate('Poster', { raceId: race.id })}
        />
      </Card>
    </>
  );
}

/** Catalogue changes to review, a plan to adjust, past races without a result, and the past week's results. */
export function RacePrompts(): ReactNode {
  const openRaces = useOpenRaces(['planned', 'racing', 'awaitingResult']).data;
  const startedRaces = useOpenRaces(['racing', 'awaitingResult']).data;
  const recentRaces = useRecords('plannedRace', {
    where: {
      status: 'finished',
      date: { from: addCalendarDays(useToday(), -RECENT_RESULT_DAY_COUNT) },
    },
    orderBy: 'date',
    descending: true,
  }).data;
  const trainedRace = openRaces?.find((race) => race.activePlanId);
  return (
    <>
      {openRaces?.map((race) => (
        <UpdateNotice key={race.id} race={race} />
      ))}
      {trainedRace && <PlanPrompt race={trainedRace} />}
      {startedRaces?.map((race) => (
        <ResultPrompt key={race.id} race={race} />
      ))}
      {recentRaces?.map((race) => (
        <RecentResultCard key={race.id} race={race} />
      ))}
    </>
  );
}
