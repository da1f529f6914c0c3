import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { MAX_LAP_COUNT } from '@taperline/domain/courses';
import {
  applyCourseOptions,
  isMountainous,
  isWithinLimits,
  type CourseCandidate,
  type CourseLeg,
} from '@taperline/domain/pacing';
import { getRaceLegs } from '@taperline/domain/races';
import {
  defineEnum,
  defineFlag,
  defineInteger,
  deriveRecordId,
  TERRAINS,
} from '@taperline/domain/records';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CoursePreview } from '@/components/charts';
import * as yup from 'yup';
import { Button, Notice, Screen, ScreenBody, TitleBar } from '@/components/common';
import { Form, NumberField, SwitchField, useForm } from '@/components/forms';
import { useRecordWriter, type RecordEdit } from '@/hooks';
import type { RacePacing } from '@/hooks/useRacePrediction';
import { formatLegDistance } from '@/i18n/races';
import { useUnits } from '@/i18n/units';
import { presentToast } from '@/stores/toasts';
import { TerrainField } from './TerrainField';

const lapCountSchema = defineInteger(1, MAX_LAP_COUNT);
const optionsSchema = yup.object({
  lapCount: lapCountSchema,
  isScaled: defineFlag(),
  keepsCheckpoints: defineFlag(),
  terrain: defineEnum(TERRAINS),
});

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
  const navigation = useNavigation();
  const units = useUnits();
  const writeRecords = useRecordWriter();
  const { race } = pacing;
  const { legIndex } = leg;
  const hasOtherCheckpoints =
    leg.checkpoints.length > 0 && leg.checkpoints !== candidate.checkpoints;
  const form = useForm({
    schema: optionsSchema,
    initialValues: {
      lapCount: 1,
      isScaled: false,
      keepsCheckpoints: hasOtherCheckpoints,
      terrain: leg.terrain ?? 'road',
    },
    onSubmit: saveCourse,
  });
  const { isScaled, keepsCheckpoints, terrain } = form.values;
  const lapCount = lapCountSchema.isValidSync(form.values.lapCount) ? form.values.lapCount : 1;
  const course = useMemo(
    () => applyCourseOptions(candidate, leg, { lapCount, isScaled, keepsCheckpoints }),
    [candidate, leg, lapCount, isScaled, keepsCheckpoints],
  );
  const isTooLong = !isWithinLimits(pacing.legs, course);
  usePreventRemove(!form.isSubmitting, onCancel);

  async function saveCourse(): Promise<void> {
    const edits: RecordEdit[] = [
      {
        action: 'create',
        kind: 'course',
        id: deriveRecordId('course', race.id, legIndex),
        fields: { ...course, plannedRaceId: race.id },
      },
    ];
    if (terrain !== form.initialValues.terrain) {
      const disciplines = getRaceLegs(race).map((raceLeg, index) =>
        index === legIndex ? { ...raceLeg, terrain } : raceLeg,
      );
      edits.push({ action: 'update', kind: 'plannedRace', id: race.id, fields: { disciplines } });
    }
    await writeRecords(edits);
    presentToast({ tone: 'success', message: t('courses.review.saved') });
    navigation.goBack();
  }

  return (
    <Screen>
      <TitleBar title={t('courses.review.title')} subtitle={subtitle} onBack={onCancel} />
      <ScreenBody
        footer={
          <>
            {isTooLong && <Notice tone="error" message={t('courses.review.tooLong')} />}
            <Button
              isLarge
              label={t('courses.review.use')}
              disabled={isTooLong}
              isBusy={form.isSubmitting}
              onPress={form.requestSubmit}
            />
          </>
        }
      >
        <CoursePreview race={race} course={course} warnings={candidate.warnings} />
        <Form form={form}>
          {leg.sport === 'run' && isMountainous(course) && !isTooLong && (
            <TerrainField name="terrain" pacing={pacing} course={course} />
          )}
          <NumberField name="lapCount" label={t('courses.review.laps')} />
          <SwitchField
            name="isScaled"
            label={t('courses.review.scale', { distance: formatLegDistance(leg.km, units) })}
            hint={t('courses.review.scaleHint', {
              distance: units.formatQuantity('distance', candidate.totalKm, 2),
            })}
          />
          {hasOtherCheckpoints && (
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
