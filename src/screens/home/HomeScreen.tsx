import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AsyncContent, LargeTitleBar, Screen, ScreenBody } from '@/components/common';
import { usePullToRefresh, useToday } from '@/hooks';
import { formatCalendarDate } from '@/i18n/dates';
import { AddMenuButton } from './AddMenuButton';
import { ConnectDeviceCard } from './ConnectDeviceCard';
import { FindRaceCard } from './FindRaceCard';
import { LoadCard } from './LoadCard';
import { NextRaceCard } from './NextRaceCard';
import { NextTaskCard } from './NextTaskCard';
import { RacePrompts } from './RacePrompts';
import { RaceSuggestions } from './RaceSuggestions';
import { ReadinessCard } from './ReadinessCard';
import { TodaySection } from './TodaySection';
import { useHomeData } from './useHomeData';
import { WeekCard } from './WeekCard';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const homeData = useHomeData(today);
  return (
    <Screen>
      <LargeTitleBar title={t('home.title')} subtitle={formatCalendarDate(today)}>
        <AddMenuButton />
      </LargeTitleBar>
      <ScreenBody refresh={usePullToRefresh()}>
        <AsyncContent source={homeData} skeletonHeights={[250, 146, 126, 84]}>
          {({ nextRace, hasAnyRace, hasTraining, weekDays, nextWorkout, dailyLoads }) => (
            <>
              <RacePrompts />
              {nextRace ? (
                <NextRaceCard race={nextRace} />
              ) : (
                <FindRaceCard isFirstRace={!hasAnyRace} isCompact={hasTraining} />
              )}
              {nextRace && <NextTaskCard key={nextRace.id} race={nextRace} />}
              {nextRace || hasTraining ? (
                <>
                  <TodaySection weekDays={weekDays} nextWorkout={nextWorkout} />
                  <ReadinessCard today={today} />
                  <WeekCard days={weekDays} />
                  <LoadCard dailyLoads={dailyLoads} today={today} />
                </>
              ) : (
                <>
                  <ReadinessCard today={today} />
                  <RaceSuggestions />
                  <ConnectDeviceCard />
                </>
              )}
            </>
          )}
        </AsyncContent>
      </ScreenBody>
    </Screen>
  );
}
