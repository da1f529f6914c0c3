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
import { RaceDayCard } from './RaceDayCard';
import { RacePrompts } from './RacePrompts';
import { RaceSuggestions } from './RaceSuggestions';
import { ReadinessCard } from './ReadinessCard';
import { TodaySection } from './TodaySection';
import { useHomeData, type HomeData } from './useHomeData';
import { WeekCard } from './WeekCard';

function RaceCards({ currentRace, nextRace, hasAnyRace, hasTraining }: HomeData): ReactNode {
  return (
    <>
      {currentRace && <RaceDayCard race={currentRace} />}
      <RacePrompts />
      {!currentRace && nextRace && (
        <>
          <NextRaceCard race={nextRace} />
          <NextTaskCard key={nextRace.id} race={nextRace} />
        </>
      )}
      {!currentRace && !nextRace && (
        <FindRaceCard isFirstRace={!hasAnyRace} isCompact={hasTraining} />
      )}
    </>
  );
}

function TrainingCards({ currentRace, weekDays, nextWorkout, dailyLoads }: HomeData): ReactNode {
  const today = useToday();
  return (
    <>
      <TodaySection weekDays={weekDays} nextWorkout={nextWorkout} isRacing={!!currentRace} />
      <ReadinessCard today={today} />
      <WeekCard days={weekDays} />
      <LoadCard dailyLoads={dailyLoads} today={today} />
    </>
  );
}

function GettingStartedCards(): ReactNode {
  return (
    <>
      <ReadinessCard today={useToday()} />
      <RaceSuggestions />
      <ConnectDeviceCard />
    </>
  );
}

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
          {(data) => (
            <>
              <RaceCards {...data} />
              {data.currentRace || data.nextRace || data.hasTraining ? (
                <TrainingCards {...data} />
              ) : (
                <GettingStartedCards />
              )}
            </>
          )}
        </AsyncContent>
      </ScreenBody>
    </Screen>
  );
}
