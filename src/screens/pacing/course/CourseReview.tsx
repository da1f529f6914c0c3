import { usePreventRemove } from '@react-navigation/native';
import { isMountainous, type CourseCandidate, type CourseLeg } from '@taperline/domain/pacing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CoursePreview } from '@/components/charts';
import { Button, Notice, Screen, ScreenBody, TitleBar } from '@/components/common';
import { Form, NumberField, SwitchField } from '@/components/forms';
import type { RacePacing } from '@/hooks/useRacePrediction';
import { formatLegDistance } from '@/i18n/races';
import { useUnits } from '@/i18n/units';
import { CourseLengthNotice } from '../CourseNotices';
import { TerrainField } from './TerrainField';
import { useCourseReview } from './useCourseReview';

interface CourseReviewProps {
  pacing: RacePacing;
  leg: CourseLeg;
  subtitle: string;
  candidate: CourseCandidate;
  onCancel: () => void;
}

/** Shows `candidate` and its options. Nothing is saved until the athlete accepts it. */
export function CourseReview({
  pacing,
  leg,
  subtitle,
  candidate,
  onCancel,
}: CourseReviewProps): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const { form, course, officialKm, canCoverRace, hasOtherCheckpoints, isTooLong } =
    useCourseReview(pacing, leg, candidate);
  const { isWholeRace } = form.values;
  const showsTerrainField =
    leg.sport === 'run' && isMountainous(course) && !isWholeRace && !isTooLong;
  usePreventRemove(!form.isSubmitting, onCancel);

  const footer = (
    <>
      {isTooLong && <Notice tone="error" message={t('courses.review.tooLong')} />}
      <Button
        isLarge
        label={t(isWholeRace ? 'courses.review.useForAll' : 'courses.review.use')}
        disabled={isTooLong}
        isBusy={form.isSubmitting}
        onPress={form.requestSubmit}
      />
    </>
  );
  return (
    <Screen>
      <TitleBar title={t('courses.review.title')} subtitle={subtitle} onBack={onCancel} />
      <ScreenBody footer={footer}>
        <CoursePreview race={pacing.race} course={course} warnings={course.warnings} />
        <Form form={form}>
          {canCoverRace && (
            <SwitchField
              name="isWholeRace"
              label={t('courses.review.wholeRace')}
              hint={t('courses.review.wholeRaceHint')}
            />
          )}
          {showsTerrainField && <TerrainField name="terrain" pacing={pacing} course={course} />}
          <NumberField name="lapCount" label={t('courses.review.laps')} />
          <CourseLengthNotice courseKm={course.totalKm} officialKm={officialKm} />
          <SwitchField
            name="isScaled"
            label={t('courses.review.scale', { distance: formatLegDistance(officialKm, units) })}
            hint={t('courses.review.scaleHint', {
              distance: units.formatQuantity('distance', candidate.totalKm, 2),
            })}
          />
          {hasOtherCheckpoints && !isWholeRace && (
            <SwitchField
              name="keepsCheckpoints"
              label={t('courses.review.keepCheckpoints', { count: leg.checkpoints.length })}
            />
          )}
        </Form>
      </ScreenBody>
    </Screen>
  );
}
