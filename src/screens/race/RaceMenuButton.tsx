import { useNavigation } from '@react-navigation/native';
import { isRaceOpen } from '@taperline/domain/races';
import type { PlannedRace } from '@taperline/domain/records';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuButton, type MenuItem } from '@/components/common';
import { useRaceStatus } from '@/hooks/useRaces';
import type { Withdrawal } from '@/services/raceWithdrawal';
import { WithdrawalSheet } from './WithdrawalSheet';

function useMenuItems(
  race: PlannedRace,
  onWithdraw: (action: Withdrawal['action']) => void,
): MenuItem[] {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const status = useRaceStatus(race);
  const { id: raceId, catalogueRaceId } = race;
  const items: (MenuItem | false)[] = [
    status !== 'planned' &&
      status !== 'cancelled' && {
        icon: 'stopwatch-outline',
        title: t(isRaceOpen(race) ? 'race.result.add' : 'race.result.edit'),
        onPress: () => navigate('RaceResult', { raceId }),
      },
    {
      icon: 'create-outline',
      title: t('races.form.editTitle'),
      hint: t('race.menu.editHint'),
      onPress: () => navigate('RaceForm', { raceId }),
    },
    isRaceOpen(race) && {
      icon: 'reader-outline',
      title: t('raceCard.title'),
      onPress: () => navigate('RaceCard', { raceId }),
    },
    status !== 'cancelled' &&
      status !== 'dnf' && {
        icon: 'image-outline',
        title: t('poster.create'),
        onPress: () => navigate('Poster', { raceId }),
      },
    catalogueRaceId !== null && {
      icon: 'map-outline',
      title: t('race.menu.details'),
      onPress: () => navigate('RaceDetail', { catalogueRaceId }),
    },
    status !== 'cancelled' && {
      icon: 'close-circle-outline',
      title: t('race.cancel.action'),
      onPress: () => onWithdraw('cancel'),
    },
    {
      icon: 'trash-outline',
      title: t('race.remove.action'),
      isDestructive: true,
      onPress: () => onWithdraw('remove'),
    },
  ];
  return items.filter((item) => item !== false);
}

export function RaceMenuButton({ race }: { race: PlannedRace }): ReactNode {
  const { t } = useTranslation();
  const [withdrawalAction, setWithdrawalAction] = useState<Withdrawal['action'] | null>(null);
  const items = useMenuItems(race, setWithdrawalAction);
  const navigation = useNavigation();
  return (
    <>
      <MenuButton
        icon="ellipsis-horizontal"
        label={t('race.menu.label')}
        title={race.name}
        items={items}
      />
      {withdrawalAction && (
        <WithdrawalSheet
          race={race}
          action={withdrawalAction}
          onClose={() => setWithdrawalAction(null)}
          onRemoved={() => navigation.goBack()}
        />
      )}
    </>
  );
}
