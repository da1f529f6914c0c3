import { useNavigation } from '@react-navigation/native';
import { hasLegTotals, listSports } from '@taperline/domain/races';
import type { PlannedRace } from '@taperline/domain/records';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AsyncContent, Button, ProNotice, ReadOnlyNotice, ScreenBody } from '@/components/common';
import { SwimCountPrompt } from '@/components/races/SwimCountPrompt';
import { useLegWriter } from '@/hooks/useLegWriter';
import { useRacePacing, type RacePacing } from '@/hooks/useRacePrediction';
import { Allowances } from './Allowances';
import { Checkpoints } from './checkpoints/Checkpoints';
import { EffortControls } from './effort/EffortControls';
import { FinishSummary } from './FinishSummary';
import { LegSummary } from './legs/LegSummary';
import { PacingNotices } from './PacingNotices';
import { LegSegments } from './segments/LegSegments';
import { usePacingEditor, type PacingEditor } from './usePacingEditor';

const CourseDetails = memo(function CourseDetails({ editor }: { editor: PacingEditor }): ReactNode {
  return (
    <>
      <LegSegments editor={editor} />
      <Checkpoints editor={editor} />
    </>
  );
});

function PacingContent({ pacing }: { pacing: RacePacing }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const writeLegs = useLegWriter();
  const editor = usePacingEditor(pacing);
  // The effort and the finish update first; the chart and tables follow without delaying a press.
  const deferredEditor = useDeferredValue(editor);
  // Several rows of efforts would push the finish time down, so they follow it.
  const isMultisport = listSports(pacing.legs).length > 1;

  if (editor.isReadOnly && !pacing.savedPlan) {
    return (
      <ProNotice
        title={t('pacing.pro.title')}
        message={t('pacing.pro.message')}
        raceId={pacing.race.id}
      />
    );
  }
  return (
    <>
      {editor.isReadOnly && <ReadOnlyNotice raceId={pacing.race.id} />}
      {hasLegTotals(pacing.race) && !editor.isReadOnly && (
        <SwimCountPrompt
          race={pacing.race}
          message={t('legs.totals.message')}
          onSubmit={(fields) => writeLegs({ race: pacing.race, fields })}
        />
      )}
      {!isMultisport && <EffortControls editor={editor} />}
      <FinishSummary prediction={editor.prediction} />
      {isMultisport && <EffortControls editor={editor} />}
      <Allowances editor={editor} />
      <PacingNotices editor={editor} />
      {pacing.legs.length > 1 && <LegSummary editor={editor} />}
      <CourseDetails editor={deferredEditor} />
      {pacing.legs.length === 1 && !editor.isReadOnly && (
        <Button
          variant="surface"
          label={t('legs.editSingle')}
          onPress={() => navigation.navigate('Legs', { raceId: pacing.race.id })}
        />
      )}
    </>
  );
}

export function PacingTab({ race }: { race: PlannedRace }): ReactNode {
  const source = useRacePacing(race);
  return (
    <ScreenBody>
      <AsyncContent source={source} skeletonHeights={[46, 80, 230, 290]}>
        {(pacing) => <PacingContent pacing={pacing} />}
      </AsyncContent>
    </ScreenBody>
  );
}
