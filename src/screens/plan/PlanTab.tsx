import { useNavigation } from '@react-navigation/native';
import { isTrainingContinued } from '@taperline/domain/calendar';
import { countDaysBetween } from '@taperline/domain/dates';
import { MAX_PLAN_DAY_COUNT } from '@taperline/domain/plans';
import type { PlannedRace } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, PendingContent, ProNotice, ScreenBody, StatusMessage } from '@/components/common';
import { useIsPro, useToday } from '@/hooks';
import { useActivePlan, useOverlappingPlanRace } from '@/hooks/usePlans';
import { PlanOverview } from './PlanOverview';

function PlanInvitation({ race }: { race: PlannedRace }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const laterRace = useOverlappingPlanRace(race);
  const dayCount = countDaysBetween(useToday(), race.date);
  const text = { title: t('plan.empty.title'), message: t('plan.empty.message') };

  if (dayCount <= 0)
    return <StatusMessage icon="flag-outline" message={t('plan.empty.pastRace')} />;
  if (dayCount > MAX_PLAN_DAY_COUNT) {
    return <StatusMessage icon="hourglass-outline" message={t('plan.empty.distantRace')} />;
  }
  const openGenerator = (): void => navigation.navigate('PlanGenerator', { raceId: race.id });
  if (laterRace) {
    const openLaterPlan = (): void =>
      navigation.navigate('Race', { raceId: laterRace.id, tab: 'plan' });
    return (
      <>
        <StatusMessage
          icon="calendar-outline"
          title={t('plan.empty.coveredTitle')}
          message={t('plan.empty.covered', { name: laterRace.name })}
          action={{ label: t('plan.empty.openCovering'), onPress: openLaterPlan }}
        />
        {isPro && (
          <Button variant="ghost" label={t('plan.empty.createSeparate')} onPress={openGenerator} />
        )}
      </>
    );
  }
  if (!isPro) {
    return <ProNotice {...text} raceId={race.id} />;
  }
  return (
    <StatusMessage
      {...text}
      icon="calendar-outline"
      action={{ label: t('plan.empty.action'), onPress: openGenerator }}
    />
  );
}

export function PlanTab({ race }: { race: PlannedRace }): ReactNode {
  const { t } = useTranslation();
  const source = useActivePlan(race.id);

  if (!isTrainingContinued(race)) {
    return (
      <ScreenBody>
        <StatusMessage icon="flag-outline" message={t('plan.empty.cancelledRace')} />
      </ScreenBody>
    );
  }
  if (source.data) return <PlanOverview race={race} {...source.data} />;
  return (
    <ScreenBody>
      {source.data === null ? (
        <PlanInvitation race={race} />
      ) : (
        <PendingContent source={source} skeletonHeights={[120, 215, 235]} />
      )}
    </ScreenBody>
  );
}
