import { predictTerrainTimes, type SourcedCourse } from '@taperline/domain/pacing';
import { TERRAINS } from '@taperline/domain/records';
import { formatClockTime } from '@taperline/domain/units';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedField } from '@/components/forms';
import type { RacePacing } from '@/hooks/useRacePrediction';
import { joinFacts } from '@/i18n/text';

interface TerrainFieldProps {
  name: string;
  pacing: RacePacing;
  course: SourcedCourse;
}

/** Asks whether `course` is a road or a trail, with the finish time of each answer. */
export function TerrainField({ name, pacing, course }: TerrainFieldProps): ReactNode {
  const { t } = useTranslation();
  const finishSec = useMemo(
    () => predictTerrainTimes(pacing, pacing.settings, course),
    [pacing, course],
  );
  return (
    <SegmentedField
      name={name}
      label={t('courses.review.terrain')}
      hint={t('courses.review.terrainHint')}
      options={TERRAINS.map((terrain) => ({
        value: terrain,
        label: joinFacts(t(`races.form.terrains.${terrain}`), formatClockTime(finishSec[terrain])),
      }))}
    />
  );
}
