import { useNavigation } from '@react-navigation/native';
import { sumPacedLegs, type PacedLeg } from '@taperline/domain/pacing';
import { listSports } from '@taperline/domain/races';
import type { LegSport } from '@taperline/domain/records';
import { formatClockTime } from '@taperline/domain/units';
import { sum } from 'd3-array';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Figure, ExpandButton, ListRow, RowGroup, SportDisc } from '@/components/common';
import { formatLegName } from '@/i18n/races';
import { joinFacts } from '@/i18n/text';
import { useUnits } from '@/i18n/units';
import { TargetFinishSheet } from '../effort/TargetFinishSheet';
import { formatSportPace } from '../formatting';
import type { PacingEditor } from '../usePacingEditor';
import { TransitionsSheet } from './TransitionsSheet';

/** A race with more legs starts as one total for each sport. */
const MAX_LISTED_LEG_COUNT = 6;

interface TotalsRowProps {
  title: string;
  sport: LegSport;
  legs: PacedLeg[];
  note?: string;
  onPress?: () => void;
}

function TotalsRow({ sport, legs, note, ...row }: TotalsRowProps): ReactNode {
  const units = useUnits();
  const { distanceKm, timeSec, paceSecPerKm } = sumPacedLegs(legs);
  return (
    <ListRow
      {...row}
      leading={<SportDisc sport={sport} />}
      hint={joinFacts(
        units.formatQuantity('distance', distanceKm, 2),
        formatSportPace(sport, paceSecPerKm, units),
        note,
      )}
      trailing={<Figure variant="section" value={formatClockTime(timeSec)} />}
    />
  );
}

/** The time of each leg and of the transitions, for a race of several legs. */
export function LegSummary({ editor }: { editor: PacingEditor }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const [openSheet, setOpenSheet] = useState<'transitions' | 'target' | null>(null);
  const {
    race,
    settings,
    prediction: { legs },
  } = editor;
  const sports = listSports(legs);
  const isCollapsible = legs.length > MAX_LISTED_LEG_COUNT;
  const closeSheet = (): void => setOpenSheet(null);
  const guardEdit = (handler: () => void): (() => void) | undefined =>
    editor.isReadOnly ? undefined : handler;

  function renderSport(sport: LegSport): ReactNode {
    const sportLegs = legs.filter((leg) => leg.sport === sport);
    return (
      <TotalsRow
        key={sport}
        title={t(`common.sports.${sport}`)}
        sport={sport}
        legs={sportLegs}
        note={t('pacing.legs.count', { count: sportLegs.length })}
      />
    );
  }

  function renderLeg(leg: PacedLeg): ReactNode {
    const { legIndex, sport } = leg;
    const isAssumedFlat = sport !== 'swim' && !editor.legs[legIndex]?.course;
    return (
      <TotalsRow
        key={legIndex}
        title={formatLegName(legs, legIndex)}
        sport={sport}
        legs={[leg]}
        note={isAssumedFlat ? t('pacing.legs.flat') : undefined}
        onPress={guardEdit(() => navigation.navigate('Course', { raceId: race.id, legIndex }))}
      />
    );
  }

  return (
    <>
      <RowGroup>
        {isCollapsible && !isExpanded ? sports.map(renderSport) : legs.map(renderLeg)}
        {isCollapsible && (
          <ExpandButton
            label={t('pacing.legs.showAll', { count: legs.length })}
            isExpanded={isExpanded}
            onChange={setIsExpanded}
          />
        )}
        <ListRow
          title={t('pacing.transitions.title')}
          value={formatClockTime(sum(settings.transitionSec))}
          onPress={guardEdit(() => setOpenSheet('transitions'))}
        />
        {sports.length > 1 && (
          <ListRow
            title={t('pacing.target.title')}
            value={
              settings.targetFinishSec
                ? formatClockTime(settings.targetFinishSec)
                : t('pacing.target.none')
            }
            onPress={guardEdit(() => setOpenSheet('target'))}
          />
        )}
        {!editor.isReadOnly && (
          <ListRow
            title={t('legs.edit')}
            onPress={() => navigation.navigate('Legs', { raceId: race.id })}
          />
        )}
      </RowGroup>
      {openSheet === 'transitions' && <TransitionsSheet editor={editor} onClose={closeSheet} />}
      {openSheet === 'target' && <TargetFinishSheet editor={editor} onClose={closeSheet} />}
    </>
  );
}
