import { useNavigation } from '@react-navigation/native';
import { findIntervals, getLocalStart } from '@taperline/domain/analysis';
import type { CalendarDate } from '@taperline/domain/dates';
import type { Activity } from '@taperline/domain/records';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Screen, ScreenBody, TitleBar } from '@/components/common';
import type { ActivityDetail } from '@/db/activityQueries';
import { useToday } from '@/hooks';
import { useSamples } from '@/hooks/useActivities';
import { formatActivitySource, formatActivityTitle } from '@/i18n/activities';
import { formatCalendarDate, formatInstant, formatTimeOfDay } from '@/i18n/dates';
import { joinFacts } from '@/i18n/text';
import type { ScreenProps } from '@/navigation/routes';
import { ActivityActions } from './ActivityActions';
import { ActivityLoader } from './ActivityLoader';
import { ActivityShareSheet } from './ActivityShareSheet';
import { ActivityTotals } from './ActivityTotals';
import { ChartsSection } from './charts/ChartsSection';
import { DetailRows } from './DetailRows';
import { MatchButton } from './match/MatchButton';
import { MatchCard } from './match/MatchCard';
import { MatchSheet } from './match/MatchSheet';
import { SourceRows } from './SourceRows';
import { SplitsCard } from './splits/SplitsCard';
import { ZoneCards } from './ZoneCards';

/** Returns the start on the clocks where the activity took place. */
function formatStart(activity: Activity, today: CalendarDate): string {
  const { date, time } = getLocalStart(activity);
  const style = date.slice(0, 4) === today.slice(0, 4) ? 'weekdayDate' : 'dayMonthYear';
  if (activity.utcOffsetMin === null) return formatInstant(activity.startTime, style);
  return `${formatCalendarDate(date, style)}, ${formatTimeOfDay(time)}`;
}

function ActivityAnalysis({ detail }: { detail: ActivityDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { activity, workout } = detail;
  const sampleSource = useSamples(activity);
  const samples = sampleSource.data ?? null;
  const breakdown = useMemo(() => findIntervals(activity, samples), [activity, samples]);
  const [isMatchSheetOpen, setIsMatchSheetOpen] = useState(false);
  const openMatchSheet = (): void => setIsMatchSheetOpen(true);
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);
  const title = formatActivityTitle(activity, workout);
  const subtitle = joinFacts(formatStart(activity, today), formatActivitySource(activity.provider));

  return (
    <Screen>
      <TitleBar title={title} subtitle={subtitle} onBack={navigation.goBack}>
        <IconButton
          icon="share-outline"
          label={t('common.actions.share')}
          onPress={() => setIsShareSheetOpen(true)}
        />
      </TitleBar>
      <ScreenBody>
        <ActivityTotals
          activity={activity}
          trailing={<MatchButton isMatched={workout !== null} onPress={openMatchSheet} />}
        />
        <ChartsSection activity={activity} source={sampleSource} breakdown={breakdown} />
        <ZoneCards activity={activity} samples={samples} />
        <SplitsCard activity={activity} samples={samples} breakdown={breakdown} />
        {workout && <MatchCard activity={activity} workout={workout} onChange={openMatchSheet} />}
        <DetailRows activity={activity} />
        <SourceRows activity={activity} copies={detail.copies} />
        <ActivityActions detail={detail} />
      </ScreenBody>
      {isMatchSheetOpen && (
        <MatchSheet
          activity={activity}
          workout={workout}
          onClose={() => setIsMatchSheetOpen(false)}
        />
      )}
      {isShareSheetOpen && (
        <ActivityShareSheet
          title={title}
          subtitle={subtitle}
          activity={activity}
          samples={samples}
          breakdown={breakdown}
          onClose={() => setIsShareSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

export function ActivityScreen({ route }: ScreenProps<'Activity'>): ReactNode {
  return (
    <ActivityLoader activityId={route.params.activityId}>
      {(detail) => <ActivityAnalysis key={detail.activity.id} detail={detail} />}
    </ActivityLoader>
  );
}
