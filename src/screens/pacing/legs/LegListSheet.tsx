import { getSwimrunTotals, parseLegList } from '@taperline/domain/races';
import { defineText, MAX_LEG_COUNT, MAX_NOTE_LENGTH } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { FormSheet, TextField, useForm } from '@/components/forms';
import type { LegEntrySheetProps } from '@/components/races/EqualLegsSheet';
import { useUnits } from '@/i18n/units';

/** Reads every leg from a list that is typed, or pasted from the organiser's page. */
export function LegListSheet({ legs, onSubmit, onClose }: LegEntrySheetProps): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();

  function validateList(text: string, context: yup.TestContext): true | yup.ValidationError {
    const result = parseLegList(text, units.system);
    if ('invalidEntry' in result) {
      // A function keeps yup from expanding `${…}` in the athlete's text.
      return context.createError({
        message: () => t('legs.list.invalidEntry', { entry: result.invalidEntry }),
      });
    }
    const isCountValid = result.legs.length > 0 && result.legs.length <= MAX_LEG_COUNT;
    return (
      isCountValid || context.createError({ message: t('legs.list.count', { max: MAX_LEG_COUNT }) })
    );
  }

  const form = useForm({
    schema: yup.object({ text: defineText(MAX_NOTE_LENGTH).test('legs', validateList) }),
    initialValues: { text: '' },
    onSubmit: async ({ text }) => {
      const result = parseLegList(text, units.system, getSwimrunTotals(legs).runTerrain);
      if ('legs' in result) await onSubmit(result.legs).then(onClose);
    },
  });
  return (
    <FormSheet
      title={t('legs.list.title')}
      submitLabel={t('legs.useLegs')}
      form={form}
      onClose={onClose}
    >
      <TextField
        autoFocus
        multiline
        autoCorrect={false}
        name="text"
        label={t('legs.list.label')}
        placeholder={t('legs.list.placeholder')}
        hint={t('legs.list.hint', { unit: units.getSymbol('swimDistance') })}
      />
    </FormSheet>
  );
}
