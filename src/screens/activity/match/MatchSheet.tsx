import { getMatchRange, listMatchOptions, MATCH_RANGE_DAY_COUNT } from '@taperline/domain/analysis';
import type { Activity, Workout } from '@taperline/domain/records';
import { formatMinutes } from '@taperline/domain/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AsyncContent,
  Button,
  ListRow,
  Notice,
  RowGroup,
  Sheet,
  SportDisc,
  useAsyncAction,
} from '@/components/common';
import { useRecordWriter } from '@/hooks';
import { useWorkouts } from '@/hooks/useWorkouts';
import { formatCalendarDate } from '@/i18n/dates';
import { joinFacts } from '@/i18n/text';
import { buildMatchEdits } from '@/services/activityEdits';
import { presentToast } from '@/stores/toasts';
import { MatchCard } from './MatchCard';

interface MatchSheetProps {
  activity: Activity;
  workout: Workout | null;
  onClose: () => void;
}

export function MatchSheet({ activity, workout, onClose }: MatchSheetProps): ReactNode {
  const { t } = useTranslation();
  const writeRecords = useRecordWriter();
  const nearbyWorkouts = useWorkouts(getMatchRange(activity));
  const [selectWorkout] = useAsyncAction(async (selected: Workout | null) => {
    await writeRecords(buildMatchEdits(activity.id, workout, selected));
    onClose();
    presentToast({
      message: selected
        ? t('activities.match.saved', { title: selected.title })
        : t('activities.match.cleared'),
    });
  }, t('common.errors.save'));

  function renderOptions(workouts: Workout[]): ReactNode {
    const options = listMatchOptions(activity, workouts);
    if (options.length === 0) {
      return (
        <Notice message={t('activities.match.noCandidates', { dayCount: MATCH_RANGE_DAY_COUNT })} />
      );
    }
    return (
      <RowGroup title={workout ? t('activities.match.others') : undefined}>
        {options.map((option) => (
          <ListRow
            key={option.id}
            title={option.title}
            maxTitleLineCount={2}
            hint={joinFacts(formatCalendarDate(option.date), formatMinutes(option.estDurationMin))}
            leading={<SportDisc sport={option.sport} />}
            onPress={() => selectWorkout(option)}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <Sheet
      title={t(`activities.match.${workout ? 'title' : 'choose'}`)}
      footer={
        workout && (
          <Button
            variant="surface"
            label={t('activities.match.remove')}
            onPress={() => selectWorkout(null)}
          />
        )
      }
      onClose={onClose}
    >
      {workout && <MatchCard activity={activity} workout={workout} />}
      <AsyncContent source={nearbyWorkouts} skeletonHeights={[104]}>
        {renderOptions}
      </AsyncContent>
    </Sheet>
  );
}
