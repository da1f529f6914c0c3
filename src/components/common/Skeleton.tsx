import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { defineStyles, RADIUS } from '@/theme';
import { Column } from './Stack';

/** Blank cards with the `heights` of the ones being loaded. */
export function Skeleton({ heights }: { heights: readonly number[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="md" accessible role="progressbar" aria-label={t('common.loading')}>
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Column>
  );
}

const useStyles = defineStyles((colors) => ({
  block: { borderRadius: RADIUS.card, backgroundColor: colors.input },
}));
