import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common';

export function PosterLink({ raceId }: { raceId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="image-outline"
      title={t('poster.shareResult')}
      onPress={() => navigation.navigate('Poster', { raceId })}
    />
  );
}
