import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, ScreenBody, Text } from '@/components/common';
import { Form, useDiscardGuard } from '@/components/forms';
import type { RaceFuel } from '@/hooks/useFuelPlan';
import type { RaceTabProps } from '@/navigation/routes';
import { SettingsFields } from './SettingsFields';
import { useSettingsForm } from './useSettingsForm';

/** Shown until the race has a nutrition plan. */
export function NutritionSetup({
  race,
  fuel,
  onUnsavedChange,
}: RaceTabProps & { fuel: RaceFuel }): ReactNode {
  const { t } = useTranslation();
  const form = useSettingsForm(race, fuel);
  const { hasUnsavedChanges } = form;
  useDiscardGuard(hasUnsavedChanges);
  useEffect(() => {
    onUnsavedChange(hasUnsavedChanges);
    return () => onUnsavedChange(false);
  }, [hasUnsavedChanges, onUnsavedChange]);

  return (
    <ScreenBody
      footer={
        <Button
          isLarge
          label={t('nutrition.setup.submit')}
          isBusy={form.isSubmitting}
          onPress={form.requestSubmit}
        />
      }
    >
      <Column gap="xs">
        <Text variant="figure" role="heading">
          {t('nutrition.setup.title')}
        </Text>
        <Text tone="secondary">{t('nutrition.setup.message')}</Text>
      </Column>
      <Form form={form}>
        <SettingsFields durations={fuel.timing.durations} />
      </Form>
    </ScreenBody>
  );
}
