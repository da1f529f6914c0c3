import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '@/components/common';
import { useRecord } from '@/hooks';
import { formatWorkoutVolume } from '@/i18n/workouts';

export function MatchedActivityRow({ activityId }: { activityId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: activity } = useRecord('activity', activityId);
  if (!activity) return null;
  return (
    <Card isFlush>
      <ListRow
        icon="analytics-outline"
        title={t('workouts.viewActivity')}
        hint={formatWorkoutVolume(activity)}
        onPress={() => navigation.navigate('Activity', { activityId })}
      />
    </Card>
  );
}
