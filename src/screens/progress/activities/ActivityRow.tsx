import { useNavigation } from '@react-navigation/native';
import { getActivityDate } from '@taperline/domain/analysis';
import type { Activity, Workout } from '@taperline/domain/records';
import { formatClockTime } from '@taperline/domain/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Figure, Icon, ListRow, Row, SportDisc, Text } from '@/components/common';
import { describeDistance, formatActivityTitle, formatFigure } from '@/i18n/activities';
import { formatCalendarDate } from '@/i18n/dates';
import { joinFacts } from '@/i18n/text';
import { useUnits } from '@/i18n/units';

interface ActivityRowProps {
  activity: Activity;
  workout: Workout | undefined;
}

export function ActivityRow({ activity, workout }: ActivityRowProps): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const navigation = useNavigation();
  return (
    <ListRow
      title={formatActivityTitle(activity, workout)}
      hint={joinFacts(
        formatCalendarDate(getActivityDate(activity), 'weekday'),
        formatFigure(describeDistance(activity, units)),
        formatClockTime(activity.durationSec),
      )}
      leading={<SportDisc sport={activity.sport} />}
      trailing={
        <Column align="flex-end">
          <Row gap="xs">
            {workout && (
              <View role="img" aria-label={t('activities.list.matched')}>
                <Icon name="checkmark-circle" size={16} tone="success" />
              </View>
            )}
            <Figure variant="section" value={units.formatNumber(activity.load)} />
          </Row>
          <Text variant="micro" tone="secondary">
            {t('activities.figures.load')}
          </Text>
        </Column>
      }
      onPress={() => navigation.navigate('Activity', { activityId: activity.id })}
    />
  );
}
