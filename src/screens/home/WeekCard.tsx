import { useNavigation } from '@react-navigation/native';
import {
  sumCompletedTraining,
  summarizeDay,
  sumPlannedTraining,
  type CalendarDay,
  type DaySummary,
} from '@taperline/domain/calendar';
import { formatMinutes } from '@taperline/domain/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, CardHeader, Column, Icon, Row, SportIcon, Text } from '@/components/common';
import { WORKOUT_STATUS_ICONS } from '@/components/workouts';
import { useToday } from '@/hooks';
import { formatCalendarDate } from '@/i18n/dates';
import { buildCalendarParams } from '@/navigation/tabParams';
import { defineStyles, RADIUS, SPACE, useTheme } from '@/theme';

const STATE_ICONS = {
  race: { name: 'flag', tone: 'brand' },
  done: { name: WORKOUT_STATUS_ICONS.done, tone: 'success' },
  skipped: { name: WORKOUT_STATUS_ICONS.skipped, tone: 'muted' },
  rest: { name: 'moon-outline', tone: 'muted' },
} as const;

function DayIcon({ summary, color }: { summary: DaySummary; color?: string }): ReactNode {
  if (summary.state === 'planned')
    return <SportIcon sport={summary.sport} size={22} color={color} />;
  return <Icon {...STATE_ICONS[summary.state]} size={22} color={color} />;
}

function DayColumn({ day }: { day: CalendarDay }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const today = useToday();
  const isToday = day.date === today;
  const summary = summarizeDay(day);
  const missedColor =
    summary.state === 'planned' && day.date < today ? colors.textMuted : undefined;
  const stateText = t(`home.week.states.${summary.state}`);
  const durationText = 'durationMin' in summary ? formatMinutes(summary.durationMin) : null;
  const captionTone = durationText ? 'default' : 'muted';

  return (
    <Column
      fill
      gap="xs"
      align="center"
      justify="space-between"
      style={[styles.day, isToday && styles.today]}
    >
      <Text
        variant="micro"
        weight={isToday ? 700 : 600}
        tone={isToday ? 'onBrand' : 'secondary'}
        maxFontSizeMultiplier={1.2}
      >
        {formatCalendarDate(day.date, 'weekday')}
      </Text>
      <View role="img" aria-label={stateText} aria-hidden={!durationText}>
        <DayIcon summary={summary} color={isToday ? colors.onBrand : missedColor} />
      </View>
      <Text
        variant="micro"
        weight={durationText ? 600 : 400}
        tone={isToday ? 'onBrand' : captionTone}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.caption}
      >
        {durationText ?? stateText}
      </Text>
    </Column>
  );
}

/** The whole card is one control, because seven 44 dp targets do not fit a 320 dp screen. */
export function WeekCard({ days }: { days: readonly CalendarDay[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useToday();
  const plannedMin = sumPlannedTraining(days).durationMin;
  const completed = formatMinutes(sumCompletedTraining(days).durationMin);
  const progress =
    plannedMin > 0
      ? t('home.week.progress', { completed, planned: formatMinutes(plannedMin) })
      : completed;
  return (
    <Card
      onPress={() => navigation.navigate('Tabs', buildCalendarParams(today))}
      style={styles.card}
    >
      <CardHeader title={t('home.week.title')} detail={progress} />
      <Row align="stretch" style={styles.days}>
        {days.map((day) => (
          <DayColumn key={day.date} day={day} />
        ))}
      </Row>
    </Card>
  );
}

const useStyles = defineStyles((colors) => ({
  card: { gap: SPACE.sm, paddingTop: SPACE.md, paddingBottom: SPACE.sm },
  days: { marginHorizontal: -SPACE.md },
  caption: { letterSpacing: -0.65 },
  day: { paddingVertical: SPACE.sm, borderRadius: RADIUS.input },
  today: { backgroundColor: colors.brand },
}));
