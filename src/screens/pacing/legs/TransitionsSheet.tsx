import { getUsualTransitionSec } from '@taperline/domain/pacing';
import { defineList, MAX_LEG_COUNT, transitionSecSchema } from '@taperline/domain/records';
import { formatClockTime } from '@taperline/domain/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { DurationField, FormSheet, useForm } from '@/components/forms';
import { formatLegName } from '@/i18n/races';
import type { PacingEditor } from '../usePacingEditor';

/** A triathlon's two transitions are quicker to type than a default and its exceptions. */
const MIN_COUNT_WITH_DEFAULT = 3;

const transitionsSchema = yup.object({
  defaultSec: transitionSecSchema,
  /** Null where a transition takes `defaultSec`. */
  overrideSec: defineList(transitionSecSchema.nullable(), MAX_LEG_COUNT),
});

export function TransitionsSheet({
  editor,
  onClose,
}: {
  editor: PacingEditor;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { race, legs, settings } = editor;
  const usualSec = getUsualTransitionSec(race.sport, settings.transitionSec);
  const hasDefault = settings.transitionSec.length >= MIN_COUNT_WITH_DEFAULT;
  const form = useForm({
    schema: transitionsSchema,
    initialValues: {
      defaultSec: usualSec,
      overrideSec: settings.transitionSec.map((sec) =>
        hasDefault && sec === usualSec ? null : sec,
      ),
    },
    onSubmit: ({ defaultSec, overrideSec }) =>
      editor
        .saveSettings({ transitionSec: overrideSec.map((sec) => sec ?? defaultSec) })
        .then(onClose),
  });
  return (
    <FormSheet title={t('pacing.transitions.title')} form={form} onClose={onClose}>
      {hasDefault && (
        <DurationField
          name="defaultSec"
          scale="minutes"
          label={t('pacing.transitions.default')}
          hint={t('pacing.transitions.defaultHint')}
        />
      )}
      {form.values.overrideSec.map((_, index) => (
        <DurationField
          key={index}
          name={`overrideSec[${index}]`}
          scale="minutes"
          placeholder={formatClockTime(form.values.defaultSec || 0)}
          label={t('pacing.transitions.between', {
            number: index + 1,
            from: formatLegName(legs, index),
            to: formatLegName(legs, index + 1),
          })}
        />
      ))}
    </FormSheet>
  );
}
