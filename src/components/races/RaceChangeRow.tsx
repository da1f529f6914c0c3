import {
  getCountryName,
  getRaceLegs,
  type CatalogueRace,
  type RaceAspect,
  type RaceEvent,
} from '@taperline/domain/races';
import { formatMinutes, type UnitFormatter } from '@taperline/domain/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Text } from '@/components/common';
import { formatTimeOfDay } from '@/i18n/dates';
import { formatLeg, formatRaceDate, formatRaceLocation } from '@/i18n/races';
import { joinFacts } from '@/i18n/text';
import { useUnits } from '@/i18n/units';

/** Returns an empty string when `race` has no value for `aspect`. */
function formatAspect(
  race: RaceEvent,
  aspect: Exclude<RaceAspect, 'course'>,
  units: UnitFormatter,
): string {
  switch (aspect) {
    case 'name':
      return race.name;
    case 'date':
      return formatRaceDate(race, 'weekdayDateYear');
    case 'start':
      return joinFacts(race.startTime && formatTimeOfDay(race.startTime), race.timeZone);
    case 'format':
      return joinFacts(...getRaceLegs(race).map((leg) => formatLeg(leg, units)));
    case 'cutoff':
      return race.cutoffMin === null ? '' : formatMinutes(race.cutoffMin);
    case 'ascent':
      return race.ascentM === null ? '' : units.formatQuantity('elevation', race.ascentM);
    case 'location':
      return joinFacts(
        formatRaceLocation(race.city, race.country && getCountryName(race.country)),
        race.lat !== null && race.lon !== null && `${race.lat.toFixed(3)}, ${race.lon.toFixed(3)}`,
      );
  }
}

interface RaceChangeRowProps {
  aspect: RaceAspect;
  before: RaceEvent;
  after: CatalogueRace;
}

/** One changed aspect of a race, with its previous and its new value. */
export function RaceChangeRow({ aspect, before, after }: RaceChangeRowProps): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const title = t(`races.changes.aspects.${aspect}`);
  if (aspect === 'course') {
    const hasCourse = after.courses.length > 0;
    return (
      <ListRow
        title={title}
        hint={t(hasCourse ? 'races.changes.courseUpdated' : 'races.changes.courseRemoved')}
      />
    );
  }
  const formatValue = (race: RaceEvent): string =>
    formatAspect(race, aspect, units) || t('races.changes.notSet');
  return (
    <ListRow
      title={title}
      hint={
        <>
          <Text variant="caption" tone="secondary">
            {t('races.changes.before', { value: formatValue(before) })}
          </Text>
          <Text variant="label" tone="brand">
            {t('races.changes.after', { value: formatValue(after) })}
          </Text>
        </>
      }
    />
  );
}
