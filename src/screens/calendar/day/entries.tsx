import { useNavigation } from '@react-navigation/native';
import type { CalendarDate } from '@taperline/domain/dates';
import type { ActivitySummary } from '@taperline/domain/load';
import type { PlannedRace } from '@taperline/domain/records';
import { formatClockTime } from '@taperline/domain/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Icon, IconDisc, SportDisc, Text, Touchable } from '@/components/common';
import { formatActivityTitle } from '@/i18n/activities';
import { formatCalendarDate } from '@/i18n/dates';
import { useUnits } from '@/i18n/units';
import { formatWorkoutVolume } from '@/i18n/workouts';
import { applyOpacity, defineStyles, RADIUS, SPACE } from '@/theme';
import { ENTRY_HEIGHT, EntryCard } from './EntryCard';

export function RaceEntry({ race }: { race: PlannedRace }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useUnits();
  const detail =
    race.status === 'finished' && race.resultTimeSec
      ? t('calendar.raceResult', { time: formatClockTime(race.resultTimeSec) })
      : t('calendar.raceDay', { distance: units.formatQuantity('distance', race.distanceKm) });
  return (
    <EntryCard
      leading={<IconDisc name="flag" size={34} />}
      title={race.name}
      detail={detail}
      style={useStyles().race}
      onPress={() => navigation.navigate('Race', { raceId: race.id })}
    />
  );
}

export function ActivityEntry({ activity }: { activity: ActivitySummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EntryCard
      leading={<SportDisc sport={activity.sport} size={34} />}
      title={formatActivityTitle(activity)}
      detail={t('calendar.recorded', { volume: formatWorkoutVolume(activity) })}
      onPress={() => navigation.navigate('Activity', { activityId: activity.id })}
    />
  );
}

export function RestEntry({ date }: { date: CalendarDate }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('calendar.addOnRestDay', { date: formatCalendarDate(date) })}
      onPress={() => navigation.navigate('WorkoutBuilder', { date })}
      style={useStyles().rest}
    >
      <Icon name="moon-outline" tone="muted" />
      <Column fill>
        <Text tone="secondary">{t('calendar.restDay')}</Text>
      </Column>
      <Icon name="add" size={22} tone="secondary" />
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  race: { borderColor: colors.brandStroke, backgroundColor: applyOpacity(colors.brand, 0.12) },
  rest: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.lg,
    minHeight: ENTRY_HEIGHT,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: applyOpacity(colors.inputBorder, 0.5),
    borderRadius: RADIUS.input,
  },
}));
