import {
  defineCheckpointForm,
  getCutoffTime,
  getFormCutoffMin,
  type PredictedCheckpoint,
} from '@taperline/domain/pacing';
import type { Checkpoint } from '@taperline/domain/records';
import { maxIndex } from 'd3-array';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, useAsyncAction } from '@/components/common';
import {
  DurationField,
  FormSheet,
  QuantityField,
  SelectField,
  SwitchField,
  TextField,
  useForm,
} from '@/components/forms';
import { requestConfirmation } from '@/stores/confirmations';
import { listLegOptions } from '../formatting';
import type { PacingEditor } from '../usePacingEditor';
import { CutoffFields } from './CutoffFields';
import { useCheckpointWriter } from './useCheckpointWriter';

interface CheckpointSheetProps {
  editor: PacingEditor;
  /** Absent for a new checkpoint. */
  checkpoint?: PredictedCheckpoint;
  onClose: () => void;
}

export function CheckpointSheet({ editor, checkpoint, onClose }: CheckpointSheetProps): ReactNode {
  const { t } = useTranslation();
  const { race, legs, prediction } = editor;
  const writeCheckpoints = useCheckpointWriter(editor);
  const [original] = useState(
    checkpoint && legs[checkpoint.legIndex]?.checkpoints[checkpoint.checkpointIndex],
  );

  /** Matches by value, because a sync can change the indexes while the sheet is open. */
  function listOtherCheckpoints(legIndex: number): Checkpoint[] {
    const checkpoints = legs[legIndex]?.checkpoints ?? [];
    const editedIndex = checkpoints.findIndex(
      ({ name, km }) => name === original?.name && km === original.km,
    );
    return checkpoints.filter((_, index) => index !== editedIndex);
  }

  const form = useForm({
    schema: defineCheckpointForm(prediction.legs),
    initialValues: {
      legIndex: checkpoint?.legIndex ?? maxIndex(legs, (leg) => leg.totalKm),
      name: checkpoint?.name ?? '',
      km: checkpoint?.km ?? null,
      aid: checkpoint ? (checkpoint.aid ?? false) : true,
      cutoffType: race.startTime && !checkpoint?.cutoffMin ? 'timeOfDay' : 'raceTime',
      cutoffTime: getCutoffTime(race, checkpoint?.cutoffMin ?? null),
      cutoffMin: checkpoint?.cutoffMin ?? null,
      stopSec: checkpoint?.stopSec || null,
    },
    onSubmit: async (values) => {
      const { legIndex, name, km, aid } = values;
      const cutoffMin = getFormCutoffMin(race, prediction, values);
      const checkpoints = [
        ...listOtherCheckpoints(legIndex),
        { name, km, aid, cutoffMin, stopSec: values.stopSec ?? 0 },
      ];
      await writeCheckpoints(
        legIndex,
        checkpoints.sort((a, b) => a.km - b.km),
      );
      onClose();
    },
  });

  const [removeCheckpoint, isRemoving] = useAsyncAction(async (legIndex: number) => {
    const isConfirmed = await requestConfirmation({
      title: t('pacing.checkpoints.removal.title'),
      message: t('pacing.checkpoints.removal.message'),
      confirmLabel: t('common.actions.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await writeCheckpoints(legIndex, listOtherCheckpoints(legIndex));
    onClose();
  }, t('common.errors.save'));

  return (
    <FormSheet
      title={t(checkpoint ? 'pacing.checkpoints.edit' : 'pacing.checkpoints.add')}
      form={form}
      onClose={onClose}
    >
      <TextField name="name" label={t('pacing.checkpoints.fields.name')} autoCapitalize="words" />
      {legs.length > 1 && !checkpoint && (
        <SelectField
          name="legIndex"
          label={t('pacing.legs.select')}
          options={listLegOptions(legs)}
        />
      )}
      <Row gap="md" align="flex-start">
        <QuantityField
          fill
          name="km"
          quantity="distance"
          label={t('pacing.checkpoints.fields.distance')}
          hint={legs.length > 1 ? t('pacing.checkpoints.fields.distanceHint') : undefined}
        />
        <DurationField
          fill
          name="stopSec"
          scale="minutes"
          label={t('pacing.checkpoints.fields.stop')}
        />
      </Row>
      <CutoffFields race={race} cutoffMin={getFormCutoffMin(race, prediction, form.values)} />
      <SwitchField
        name="aid"
        label={t('pacing.checkpoints.fields.aid')}
        hint={t('pacing.checkpoints.fields.aidHint')}
      />
      {checkpoint && (
        <Button
          variant="ghost"
          tone="error"
          label={t('pacing.checkpoints.remove')}
          isBusy={isRemoving}
          onPress={() => removeCheckpoint(checkpoint.legIndex)}
        />
      )}
    </FormSheet>
  );
}
