import { getTargetTimeRange } from '@taperline/domain/pacing';
import { getGoalTimeSec } from '@taperline/domain/races';
import { defineNumber } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { DurationField, FormSheet, useForm } from '@/components/forms';
import type { PacingEditor } from '../usePacingEditor';

export function TargetFinishSheet({
  editor,
  onClose,
}: {
  editor: PacingEditor;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { min, max } = getTargetTimeRange(editor.prediction.legs);
  const form = useForm({
    schema: yup.object({ targetFinishSec: defineNumber(min, max).nullable() }),
    initialValues: {
      targetFinishSec: editor.settings.targetFinishSec ?? getGoalTimeSec(editor.race),
    },
    onSubmit: (values) => editor.saveSettings(values).then(onClose),
  });
  return (
    <FormSheet title={t('pacing.target.title')} form={form} onClose={onClose}>
      <DurationField
        autoFocus
        name="targetFinishSec"
        scale="hours"
        label={t('pacing.effort.types.time')}
        hint={t('pacing.target.hint')}
        onSubmitEditing={form.requestSubmit}
      />
    </FormSheet>
  );
}
