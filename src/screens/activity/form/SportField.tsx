import { ACTIVITY_SPORTS } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/forms';

export function SportField(): ReactNode {
  const { t } = useTranslation();
  const options = ACTIVITY_SPORTS.map((value) => ({ value, label: t(`common.sports.${value}`) }));
  return <ChoiceField name="sport" label={t('activities.form.sport')} options={options} />;
}
