import { hasAnyLoad } from '@taperline/domain/load';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AsyncContent, ScreenBody, StatusMessage } from '@/components/common';
import { usePullToRefresh, useToday } from '@/hooks';
import { useLoadReport } from '@/hooks/useLoadReport';
import { DailyLoadCard } from './DailyLoadCard';
import { FitnessCard } from './FitnessCard';
import { IntensityCard } from './IntensityCard';
import { LoadTotals } from './LoadTotals';

export function LoadView({ onAddActivity }: { onAddActivity: () => void }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <ScreenBody refresh={usePullToRefresh()}>
      <AsyncContent source={useLoadReport()} skeletonHeights={[112, 200, 300, 196]}>
        {(report) =>
          hasAnyLoad(report) ? (
            <>
              <LoadTotals summary={report.summary} />
              <DailyLoadCard dailyLoads={report.dailyLoads} today={today} />
              <FitnessCard
                history={report.history}
                projection={report.projection}
                raceName={report.race?.name}
              />
              <IntensityCard shares={report.intensity} />
            </>
          ) : (
            <StatusMessage
              icon="stats-chart-outline"
              title={t('load.emptyTitle')}
              message={t('load.empty')}
              action={{ label: t('load.addActivity'), onPress: onAddActivity }}
            />
          )
        }
      </AsyncContent>
    </ScreenBody>
  );
}
