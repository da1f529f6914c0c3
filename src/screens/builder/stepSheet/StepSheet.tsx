import {
  STEP_TYPES,
  type EnduranceSport,
  type EnduranceStep,
  type StepType,
  type UnitSystem,
  type WorkoutStep,
} from '@taperline/domain/records';
import { convertToStored } from '@taperline/domain/units';
import { getStep, isEnduranceStep, setStep, type StepPath } from '@taperline/domain/workouts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, type IconName } from '@/components/common';
import { FormSheet, NumberField, TextField, useForm } from '@/components/forms';
import { useUnits } from '@/i18n/units';
import { LengthFields } from './LengthFields';
import { LiveResult } from './LiveResult';
import {
  buildStepSchema,
  convertStepToValues,
  convertValuesToStep,
  DEFAULT_ZONE,
} from './stepValues';
import { TargetFields } from './TargetFields';
import { TileField } from './TileField';

const TYPE_ICONS: Record<StepType, IconName> = {
  warmup: 'trending-up',
  interval: 'flash-outline',
  recovery: 'leaf-outline',
  cooldown: 'trending-down',
};

function buildNewStep(sport: EnduranceSport, system: UnitSystem): EnduranceStep {
  const length =
    sport === 'swim'
      ? { distanceM: convertToStored('swimDistance', 200, system) }
      : { durationSec: 600 };
  return { type: 'interval', ...length, target: { zone: DEFAULT_ZONE } };
}

export interface StepSheetProps {
  steps: WorkoutStep[];
  /** A path past the end of its list adds a step there. */
  path: StepPath;
  onSave: (steps: WorkoutStep[]) => void;
  onClose: () => void;
}

export function StepSheet({
  sport,
  steps,
  path,
  onSave,
  onClose,
}: StepSheetProps & { sport: EnduranceSport }): ReactNode {
  const { t } = useTranslation();
  const { system } = useUnits();
  const savedStep = getStep(steps, path);
  const schema = buildStepSchema(sport);
  const form = useForm({
    schema,
    initialValues: convertStepToValues(
      savedStep && isEnduranceStep(savedStep) ? savedStep : buildNewStep(sport, system),
      sport,
    ),
    onSubmit(values) {
      onSave(setStep(steps, path, convertValuesToStep(values, sport)));
      onClose();
    },
  });
  const editedStep = schema.isValidSync(form.values)
    ? convertValuesToStep(form.values, sport)
    : null;
  const typeTiles = STEP_TYPES.map((value) => ({
    value,
    label: t(`workouts.stepTypes.${value}`),
    symbol: <Icon name={TYPE_ICONS[value]} />,
  }));

  return (
    <FormSheet
      title={t(savedStep ? 'builder.step.editTitle' : 'builder.step.addTitle')}
      submitLabel={t('common.actions.done')}
      form={form}
      onClose={onClose}
    >
      <TileField name="type" label={t('builder.step.type')} tiles={typeTiles} />
      <LiveResult sport={sport} steps={editedStep ? setStep(steps, path, editedStep) : steps} />
      <LengthFields sport={sport} form={form} editedStep={editedStep} />
      <TargetFields sport={sport} form={form} />
      <Row gap="sm" align="flex-start">
        <View style={styles.repeats}>
          <NumberField name="repeats" label={t('builder.step.repeats')} />
        </View>
        <TextField
          fill
          name="note"
          label={t('builder.step.note')}
          placeholder={t('builder.step.notePlaceholder')}
        />
      </Row>
    </FormSheet>
  );
}

const styles = StyleSheet.create({ repeats: { width: 88 } });
