import type { PacingSegment } from '@taperline/domain/pacing';
import type { LegSport } from '@taperline/domain/records';
import { formatClockTime } from '@taperline/domain/units';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TableHeader, TableRow, Text, type TableColumn, type TextProps } from '@/components/common';
import { useUnits } from '@/i18n/units';
import {
  formatGrade,
  formatPaceFigure,
  formatSportPace,
  getGradeSign,
  getPaceTerm,
} from '../formatting';
import { usePaceColors } from './usePaceColors';

interface SegmentTableProps {
  sport: LegSport;
  /** The pace column fits only a table that is as wide as the screen. */
  hasPaceColumn?: boolean;
}

function useSegmentColumns({ sport, hasPaceColumn }: SegmentTableProps): TableColumn[] {
  const { t } = useTranslation();
  return [
    { title: t('pacing.segments.distance'), flex: 1.6 },
    { title: t('pacing.segments.grade') },
    ...(hasPaceColumn ? [{ title: t(`pacing.segments.${getPaceTerm(sport)}`), flex: 1.1 }] : []),
    { title: t('pacing.segments.time'), flex: 1.1 },
    { title: t('pacing.segments.cumulative'), flex: 1.45 },
  ];
}

export function SegmentHeader(props: SegmentTableProps): ReactNode {
  return <TableHeader columns={useSegmentColumns(props)} />;
}

function CellText(props: TextProps): ReactNode {
  return <Text variant="label" isTabular maxFontSizeMultiplier={1.2} {...props} />;
}

interface SegmentRowProps extends SegmentTableProps {
  segment: PacingSegment;
  isSlowest: boolean;
  /** Pads a whole second with `.0`, so that it lines up with rows that have tenths. */
  showsTenths: boolean;
}

export function hasTenths(segments: readonly PacingSegment[]): boolean {
  return segments.some(({ timeSec }) => Math.round(timeSec * 10) % 10 !== 0);
}

export const SegmentRow = memo(function SegmentRow({
  segment,
  isSlowest,
  showsTenths,
  ...table
}: SegmentRowProps): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const colors = usePaceColors();
  const columns = useSegmentColumns(table);
  const { sport, hasPaceColumn } = table;
  const grade = formatGrade(segment.gradePct, units);
  const gradeColor = { [-1]: colors.faster, 0: colors.even, 1: colors.slowerText }[
    getGradeSign(segment.gradePct)
  ];
  const time = formatClockTime(segment.timeSec, 1);
  const cumulative = formatClockTime(segment.elapsedSec);
  const label = t('pacing.segments.row', {
    distance: units.formatQuantity('distance', segment.legKm, 2),
    pace: formatSportPace(sport, segment.paceSecPerKm, units, 1),
    grade,
    time,
    cumulative,
  });
  const alignFigure = (text: string): string =>
    showsTenths ? text.replace(/:\d\d$/, '$&.0') : text;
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
    ...(hasPaceColumn
      ? [alignFigure(formatPaceFigure(sport, segment.paceSecPerKm, units, 1))]
      : []),
    alignFigure(time),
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
