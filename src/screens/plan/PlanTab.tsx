import { useNavigation } from '@react-navigation/native';
import { isTrainingContinued } from '@taperline/domain/calendar';
import { countDaysBetween } from '@taperline/domain/dates';
import { MAX_PLAN_DAY_COUNT } from '@taperline/domain/plans';
import type { PlannedRace } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, PendingContent, ProNotice, ScreenBody, StatusMessage } from '@/components/common';
import { useIsPro, useToday } from '@/hooks';
import { useActivePlan, useOverlappingPlanRace } from '@/hooks/usePlans';
import { PlanOverview } from './PlanOverview';

/** Points to the plan for a later race, when that plan already runs through this one. */
function CoveringPlanNotice({ race }: { race: PlannedRace }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const laterRace = useOverlappingPlanRace(race);
  if (!laterRace) return null;
  const openLaterPlan = (): void =>
    navigation.navigate('Race', { raceId: laterRace.id, tab: 'plan' });
  return (
    <Notice
      message={t('plan.empty.covered', { name: laterRace.name })}
      action={{ label: t('plan.empty.openCovering'), onPress: openLaterPlan }}
    />
  );
}

function PlanInvitation({ race }: { race: PlannedRace }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const dayCount = countDaysBetween(useToday(), race.date);
  const text = { title: t('plan.empty.title'), message: t('plan.empty.message') };

  if (dayCount < 0) return <StatusMessage icon="flag-outline" message={t('plan.empty.pastRace')} />;
  if (dayCount > MAX_PLAN_DAY_COUNT) {
    return <StatusMessage icon="hourglass-outline" message={t('plan.empty.distantRace')} />;
  }
  if (!isPro) {
    return (
      <ProNotice {...text} onUpgrade={() => navigation.navigate('Paywall', { raceId: race.id })} />
    );
  }
  const openGenerator = (): void => navigation.navigate('PlanGenerator', { raceId: race.id });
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
      {source.data === null && <CoveringPlanNotice race={race} />}
      {source.data === null ? (
        <PlanInvitation race={race} />
      ) : (
        <PendingContent source={source} skeletonHeights={[120, 215, 235]} />
      )}
    </ScreenBody>
  );
}
