import type { PacedLeg, PacingSegment } from '@taperline/domain/pacing';
import { convertToDisplay, convertToStored } from '@taperline/domain/units';
import { extent } from 'd3-array';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  buildElevationPlot,
  buildSpanAxis,
  ChartBand,
  ChartBars,
  ChartFrame,
  ChartLine,
  Legend,
  type Axis,
  type ChartBar,
  type ChartFrameProps,
} from '@/components/charts';
import { Card, CardHeader, Column } from '@/components/common';
import { useUnits } from '@/i18n/units';
import { formatPaceFigure, formatSportPace, getPaceTerm } from '../formatting';
import { usePaceColors } from './usePaceColors';

const INSETS = { left: 54 };
/** The least that the pace axis shows on each side of the flat pace, as a fraction of it. */
const MIN_PACE_SPAN = 0.03;
const EVEN_PACE_TOLERANCE_SEC = 0.05;

interface PaceChartProps {
  leg: PacedLeg;
  segments: readonly PacingSegment[];
  /** The segments that the table below shows. */
  shownSegments: readonly PacingSegment[];
  onSelectKm: (legKm: number) => void;
}

type PanelProps = Pick<ChartFrameProps, 'onScrub' | 'children'> & { leg: PacedLeg };

function ProfilePanel({ leg: { profile }, onScrub, children }: PanelProps): ReactNode {
  const units = useUnits();
  const colors = usePaceColors();
  const { points, yAxis, label } = useMemo(() => {
    const plot = buildElevationPlot(
      profile.points,
      units,
      (value) => `${units.formatNumber(value)} ${units.getSymbol('elevation')}`,
    );
    const { domain, ticks } = plot.yAxis;
    return {
      points: profile.points.map(({ km, eleM }) => ({
        x: km,
        y: convertToDisplay('elevation', eleM, units.system),
      })),
      yAxis: { domain, ticks: ticks?.filter(({ value }) => domain.includes(value)) },
      label: plot.label,
    };
  }, [profile, units]);
  return (
    <ChartFrame
      label={label}
      height={76}
      insets={INSETS}
      xAxis={{ domain: [0, profile.totalKm] }}
      yAxis={yAxis}
      onScrub={onScrub}
    >
      {children}
      <ChartLine points={points} color={colors.even} />
    </ChartFrame>
  );
}

function PacePanel({
  leg,
  segments,
  onScrub,
  children,
}: PanelProps & Pick<PaceChartProps, 'segments'>): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const colors = usePaceColors();
  const { sport, distanceKm, flatPaceSecPerKm: flatPace } = leg;
  const [fastest = flatPace, slowest = flatPace] = extent(
    segments,
    (segment) => segment.paceSecPerKm,
  );
  const yAxis: Axis = {
    domain: [
      Math.min(fastest, flatPace * (1 - MIN_PACE_SPAN)),
      Math.max(slowest, flatPace * (1 + MIN_PACE_SPAN)),
    ],
    ticks: [fastest, flatPace, slowest].map((pace) => ({
      value: pace,
      label: formatPaceFigure(sport, pace, units),
      isEmphasized: pace === flatPace,
    })),
  };
  const displayDistance = convertToDisplay('distance', distanceKm, units.system);
  const { ticks } = buildSpanAxis(
    displayDistance,
    (value) => units.formatNumber(value, 2),
    units.formatQuantity('distance', distanceKm),
  );
  const xAxis: Axis = {
    domain: [0, distanceKm],
    ticks: ticks?.map((tick) => ({
      ...tick,
      value: convertToStored('distance', tick.value, units.system),
    })),
  };
  const bars = segments.map(({ legKm, lengthKm, paceSecPerKm }): ChartBar => ({
    x: legKm - lengthKm / 2,
    y: paceSecPerKm,
    span: lengthKm,
    color: paceSecPerKm > flatPace + EVEN_PACE_TOLERANCE_SEC ? colors.slower : colors.faster,
  }));
  const label = t('pacing.chart.summary', {
    fastest: formatSportPace(sport, fastest, units),
    slowest: formatSportPace(sport, slowest, units),
  });
  return (
    <ChartFrame
      label={label}
      height={100}
      insets={INSETS}
      xAxis={xAxis}
      yAxis={yAxis}
      onScrub={onScrub}
    >
      {children}
      <ChartBars bars={bars} baseline={flatPace} />
    </ChartFrame>
  );
}

/** A leg's profile above the time that each segment gains or loses against the flat pace. */
export function PaceChart({ leg, segments, shownSegments, onSelectKm }: PaceChartProps): ReactNode {
  const { t } = useTranslation();
  const { system } = useUnits();
  const colors = usePaceColors();
  const first = shownSegments[0];
  const last = shownSegments.at(-1);
  const band = first && last && shownSegments.length < segments.length && (
    <ChartBand from={first.legKm - first.lengthKm} to={last.legKm} />
  );
  const legendItems = [
    { label: t('pacing.chart.slower'), color: colors.slower },
    { label: t('pacing.chart.faster'), color: colors.faster },
  ];
  return (
    <Card>
      <CardHeader
        title={t(`pacing.chart.titles.${getPaceTerm(leg.sport)}.${system}`)}
        detail={<Legend items={legendItems} />}
      />
      <Column gap="sm">
        <ProfilePanel leg={leg} onScrub={onSelectKm}>
          {band}
        </ProfilePanel>
        <PacePanel leg={leg} segments={segments} onScrub={onSelectKm}>
          {band}
        </PacePanel>
      </Column>
    </Card>
  );
}
