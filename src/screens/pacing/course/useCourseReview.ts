import { useNavigation } from '@react-navigation/native';
import { MAX_COURSE_LAP_COUNT } from '@taperline/domain/courses';
import {
  applyCourseOptions,
  isWholeRaceLength,
  isWithinLimits,
  splitCourseAcrossLegs,
  type CourseCandidate,
  type CourseLeg,
  type SourcedCourse,
} from '@taperline/domain/pacing';
import { getRaceLegs, hasLegTotals, sumLegDistances } from '@taperline/domain/races';
import {
  defineEnum,
  defineFlag,
  defineInteger,
  deriveRecordId,
  TERRAINS,
} from '@taperline/domain/records';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { useForm, type FormHandle } from '@/components/forms';
import { useRecordWriter, type RecordEdit } from '@/hooks';
import type { RacePacing } from '@/hooks/useRacePrediction';
import { presentToast } from '@/stores/toasts';

const lapCountSchema = defineInteger(1, MAX_COURSE_LAP_COUNT);
const optionsSchema = yup.object({
  lapCount: lapCountSchema,
  isScaled: defineFlag(),
  isWholeRace: defineFlag(),
  keepsCheckpoints: defineFlag(),
  terrain: defineEnum(TERRAINS),
});

interface CourseReviewState {
  form: FormHandle<typeof optionsSchema>;
  /** The candidate with the form's options applied. */
  course: CourseCandidate & SourcedCourse;
  /** The distance that scaling stretches the course to. */
  officialKm: number;
  canCoverRace: boolean;
  hasOtherCheckpoints: boolean;
  isTooLong: boolean;
}

export function useCourseReview(
  { race, legs }: RacePacing,
  leg: CourseLeg,
  candidate: CourseCandidate,
): CourseReviewState {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const writeRecords = useRecordWriter();
  const canCoverRace = legs.length > 1 && !hasLegTotals(race);
  const hasOtherCheckpoints =
    leg.checkpoints.length > 0 && leg.checkpoints !== candidate.checkpoints;
  const form = useForm({
    schema: optionsSchema,
    initialValues: {
      lapCount: 1,
      isScaled: false,
      isWholeRace: canCoverRace && isWholeRaceLength(candidate.totalKm, leg, legs),
      keepsCheckpoints: hasOtherCheckpoints,
      terrain: leg.terrain ?? 'road',
    },
    onSubmit: saveCourse,
  });

  const { isScaled, isWholeRace, terrain } = form.values;
  const keepsCheckpoints = form.values.keepsCheckpoints && !isWholeRace;
  const lapCount = lapCountSchema.isValidSync(form.values.lapCount) ? form.values.lapCount : 1;
  const officialKm = isWholeRace ? sumLegDistances(legs) : leg.km;
  const course = useMemo(
    () =>
      applyCourseOptions(
        candidate,
        { ...leg, km: officialKm },
        { lapCount, isScaled, keepsCheckpoints },
      ),
    [candidate, leg, officialKm, lapCount, isScaled, keepsCheckpoints],
  );

  async function saveCourse(): Promise<void> {
    const legCourses = isWholeRace ? splitCourseAcrossLegs(course, legs) : [course];
    const edits = legCourses.map((legCourse): RecordEdit => ({
      action: 'create',
      kind: 'course',
      id: deriveRecordId('course', race.id, legCourse.legIndex),
      fields: { ...legCourse, plannedRaceId: race.id },
    }));
    if (terrain !== form.initialValues.terrain) {
      const disciplines = getRaceLegs(race).map((raceLeg, index) =>
        index === leg.legIndex ? { ...raceLeg, terrain } : raceLeg,
      );
      edits.push({ action: 'update', kind: 'plannedRace', id: race.id, fields: { disciplines } });
    }
    await writeRecords(edits);
    presentToast({ tone: 'success', message: t('courses.review.saved') });
    navigation.goBack();
  }

  return {
    form,
    course,
    officialKm,
    canCoverRace,
    hasOtherCheckpoints,
    isTooLong: !isWithinLimits(legs, course),
  };
}
