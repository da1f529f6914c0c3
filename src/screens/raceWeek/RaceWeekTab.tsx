import { useNavigation } from '@react-navigation/native';
import { listFuelToPack } from '@taperline/domain/nutrition';
import { buildRaceWeek } from '@taperline/domain/raceWeek';
import type { PlannedRace } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AsyncContent, Card, combineLoadables, Notice, ScreenBody } from '@/components/common';
import { RaceCardLink } from '@/components/races';
import { usePullToRefresh, useRecords } from '@/hooks';
import { useChecklistItems } from '@/hooks/useChecklist';
import { useFuelPlan } from '@/hooks/useFuelPlan';
import { ChecklistCard } from './checklist/ChecklistCard';
import { LocationsCard } from './locations/LocationsCard';
import { ProgressHeader } from './ProgressHeader';
import { TasksCard } from './tasks/TasksCard';

export function RaceWeekTab({ race }: { race: PlannedRace }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openNutrition = (): void =>
    navigation.navigate('Race', { raceId: race.id, tab: 'nutrition' });
  const where = { plannedRaceId: race.id };
  const source = combineLoadables({
    items: useChecklistItems(race),
    fuel: useFuelPlan(race),
    locations: useRecords('savedLocation', { where, orderBy: 'name' }),
    courses: useRecords('course', { where, orderBy: 'legIndex' }),
  });

  return (
    <ScreenBody refresh={usePullToRefresh()}>
      <AsyncContent source={source} skeletonHeights={[56, 260, 200]}>
        {({ items, fuel, locations, courses }) => {
          const raceWeek = buildRaceWeek(race, items, fuel.plan ? listFuelToPack(fuel.plan) : []);
          return (
            <>
              <ProgressHeader race={race} progress={raceWeek.progress.overall} />
              {fuel.pendingTimeline && (
                <Notice
                  tone="warning"
                  message={t('raceWeek.fuelOutdated')}
                  action={{ label: t('raceWeek.reviewFuel'), onPress: openNutrition }}
                />
              )}
              <ChecklistCard raceId={race.id} raceWeek={raceWeek} />
              <TasksCard race={race} raceWeek={raceWeek} />
              <LocationsCard race={race} locations={locations} courses={courses} />
              <Card isFlush>
                <RaceCardLink raceId={race.id} />
              </Card>
            </>
          );
        }}
      </AsyncContent>
    </ScreenBody>
  );
}
