import { useNavigation } from '@react-navigation/native';
import { findSlowestIndex, sliceSegmentWindow, type PacedLeg } from '@taperline/domain/pacing';
import { bisectLeft, maxIndex } from 'd3-array';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Divider, Notice, Row, SegmentedControl, Text } from '@/components/common';
import { Select } from '@/components/forms';
import { useUnits } from '@/i18n/units';
import { SPACE } from '@/theme';
import { listLegOptions } from '../formatting';
import type { PacingEditor } from '../usePacingEditor';
import { PaceChart } from './PaceChart';
import { formatSegmentTimes } from './segmentFigures';
import { SegmentHeader, SegmentRow } from './SegmentRow';

const SHOWN_SEGMENT_COUNT = 7;
const MAX_TAB_COUNT = 4;

/** The chart of one leg, and the segments around its slowest one or the one last touched. */
function LegDetail({ editor, leg }: { editor: PacingEditor; leg: PacedLeg }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useUnits();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const { race, prediction, isReadOnly } = editor;
  const { legIndex, sport } = leg;
  const hasCourse = leg.profile.points.length > 0;
  const segments = prediction.splits.filter((segment) => segment.legIndex === legIndex);
  const slowestIndex = findSlowestIndex(segments);
  const slowestSegment = slowestIndex === null ? null : segments[slowestIndex];
  const shownSegments = sliceSegmentWindow(
    segments,
    selectedIndex ?? slowestIndex ?? 0,
    SHOWN_SEGMENT_COUNT,
  );
  const times = formatSegmentTimes(shownSegments, units);
  const defaultWindow = slowestIndex === null ? 'first' : 'slowest';
  const openCourse = (): void => navigation.navigate('Course', { raceId: race.id, legIndex });

  function selectKm(legKm: number): void {
    const endKms = segments.map((segment) => segment.legKm);
    setSelectedIndex(bisectLeft(endKms, legKm));
  }

  return (
    <>
      {hasCourse && (
        <PaceChart
          leg={leg}
          segments={segments}
          shownSegments={shownSegments}
          onSelectKm={selectKm}
        />
      )}
      {!hasCourse && sport !== 'swim' && (
        <Notice
          message={t('courses.flat', {
            distance: units.formatQuantity('distance', leg.distanceKm, 2),
          })}
          action={
            isReadOnly ? undefined : { label: t('pacing.segments.addCourse'), onPress: openCourse }
          }
        />
      )}
      <Card isFlush>
        {shownSegments.length < segments.length && (
          <Text variant="section" weight={700} role="heading" style={styles.title}>
            {t(`pacing.segments.windows.${selectedIndex === null ? defaultWindow : 'selected'}`)}
          </Text>
        )}
        <SegmentHeader sport={sport} />
        {shownSegments.map((segment, index) => (
          <SegmentRow
            key={segment.km}
            sport={sport}
            segment={segment}
            time={times[index]!}
            isSlowest={segment === slowestSegment}
          />
        ))}
        <Divider />
        <Row>
          <Button
            fill
            isCompact
            variant="ghost"
            tone="brand"
            label={t('pacing.segments.all', { count: prediction.splits.length })}
            onPress={() => navigation.navigate('Segments', { raceId: race.id })}
          />
          {hasCourse && !isReadOnly && (
            <Button
              fill
              isCompact
              variant="ghost"
              label={t('pacing.segments.changeCourse')}
              onPress={openCourse}
            />
          )}
        </Row>
      </Card>
    </>
  );
}

export function LegSegments({ editor }: { editor: PacingEditor }): ReactNode {
  const { t } = useTranslation();
  const { legs } = editor.prediction;
  const longestLegIndex = maxIndex(legs, (leg) => leg.distanceKm);
  const [selectedLegIndex, setSelectedLegIndex] = useState(longestLegIndex);
  const leg = legs[selectedLegIndex] ?? legs[longestLegIndex];
  if (!leg) return null;

  const picker = {
    label: t('pacing.legs.select'),
    options: listLegOptions(legs),
    value: leg.legIndex,
    onChange: setSelectedLegIndex,
  };
  return (
    <>
      {legs.length > MAX_TAB_COUNT && <Select isLabelHidden {...picker} />}
      {legs.length > 1 && legs.length <= MAX_TAB_COUNT && <SegmentedControl {...picker} />}
      <LegDetail key={`${leg.legIndex} ${leg.distanceKm}`} editor={editor} leg={leg} />
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
});
