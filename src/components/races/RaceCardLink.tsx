import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common';

export function RaceCardLink({ raceId }: { raceId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="reader-outline"
      title={t('raceCard.title')}
      hint={t('raceCard.summary')}
      onPress={() => navigation.navigate('RaceCard', { raceId })}
    />
  );
}
