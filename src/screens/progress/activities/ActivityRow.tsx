import { useNavigation } from '@react-navigation/native';
import { getActivityDate } from '@taperline/domain/analysis';
import type { Activity, Workout } from '@taperline/domain/records';
import { formatClockTime } from '@taperline/domain/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Figure, Icon, ListRow, SportDisc, Text } from '@/components/common';
import { describeDistance, formatActivityTitle, formatFigure } from '@/i18n/activities';
import { formatCalendarDate } from '@/i18n/dates';
import { joinFacts } from '@/i18n/text';
import { useUnits } from '@/i18n/units';
import { defineStyles, RADIUS, SPACE } from '@/theme';

interface ActivityRowProps {
  activity: Activity;
  workout: Workout | undefined;
}

export function ActivityRow({ activity, workout }: ActivityRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const units = useUnits();
  const navigation = useNavigation();
  return (
    <ListRow
      title={formatActivityTitle(activity, workout)}
      maxTitleLineCount={2}
      hint={joinFacts(
        formatCalendarDate(getActivityDate(activity), 'weekday'),
        formatFigure(describeDistance(activity, units, 1)),
        formatClockTime(activity.durationSec),
      )}
      leading={
        <View>
          <SportDisc sport={activity.sport} />
          {workout && (
            <View role="img" aria-label={t('activities.list.matched')} style={styles.matchBadge}>
              <Icon name="checkmark-circle" size={16} tone="success" />
            </View>
          )}
        </View>
      }
      trailing={
        <Column align="flex-end">
          <Figure variant="section" value={units.formatNumber(activity.load)} />
          <Text variant="micro" tone="secondary">
            {t('activities.figures.load')}
          </Text>
        </Column>
      }
      onPress={() => navigation.navigate('Activity', { activityId: activity.id })}
    />
  );
}

const useStyles = defineStyles((colors) => ({
  matchBadge: {
    position: 'absolute',
    right: -SPACE.xs,
    bottom: -SPACE.xs,
    borderRadius: RADIUS.round,
    backgroundColor: colors.card,
  },
}));
