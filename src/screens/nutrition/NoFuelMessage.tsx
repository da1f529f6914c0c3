import { useNavigation } from '@react-navigation/native';
import type { FuelPlan } from '@taperline/domain/nutrition';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusMessage, type IconName } from '@/components/common';
import { useIsPro } from '@/hooks';

interface NoFuelMessageProps {
  plan: FuelPlan;
  icon: IconName;
  message: string;
}

/** Replaces an empty list of servings, and links to the products. */
export function NoFuelMessage({ plan, ...status }: NoFuelMessageProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const action = {
    label: t('nutrition.products.choose'),
    onPress: () => navigation.navigate('FuelProducts', { raceId: plan.fields.plannedRaceId }),
  };
  return <StatusMessage {...status} action={isPro ? action : undefined} />;
}
