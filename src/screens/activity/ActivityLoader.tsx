import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UnavailableScreen } from '@/components/common';
import type { ActivityDetail } from '@/db/activityQueries';
import { useActivityDetail } from '@/hooks/useActivities';

interface ActivityLoaderProps {
  activityId: string;
  children: (detail: ActivityDetail) => ReactNode;
}

/** Renders a pushed screen once its activity has loaded. */
export function ActivityLoader({ activityId, children }: ActivityLoaderProps): ReactNode {
  const { t } = useTranslation();
  const source = useActivityDetail(activityId);
  if (source.data) return children(source.data);
  return (
    <UnavailableScreen
      title={t('activities.title')}
      missingMessage={t('activities.missing')}
      source={source}
      skeletonHeights={[60, 72, 290]}
    />
  );
}
