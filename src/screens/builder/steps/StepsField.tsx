import type { RepeatGroup, UnitSystem, WorkoutSport, WorkoutStep } from '@taperline/domain/records';
import { convertToStored } from '@taperline/domain/units';
import { isRepeatGroup, type StepPath } from '@taperline/domain/workouts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Row } from '@/components/common';
import { FieldFrame, useFormField } from '@/components/forms';
import { useUnits } from '@/i18n/units';
import { ExerciseSheet } from '../stepSheet/ExerciseSheet';
import { StepSheet } from '../stepSheet/StepSheet';
import { RepeatGroupCard } from './RepeatGroupCard';
import type { StepEditor } from './stepEditor';
import { StepRow } from './StepRow';

function buildRepeatGroup(sport: WorkoutSport, system: UnitSystem): RepeatGroup {
  const isSwim = sport === 'swim';
  const length = isSwim
    ? { distanceM: convertToStored('swimDistance', 100, system) }
    : { durationSec: 180 };
  return {
    repeats: 6,
    steps: [
      { type: 'interval', ...length, target: { zone: 4 } },
      { type: 'recovery', durationSec: isSwim ? 20 : 120, target: { zone: 1 } },
    ],
  };
}

function AddButtons({ editor }: { editor: StepEditor }): ReactNode {
  const { t } = useTranslation();
  const { system } = useUnits();
  const { sport, steps, setSteps, openSheet } = editor;
  return (
    <Row gap="sm">
      <Button
        fill
        variant="surface"
        icon="add"
        label={t(sport === 'strength' ? 'builder.strength.add' : 'builder.addStep')}
        onPress={() => openSheet({ index: steps.length })}
      />
      {sport !== 'strength' && (
        <Button
          fill
          variant="surface"
          icon="repeat"
          label={t('builder.addRepeat')}
          onPress={() => setSteps([...steps, buildRepeatGroup(sport, system)])}
        />
      )}
    </Row>
  );
}

/** The form's `steps`: their rows, the buttons that add one, and the sheet that edits one. */
export function StepsField({ sport }: { sport: WorkoutSport }): ReactNode {
  const { t } = useTranslation();
  const { value: steps, setValue: setSteps, error } = useFormField<WorkoutStep[]>('steps');
  const [sheetPath, setSheetPath] = useState<StepPath | null>(null);
  const editor: StepEditor = { sport, steps, setSteps, openSheet: setSheetPath };

  function renderSheet(path: StepPath): ReactNode {
    const props = { steps, path, onSave: setSteps, onClose: () => setSheetPath(null) };
    return sport === 'strength' ? (
      <ExerciseSheet {...props} />
    ) : (
      <StepSheet sport={sport} {...props} />
    );
  }

  return (
    <FieldFrame isLabelHidden label={t('builder.fields.steps')} error={error}>
      <Column gap="sm">
        {steps.map((step, index) =>
          isRepeatGroup(step) ? (
            <RepeatGroupCard key={index} editor={editor} group={step} index={index} />
          ) : (
            <StepRow key={index} editor={editor} step={step} path={{ index }} />
          ),
        )}
        <AddButtons editor={editor} />
      </Column>
      {sheetPath && renderSheet(sheetPath)}
    </FieldFrame>
  );
}
