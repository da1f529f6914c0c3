import { getWeekRange } from '@taperline/domain/dates';
import { computeDailyLoads, getTrailingRange, summarizeLoad } from '@taperline/domain/load';
import type { ReactNode } from 'react';
import { AsyncContent, ScreenBody } from '@/components/common';
import { usePullToRefresh, useToday } from '@/hooks';
import { useTrainingLog } from '@/hooks/useWorkouts';
import { DailyLoadCard } from './DailyLoadCard';
import { LoadTotals } from './LoadTotals';

const CHART_DAY_COUNT = 42;

export function LoadView(): ReactNode {
  const today = useToday();
  const range = getTrailingRange(getWeekRange(today).to, CHART_DAY_COUNT);
  return (
    <ScreenBody refresh={usePullToRefresh()}>
      <AsyncContent source={useTrainingLog(range)} skeletonHeights={[112, 200]}>
        {(log) => {
          const dailyLoads = computeDailyLoads(log, range, today);
          return (
            <>
              <LoadTotals summary={summarizeLoad(dailyLoads, today)} />
              <DailyLoadCard dailyLoads={dailyLoads} today={today} />
            </>
          );
        }}
      </AsyncContent>
    </ScreenBody>
  );
}
