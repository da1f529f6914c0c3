import { findRacePosition, type CourseCandidate } from '@taperline/domain/pacing';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UnavailableScreen } from '@/components/common';
import { RacePacingLoader } from '@/hooks/raceLoaders';
import type { RacePacing } from '@/hooks/useRacePrediction';
import { formatLegName } from '@/i18n/races';
import { joinFacts } from '@/i18n/text';
import type { ScreenProps } from '@/navigation/routes';
import { CourseDrawing } from './CourseDrawing';
import { CourseOverview } from './CourseOverview';
import { CourseReview } from './CourseReview';
import { useDrawing } from './useDrawing';

/** The steps share one route, because a course under review is too large for route parameters. */
function CourseSteps({ pacing, legIndex }: { pacing: RacePacing; legIndex: number }): ReactNode {
  const { t } = useTranslation();
  const [candidate, setCandidate] = useState<CourseCandidate | null>(null);
  const [isDrawing, setIsDrawing] = useState(false);
  const { race, legs } = pacing;
  const leg = legs[legIndex];
  const drawing = useDrawing(leg?.course);
  if (!leg) return <UnavailableScreen title={t('courses.title')} />;

  const subtitle = joinFacts(legs.length > 1 && formatLegName(legs, legIndex), race.name);
  if (candidate) {
    return (
      <CourseReview
        pacing={pacing}
        leg={leg}
        subtitle={subtitle}
        candidate={candidate}
        onCancel={() => setCandidate(null)}
      />
    );
  }
  if (isDrawing) {
    return (
      <CourseDrawing
        drawing={drawing}
        subtitle={subtitle}
        initialCenter={findRacePosition(pacing) ?? undefined}
        onReview={setCandidate}
        onCancel={() => setIsDrawing(false)}
      />
    );
  }
  return (
    <CourseOverview
      race={race}
      leg={leg}
      subtitle={subtitle}
      onReview={setCandidate}
      onDraw={() => setIsDrawing(true)}
    />
  );
}

export function CourseScreen({ route }: ScreenProps<'Course'>): ReactNode {
  const { t } = useTranslation();
  const { raceId, legIndex } = route.params;
  return (
    <RacePacingLoader raceId={raceId} title={t('courses.title')}>
      {(pacing) => <CourseSteps pacing={pacing} legIndex={legIndex} />}
    </RacePacingLoader>
  );
}
