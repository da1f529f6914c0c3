import { useNavigation } from '@react-navigation/native';
import { getRecentRange, summarizeRecentTraining } from '@taperline/domain/plans';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  PendingContent,
  ProNotice,
  Screen,
  ScreenBody,
  StatusMessage,
  TitleBar,
} from '@/components/common';
import { findActivePlan } from '@/db/planQueries';
import { readTrainingLog } from '@/db/trainingQueries';
import { useIsPro, useRecordQuery, useToday } from '@/hooks';
import type { PlanFormSource } from './planForm';

interface PlanFormLoaderProps {
  title: string;
  raceId: string;
  children: (source: PlanFormSource) => ReactNode;
}

/** Renders `children` once the form's initial values are known and the athlete has Pro. */
export function PlanFormLoader({ title, raceId, children }: PlanFormLoaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const today = useToday();
  const query = useRecordQuery<PlanFormSource | null>({
    queryKey: ['planFormSource', raceId, today],
    kinds: ['plannedRace', 'trainingPlan', 'workout', 'activity'],
    read: async (store) => {
      const race = await store.getRecord('plannedRace', raceId);
      if (!race) return null;
      const log = await readTrainingLog(store, getRecentRange(today));
      return {
        race,
        plan: await findActivePlan(store, race),
        recent: summarizeRecentTraining(log, today),
      };
    },
  });

  if (query.data && isPro) return children(query.data);
  return (
    <Screen>
      <TitleBar title={title} onBack={navigation.goBack} />
      <ScreenBody>
        {query.data === undefined && (
          <PendingContent source={query} skeletonHeights={[72, 120, 72]} />
        )}
        {query.data === null && <StatusMessage icon="flag-outline" message={t('race.removed')} />}
        {query.data && (
          <ProNotice
            title={t('plan.empty.title')}
            message={t('plan.empty.message')}
            onUpgrade={() => navigation.navigate('Paywall', { raceId })}
          />
        )}
      </ScreenBody>
    </Screen>
  );
}
