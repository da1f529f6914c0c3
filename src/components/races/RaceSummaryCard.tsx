import { getLocalMidnight } from '@taperline/domain/dates';
import {
  getRaceLegs,
  sumLegsBySport,
  type RaceEvent,
  type RaceFormat,
} from '@taperline/domain/races';
import type { Position } from '@taperline/domain/records';
import { isThisYear } from 'date-fns/isThisYear';
import type { ReactNode } from 'react';
import { RouteThumbnail } from '@/components/charts';
import { Card, Column, Row, SportIcon, Text } from '@/components/common';
import { formatCalendarDate } from '@/i18n/dates';
import { formatRaceLocation } from '@/i18n/races';
import { useUnits } from '@/i18n/units';
import { defineStyles, RADIUS, SPACE } from '@/theme';

const THUMBNAIL_SIZE = 64;
export const RACE_LIST_SKELETON = [90, 90, 90, 90, 90];

interface RaceSummaryCardProps {
  race: RaceFormat & Pick<RaceEvent, 'name' | 'date' | 'city' | 'country'>;
  outline: readonly Position[] | undefined;
  isSelected?: boolean;
  onPress: () => void;
  /** Shown beside the name. */
  badge?: ReactNode;
  /** Shown beside the date. */
  children: ReactNode;
}

function SportsThumbnail({ race }: { race: RaceFormat }): ReactNode {
  const styles = useStyles();
  const totals = sumLegsBySport(getRaceLegs(race));
  const size = totals.length === 1 ? 30 : 20;
  const icons = totals.map(({ sport }) => <SportIcon key={sport} sport={sport} size={size} />);
  return (
    <Column align="center" justify="center" style={styles.thumbnail}>
      <Row gap="xs">{icons.slice(0, -2)}</Row>
      <Row gap="xs">{icons.slice(-2)}</Row>
    </Column>
  );
}

/** A race in a list: its course or sports, name, location, distance and date. */
export function RaceSummaryCard({
  race,
  outline,
  isSelected,
  onPress,
  badge,
  children,
}: RaceSummaryCardProps): ReactNode {
  const styles = useStyles();
  const units = useUnits();
  const location = formatRaceLocation(race.city, race.country);
  const distance = units.formatQuantity('distance', race.distanceKm);
  const dateStyle = isThisYear(getLocalMidnight(race.date)) ? 'weekdayDate' : 'weekdayDateYear';
  return (
    <Card onPress={onPress} style={[styles.card, isSelected && styles.selected]}>
      {outline ? (
        <RouteThumbnail points={outline} size={THUMBNAIL_SIZE} />
      ) : (
        <SportsThumbnail race={race} />
      )}
      <Column fill>
        <Row wrap gap="xs" justify="space-between">
          <Text variant="strong" numberOfLines={2} style={styles.name}>
            {race.name}
          </Text>
          {badge}
        </Row>
        <Row wrap style={styles.facts}>
          {location ? (
            <Text variant="caption" tone="secondary" numberOfLines={1}>
              {location} ·
            </Text>
          ) : null}
          <Text variant="caption" tone="secondary">
            {distance}
          </Text>
        </Row>
        <Row wrap justify="space-between" style={styles.footer}>
          <Text variant="label">{formatCalendarDate(race.date, dateStyle)}</Text>
          {children}
        </Row>
      </Column>
    </Card>
  );
}

const useStyles = defineStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACE.md,
    borderRadius: RADIUS.input,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: RADIUS.thumbnail,
    backgroundColor: colors.input,
  },
  selected: { borderColor: colors.brandStroke },
  name: { flexShrink: 1 },
  facts: { columnGap: SPACE.xs },
  footer: { minHeight: 22, marginTop: SPACE.xs, rowGap: SPACE.xs, columnGap: SPACE.sm },
}));
