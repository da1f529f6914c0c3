import { useNavigation } from '@react-navigation/native';
import { findIntervals, getActivityDate, getLocalStart } from '@taperline/domain/analysis';
import type { CalendarDate } from '@taperline/domain/dates';
import type { Activity } from '@taperline/domain/records';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { IconButton, Screen, ScreenBody, TitleBar, useAsyncAction } from '@/components/common';
import { CaptureView, useImageSharer } from '@/components/sharing';
import type { ActivityDetail } from '@/db/activityQueries';
import { useToday } from '@/hooks';
import { useSamples } from '@/hooks/useActivities';
import { formatActivitySource, formatActivityTitle } from '@/i18n/activities';
import { formatCalendarDate, formatInstant, formatTimeOfDay } from '@/i18n/dates';
import { joinFacts } from '@/i18n/text';
import type { ScreenProps } from '@/navigation/routes';
import { defineStyles, SPACE } from '@/theme';
import { ActivityActions } from './ActivityActions';
import { ActivityLoader } from './ActivityLoader';
import { ActivityTotals } from './ActivityTotals';
import { ChartsSection } from './charts/ChartsSection';
import { DetailRows } from './DetailRows';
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
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useToday();
  const { activity, workout } = detail;
  const sampleSource = useSamples(activity);
  const samples = sampleSource.data ?? null;
  const breakdown = useMemo(() => findIntervals(activity, samples), [activity, samples]);
  const [isMatchSheetOpen, setIsMatchSheetOpen] = useState(false);
  const openMatchSheet = (): void => setIsMatchSheetOpen(true);

  const summaryRef = useRef<View>(null);
  const shareImage = useImageSharer();
  const [shareSummary] = useAsyncAction(() =>
    shareImage(summaryRef, `${activity.sport}-${getActivityDate(activity)}`),
  );

  return (
    <Screen>
      <TitleBar
        title={formatActivityTitle(activity, workout)}
        subtitle={joinFacts(formatStart(activity, today), formatActivitySource(activity.provider))}
        onBack={navigation.goBack}
      >
        <IconButton
          icon="share-outline"
          label={t('common.actions.share')}
          onPress={() => shareSummary()}
        />
      </TitleBar>
      <ScreenBody>
        <CaptureView ref={summaryRef} style={styles.summary}>
          <ActivityTotals
            activity={activity}
            isMatched={workout !== null}
            onMatchPress={openMatchSheet}
          />
          <ChartsSection activity={activity} source={sampleSource} breakdown={breakdown} />
        </CaptureView>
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

const useStyles = defineStyles((colors) => ({
  // The padding frames the shared image, and the margin cancels it on screen.
  summary: { gap: SPACE.md, padding: SPACE.md, margin: -SPACE.md, backgroundColor: colors.page },
}));
