import type { RaceSummary } from '@taperline/domain/races';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Text } from '@/components/common';
import { SPACE } from '@/theme';

/** The title of a list of catalogue races, with the credit for their route thumbnails. */
export function RaceListHeader({
  title,
  races,
}: {
  title: string;
  races: readonly RaceSummary[];
}): ReactNode {
  const { t } = useTranslation();
  const credit = [...new Set(races.flatMap((race) => race.outlineCredit ?? []))].join(', ');
  return (
    <Row wrap justify="space-between" style={styles.header}>
      <Text variant="eyebrow" tone="muted" role="heading" aria-live="polite">
        {title}
      </Text>
      {credit ? (
        <Text variant="micro" tone="muted" numberOfLines={1}>
          {t('races.finder.routeCredit', { credit })}
        </Text>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { columnGap: SPACE.sm, marginTop: SPACE.xs } });
