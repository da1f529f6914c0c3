import { defineCheckpointForm, type PredictedCheckpoint } from '@taperline/domain/pacing';
import { getRaceStart } from '@taperline/domain/races';
import { MAX_DURATION_MIN, type Checkpoint, type PlannedRace } from '@taperline/domain/records';
import { maxIndex } from 'd3-array';
import { addMinutes } from 'date-fns';
import type { ReactNode } from 'react';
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
import { i18n } from '@/i18n';
import { presentToast } from '@/stores/toasts';
import { formatRaceClock } from '@/i18n/races';
import { listLegOptions } from '../formatting';
import type { PacingEditor } from '../usePacingEditor';
import { useCheckpointWriter } from './useCheckpointWriter';

interface CheckpointSheetProps {
  editor: PacingEditor;
  /** Absent for a new checkpoint. */
  checkpoint?: PredictedCheckpoint;
  onClose: () => void;
}

/** Organisers often publish a cutoff as a time of day, so the hint shows that too. */
function describeCutoff(race: PlannedRace, cutoffMin: number | null): string {
  const start = getRaceStart(race);
  if (!start || !cutoffMin || cutoffMin > MAX_DURATION_MIN)
    return i18n.t('pacing.checkpoints.fields.cutoffHint');
  return i18n.t('pacing.checkpoints.fields.cutoffClockHint', {
    time: formatRaceClock(race, addMinutes(start, cutoffMin)),
  });
}

export function CheckpointSheet({ editor, checkpoint, onClose }: CheckpointSheetProps): ReactNode {
  const { t } = useTranslation();
  const { race, legs, prediction } = editor;
  const writeCheckpoints = useCheckpointWriter(editor);
  const listOtherCheckpoints = (legIndex: number): Checkpoint[] =>
    legs[legIndex]?.checkpoints.filter((_, index) => index !== checkpoint?.checkpointIndex) ?? [];

  const form = useForm({
    schema: defineCheckpointForm(prediction.legs),
    initialValues: {
      legIndex: checkpoint?.legIndex ?? maxIndex(legs, (leg) => leg.totalKm),
      name: checkpoint?.name ?? '',
      km: checkpoint?.km ?? null,
      aid: checkpoint ? (checkpoint.aid ?? false) : true,
      cutoffMin: checkpoint?.cutoffMin ?? null,
      stopSec: checkpoint?.stopSec || null,
    },
    onSubmit: async ({ legIndex, stopSec, ...values }) => {
      const checkpoints = [...listOtherCheckpoints(legIndex), { ...values, stopSec: stopSec ?? 0 }];
      await writeCheckpoints(
        legIndex,
        checkpoints.sort((a, b) => a.km - b.km),
      );
      onClose();
    },
  });

  const [removeCheckpoint, isRemoving] = useAsyncAction(async (legIndex: number) => {
    await writeCheckpoints(legIndex, listOtherCheckpoints(legIndex));
    presentToast({ message: t('pacing.checkpoints.removed') });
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
      <DurationField
        name="cutoffMin"
        scale="hours"
        valueUnit="min"
        label={t('pacing.checkpoints.fields.cutoff')}
        hint={describeCutoff(race, form.values.cutoffMin)}
      />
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
