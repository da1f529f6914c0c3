import {
  findSlowestIndex,
  predictRace,
  type PacedLeg,
  type PacingSegment,
} from '@taperline/domain/pacing';
import { formatClockTime, type UnitFormatter } from '@taperline/domain/units';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';
import { Row, Screen, ScreenBody, SportIcon, Text, TitleBar } from '@/components/common';
import { RacePacingLoader } from '@/hooks/raceLoaders';
import type { RacePacing } from '@/hooks/useRacePrediction';
import { formatLegName } from '@/i18n/races';
import { useUnits } from '@/i18n/units';
import type { ScreenProps } from '@/navigation/routes';
import { defineStyles, SPACE } from '@/theme';
import { formatSegmentPaces } from './segmentFigures';
import { SegmentHeader, SegmentRow } from './SegmentRow';

/** Enough rows to fill the tallest phone. */
const INITIAL_ROW_COUNT = 28;

interface LegSection {
  key: string;
  leg: PacedLeg;
  data: PacingSegment[];
  slowestIndex: number | null;
  /** The formatted pace of each segment in `data`. */
  paces: string[];
  /** Undefined after the last leg. */
  transitionSec: number | undefined;
}

function listSections(pacing: RacePacing, units: UnitFormatter): LegSection[] {
  const { legs, splits } = predictRace(pacing, pacing.settings);
  return legs.map((leg, legIndex) => {
    const data = splits.filter((segment) => segment.legIndex === legIndex);
    return {
      key: String(legIndex),
      leg,
      data,
      slowestIndex: findSlowestIndex(data),
      paces: formatSegmentPaces(leg.sport, data, units),
      transitionSec: pacing.settings.transitionSec[legIndex],
    };
  });
}

function SectionHeader({ leg, title }: { leg: PacedLeg; title?: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {title ? (
        <Row gap="sm" style={styles.title}>
          <SportIcon sport={leg.sport} />
          <Text variant="section" role="heading">
            {title}
          </Text>
        </Row>
      ) : null}
      <SegmentHeader hasPaceColumn sport={leg.sport} />
    </View>
  );
}

function SectionFooter({
  leg,
  transitionSec,
}: Pick<LegSection, 'leg' | 'transitionSec'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row accessible justify="space-between" style={styles.footer}>
      <Text variant="strong">
        {t(transitionSec === undefined ? 'pacing.segments.finish' : 'pacing.segments.transition')}
      </Text>
      <Text variant="strong" isTabular>
        {formatClockTime(transitionSec ?? leg.endSec)}
      </Text>
    </Row>
  );
}

function SegmentList({ pacing }: { pacing: RacePacing }): ReactNode {
  const units = useUnits();
  const sections = useMemo(() => listSections(pacing, units), [pacing, units]);
  return (
    <SectionList
      stickySectionHeadersEnabled
      tabIndex={0}
      sections={sections}
      initialNumToRender={INITIAL_ROW_COUNT}
      keyExtractor={(segment) => String(segment.km)}
      renderSectionHeader={({ section: { leg } }) => (
        <SectionHeader
          leg={leg}
          title={sections.length > 1 ? formatLegName(pacing.legs, leg.legIndex) : undefined}
        />
      )}
      renderItem={({ item, index, section }) => (
        <SegmentRow
          sport={section.leg.sport}
          segment={item}
          pace={section.paces[index]}
          time={formatClockTime(item.timeSec)}
          isSlowest={index === section.slowestIndex}
        />
      )}
      renderSectionFooter={({ section }) => (
        <SectionFooter leg={section.leg} transitionSec={section.transitionSec} />
      )}
    />
  );
}

export function SegmentsScreen({ navigation, route }: ScreenProps<'Segments'>): ReactNode {
  const { t } = useTranslation();
  const title = t('pacing.segments.title');
  return (
    <RacePacingLoader raceId={route.params.raceId} title={title}>
      {(pacing) => (
        <Screen>
          <TitleBar title={title} subtitle={pacing.race.name} onBack={navigation.goBack} />
          <ScreenBody isScrollable={false}>
            <SegmentList pacing={pacing} />
          </ScreenBody>
        </Screen>
      )}
    </RacePacingLoader>
  );
}

const useStyles = defineStyles((colors) => ({
  header: { backgroundColor: colors.page },
  title: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
  footer: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md, backgroundColor: colors.input },
}));
