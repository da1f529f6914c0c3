import { applyFieldDefaults, PROFILE_ID, UNIT_SYSTEMS } from '@taperline/domain/records';
import { selectEditedValues } from '@taperline/domain/sync';
import { getLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  LargeTitleBar,
  Screen,
  ScreenBody,
  Text,
  TextButton,
  useAsyncAction,
} from '@/components/common';
import { confirmDiscard, Form, SegmentedField, useForm } from '@/components/forms';
import { useRecordWriter } from '@/hooks';
import { UnitsProvider } from '@/i18n/units';
import { ThresholdFields, TrainingFields } from './ProfileFields';
import { profileSchema, type ProfileValues } from './profileForm';

const INITIAL_VALUES = applyFieldDefaults('profile', {
  units: getLocales()[0].measurementSystem === 'us' ? 'imperial' : 'metric',
});

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const writeRecords = useRecordWriter();

  /** Unanswered fields are defaults, so they never replace answers given on another phone. */
  function saveAnswers(answers: Partial<ProfileValues>): Promise<void> {
    return writeRecords([
      { action: 'createDefault', kind: 'profile', id: PROFILE_ID, fields: INITIAL_VALUES },
      { action: 'update', kind: 'profile', id: PROFILE_ID, fields: answers },
    ]);
  }

  const form = useForm({
    schema: profileSchema,
    initialValues: INITIAL_VALUES,
    onSubmit: (_values, editedValues) => saveAnswers(editedValues),
  });

  const [skipQuestions] = useAsyncAction(async () => {
    const { units, ...otherAnswers } = selectEditedValues(form.values, INITIAL_VALUES);
    const hasOtherAnswers = Object.keys(otherAnswers).length > 0;
    if (!hasOtherAnswers || (await confirmDiscard())) await saveAnswers({ units });
  });

  return (
    <Screen>
      <LargeTitleBar title={t('profile.onboarding.title')}>
        <TextButton tone="secondary" label={t('profile.onboarding.skip')} onPress={skipQuestions} />
      </LargeTitleBar>
      <ScreenBody
        footer={
          <Button
            isLarge
            label={t('profile.onboarding.submit')}
            isBusy={form.isSubmitting}
            onPress={form.requestSubmit}
          />
        }
      >
        <Text tone="secondary">{t('profile.onboarding.intro')}</Text>
        <Form form={form}>
          <SegmentedField
            name="units"
            label={t('profile.fields.units')}
            options={UNIT_SYSTEMS.map((value) => ({
              value,
              label: t(`profile.unitOptions.${value}`),
            }))}
          />
          <UnitsProvider system={form.values.units}>
            <TrainingFields />
            <ThresholdFields />
          </UnitsProvider>
        </Form>
      </ScreenBody>
    </Screen>
  );
}
