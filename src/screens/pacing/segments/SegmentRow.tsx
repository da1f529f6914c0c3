import type { PacingSegment } from '@taperline/domain/pacing';
import type { LegSport } from '@taperline/domain/records';
import { formatClockTime } from '@taperline/domain/units';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TableHeader, TableRow, Text, type TableColumn, type TextProps } from '@/components/common';
import { useUnits } from '@/i18n/units';
import { formatGrade, formatSportPace, getGradeSign, getPaceTerm } from '../formatting';
import { usePaceColors } from './usePaceColors';

interface SegmentTableProps {
  sport: LegSport;
  /** The pace column fits only a table that is as wide as the screen. */
  hasPaceColumn?: boolean;
}

function useSegmentColumns({ sport, hasPaceColumn }: SegmentTableProps): TableColumn[] {
  const { t } = useTranslation();
  return [
    { title: t('pacing.segments.distance'), flex: 1.5 },
    { title: t('pacing.segments.grade') },
    ...(hasPaceColumn ? [{ title: t(`pacing.segments.${getPaceTerm(sport)}`), flex: 1.25 }] : []),
    { title: t('pacing.segments.time'), flex: hasPaceColumn ? 1.1 : 1.25 },
    { title: t('pacing.segments.cumulative'), flex: 1.4 },
  ];
}

export function SegmentHeader(props: SegmentTableProps): ReactNode {
  return <TableHeader columns={useSegmentColumns(props)} />;
}

function CellText(props: TextProps): ReactNode {
  return <Text variant="label" isTabular maxFontSizeMultiplier={1.2} {...props} />;
}

interface SegmentRowProps {
  sport: LegSport;
  segment: PacingSegment;
  /** Without it, the row has no pace column. */
  pace?: string;
  time: string;
  isSlowest: boolean;
}

export const SegmentRow = memo(function SegmentRow({
  sport,
  segment,
  pace,
  time,
  isSlowest,
}: SegmentRowProps): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const colors = usePaceColors();
  const columns = useSegmentColumns({ sport, hasPaceColumn: pace !== undefined });
  const grade = formatGrade(segment.gradePct, units);
  const gradeColor = { [-1]: colors.faster, 0: colors.even, 1: colors.slowerText }[
    getGradeSign(segment.gradePct)
  ];
  const cumulative = formatClockTime(segment.elapsedSec);
  const label = t('pacing.segments.row', {
    distance: units.formatQuantity('distance', segment.legKm, 2),
    pace: formatSportPace(sport, segment.paceSecPerKm, units, 1),
    grade,
    time,
    cumulative,
  });
  const cells = [
    <CellText key="distance" weight={400} tone="secondary">
      <CellText weight={700}>{units.formatValue('distance', segment.legKm, 2)}</CellText>
      {` ${units.getSymbol('distance')} `}
      {isSlowest && (
        <CellText variant="micro" weight={600} tone="brand">
          {t('pacing.segments.slowest')}
        </CellText>
      )}
    </CellText>,
    <CellText key="grade" color={gradeColor}>
      {grade}
    </CellText>,
    ...(pace === undefined ? [] : [pace]),
    time,
    cumulative,
  ];
  return (
    <TableRow
      columns={columns}
      cells={cells}
      label={label}
      variant={isSlowest ? 'highlighted' : 'plain'}
    />
  );
});
