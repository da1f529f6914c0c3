import { strengthSetFields } from '@taperline/domain/records';
import { foldText } from '@taperline/domain/text';
import { getStep, isStrengthSet, setStep } from '@taperline/domain/workouts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as yup from 'yup';
import { Row, Text } from '@/components/common';
import { FormSheet, NumberField, QuantityField, TextField, useForm } from '@/components/forms';
import { PresetChips } from './PresetChips';
import type { StepSheetProps } from './StepSheet';

const EXERCISE_SCHEMA = yup.object({
  ...strengthSetFields,
  exercise: strengthSetFields.exercise.trim(),
  loadKg: strengthSetFields.loadKg.nullable(),
});

export function ExerciseSheet({ steps, path, onSave, onClose }: StepSheetProps): ReactNode {
  const { t } = useTranslation();
  const savedStep = getStep(steps, path);
  const form = useForm({
    schema: EXERCISE_SCHEMA,
    initialValues:
      savedStep && isStrengthSet(savedStep)
        ? { ...savedStep, loadKg: savedStep.loadKg || null }
        : { exercise: '', sets: 3, reps: 10, loadKg: null },
    onSubmit(values) {
      onSave(setStep(steps, path, { ...values, loadKg: values.loadKg ?? 0 }));
      onClose();
    },
  });
  const searchText = foldText(form.values.exercise);
  const suggestions = t('builder.strength.exercises', { returnObjects: true })
    .filter((name) => foldText(name).includes(searchText))
    .map((name) => ({ value: name, label: name }));

  return (
    <FormSheet
      title={t(savedStep ? 'builder.strength.editTitle' : 'builder.strength.addTitle')}
      submitLabel={t('common.actions.done')}
      form={form}
      onClose={onClose}
    >
      <TextField
        name="exercise"
        label={t('builder.strength.exercise')}
        placeholder={t('builder.strength.exercisePlaceholder')}
      />
      <PresetChips name="exercise" presets={suggestions} />
      <Row gap="sm" align="flex-start">
        <NumberField fill name="sets" label={t('builder.strength.sets')} />
        <NumberField fill name="reps" label={t('builder.strength.reps')} />
        <View style={styles.load}>
          <QuantityField name="loadKg" quantity="weight" label={t('builder.strength.load')} />
        </View>
      </Row>
      <Text variant="caption" tone="muted">
        {t('builder.strength.loadHint')}
      </Text>
    </FormSheet>
  );
}

const styles = StyleSheet.create({ load: { flex: 1.5 } });
