import type { PlannedRace } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/forms';
import type { RaceFuel } from '@/hooks/useFuelPlan';
import { SettingsFields } from './SettingsFields';
import { useSettingsForm } from './useSettingsForm';

interface SettingsSheetProps {
  race: PlannedRace;
  fuel: RaceFuel;
  onClose: () => void;
}

export function SettingsSheet({ race, fuel, onClose }: SettingsSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useSettingsForm(race, fuel, onClose);
  return (
    <FormSheet title={t('nutrition.settings.title')} form={form} onClose={onClose}>
      <SettingsFields durations={fuel.timing.durations} />
    </FormSheet>
  );
}
