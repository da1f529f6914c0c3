import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuButton, type MenuItem } from '@/components/common';
import { RACE_FINDER_PARAMS } from '@/navigation/tabParams';

export function AddMenuButton(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const items: MenuItem[] = [
    {
      title: t('workouts.add'),
      icon: 'stopwatch-outline',
      onPress: () => navigate('WorkoutBuilder', {}),
    },
    {
      title: t('home.findRace'),
      icon: 'search',
      onPress: () => navigate('Tabs', RACE_FINDER_PARAMS),
    },
    { title: t('home.addCustomRace'), icon: 'flag-outline', onPress: () => navigate('RaceForm') },
  ];
  return <MenuButton icon="add" variant="surface" label={t('common.actions.add')} items={items} />;
}
