import type { ReactNode } from 'react';
import { AsyncContent, ScreenBody } from '@/components/common';
import { usePullToRefresh, useToday } from '@/hooks';
import { useLoadReport } from '@/hooks/useLoadReport';
import { DailyLoadCard } from './DailyLoadCard';
import { FitnessCard } from './FitnessCard';
import { IntensityCard } from './IntensityCard';
import { LoadTotals } from './LoadTotals';

export function LoadView(): ReactNode {
  const today = useToday();
  return (
    <ScreenBody refresh={usePullToRefresh()}>
      <AsyncContent source={useLoadReport()} skeletonHeights={[112, 200, 260, 180]}>
        {({ summary, dailyLoads, history, projection, intensity, race }) => (
          <>
            <LoadTotals summary={summary} />
            <DailyLoadCard dailyLoads={dailyLoads} today={today} />
            <FitnessCard history={history} projection={projection} raceName={race?.name} />
            <IntensityCard shares={intensity} />
          </>
        )}
      </AsyncContent>
    </ScreenBody>
  );
}
