import { listUnplannedActivities, type CalendarDay } from '@taperline/domain/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, Touchable } from '@/components/common';
import { DropTarget } from '@/components/drag';
import { formatActivityTitle } from '@/i18n/activities';
import { formatCalendarDate } from '@/i18n/dates';
import { defineStyles, RADIUS, SPACE, useTheme } from '@/theme';
import { RaceMarker, SessionMarker, WorkoutDragArea } from './markers';

interface DayHeaderProps {
  day: CalendarDay;
  isInMonth: boolean;
  isToday: boolean;
}

/** The day's number, and the markers that cannot be dragged. */
function DayHeader({ day, isInMonth, isToday }: DayHeaderProps): ReactNode {
  const styles = useStyles();
  const numberTone = isInMonth ? 'default' : 'secondary';
  return (
    <>
      <View style={[styles.number, isToday && styles.today]}>
        <Text
          variant="label"
          weight={isInMonth ? 700 : 400}
          tone={isToday ? 'onBrand' : numberTone}
          align="center"
          maxFontSizeMultiplier={1.2}
        >
          {formatCalendarDate(day.date, 'day')}
        </Text>
      </View>
      {day.races.map((race) => (
        <RaceMarker key={race.id} />
      ))}
      {listUnplannedActivities(day).map((activity) => (
        <SessionMarker key={activity.id} sport={activity.sport} status="done" />
      ))}
    </>
  );
}

interface DayCellProps extends DayHeaderProps {
  isSelected: boolean;
  onPress: () => void;
}

/** One day of the month grid. Its top border has the colour of the plan's phase. */
export function DayCell({ day, isInMonth, isSelected, isToday, onPress }: DayCellProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { workouts } = day;
  const header = <DayHeader day={day} isInMonth={isInMonth} isToday={isToday} />;
  const label = [
    formatCalendarDate(day.date, 'long'),
    ...day.races.map((race) => race.name),
    ...listUnplannedActivities(day).map((activity) => formatActivityTitle(activity)),
    ...workouts.map(({ title, status }) => `${title}: ${t(`workouts.status.${status}`)}`),
  ].join(', ');

  return (
    <DropTarget
      targetId={day.date}
      style={[styles.cell, day.planWeek && { borderColor: colors.phases[day.planWeek.phase] }]}
    >
      <Touchable
        aria-label={label}
        onPress={onPress}
        style={[styles.button, isSelected && styles.selected]}
      >
        {workouts.length === 0 && header}
        {workouts.map((workout, index) => (
          <WorkoutDragArea key={workout.id} workout={workout} isLast={workout === workouts.at(-1)}>
            {index === 0 && header}
          </WorkoutDragArea>
        ))}
      </Touchable>
    </DropTarget>
  );
}

const useStyles = defineStyles((colors) => ({
  cell: { flex: 1, paddingVertical: 2, borderTopWidth: 2, borderColor: colors.divider },
  button: {
    flexGrow: 1,
    justifyContent: 'flex-start',
    minHeight: 56,
    paddingTop: SPACE.xs,
    paddingBottom: 2,
    borderRadius: RADIUS.thumbnail,
  },
  selected: { backgroundColor: colors.input },
  number: { alignSelf: 'center', minWidth: 28, paddingVertical: 1, borderRadius: RADIUS.round },
  today: { backgroundColor: colors.brand },
}));
