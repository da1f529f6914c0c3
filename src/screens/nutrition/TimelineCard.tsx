import { useNavigation } from '@react-navigation/native';
import { clampValue } from '@taperline/domain/math';
import {
  getMainNutrient,
  NUTRIENT_NAMES,
  type FuelPlan,
  type NutrientName,
  type Product,
} from '@taperline/domain/nutrition';
import { formatHoursAndMinutes } from '@taperline/domain/units';
import { range } from 'd3-array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Polygon, Rect } from 'react-native-svg';
import { ChartBand, ChartFrame, useChartScales, type Axis } from '@/components/charts';
import { Card, CardHeader } from '@/components/common';
import { useUnits } from '@/i18n/units';
import { useTheme } from '@/theme';
import { getNutrientColor } from './formatting';

const LANE_HEIGHT = 24;
const MAX_MARK_WIDTH = 9;
const MIN_MARK_WIDTH = 1.5;
const MIN_DOT_RADIUS = 1.5;
/** A mark is as wide as this time, which leaves a gap before the next stop. */
const MARK_DURATION_MIN = 10;
const MAX_HOUR_TICK_COUNT = 3;
/** The time before the start is not to scale: it takes this fraction of the race's length. */
const PRE_START_FRACTION = 0.25;
/** The space before the first mark, as a fraction of the race's length. */
const MARGIN_FRACTION = 0.05;

interface Lane {
  nutrient: NutrientName;
  minutes: number[];
}

/** A caffeine gel or a cola is drawn in the caffeine lane and in that of its food or drink. */
function isInLane(product: Product, nutrient: NutrientName): boolean {
  if (product[nutrient] === 0) return false;
  return nutrient === 'caffeineMg' || getMainNutrient({ ...product, caffeineMg: 0 }) === nutrient;
}

function listLanes({ entries, fields }: FuelPlan): Lane[] {
  const preStartX = -fields.durationMin * PRE_START_FRACTION;
  return NUTRIENT_NAMES.map((nutrient) => {
    const minutes = entries
      .filter(({ product }) => isInLane(product, nutrient))
      .map(({ minute }) => (minute < 0 ? preStartX : minute));
    return { nutrient, minutes: [...new Set(minutes)] };
  }).filter(({ minutes }) => minutes.length > 0);
}

function buildTimeAxis({ entries, fields: { durationMin } }: FuelPlan, startLabel: string): Axis {
  const firstMinute = entries[0]?.minute ?? 0;
  const preStartX = firstMinute < 0 ? -durationMin * PRE_START_FRACTION : 0;
  const stepMin = Math.ceil(durationMin / 60 / (MAX_HOUR_TICK_COUNT + 1)) * 60;
  const tickMinutes = [...range(stepMin, durationMin, stepMin), durationMin];
  return {
    domain: [preStartX - durationMin * MARGIN_FRACTION, durationMin],
    ticks: [
      ...(firstMinute < 0 ? [{ value: preStartX, label: formatHoursAndMinutes(firstMinute) }] : []),
      { value: 0, label: startLabel },
      ...tickMinutes.map((value) => ({ value, label: formatHoursAndMinutes(value) })),
    ],
  };
}

function LaneMarks({ nutrient, minutes, laneIndex }: Lane & { laneIndex: number }): ReactNode {
  const { colors } = useTheme();
  const { scaleX, scaleY } = useChartScales();
  const fill = getNutrientColor(colors, nutrient);
  const width = clampValue(scaleX(MARK_DURATION_MIN) - scaleX(0), MIN_MARK_WIDTH, MAX_MARK_WIDTH);
  const y = scaleY(laneIndex);

  return minutes.map((minute) => {
    const x = scaleX(minute);
    switch (nutrient) {
      case 'carbG':
        return (
          <Rect
            key={minute}
            x={x - width / 2}
            y={y - 8}
            width={width}
            height={16}
            rx={width / 3}
            fill={fill}
          />
        );
      case 'caffeineMg':
        return (
          <Polygon
            key={minute}
            points={`${x},${y - 7} ${x + 7},${y} ${x},${y + 7} ${x - 7},${y}`}
            fill={fill}
          />
        );
      default:
        return (
          <Circle key={minute} cx={x} cy={y} r={Math.max(width / 2, MIN_DOT_RADIUS)} fill={fill} />
        );
    }
  });
}

export function TimelineCard({ plan }: { plan: FuelPlan }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { formatNumber } = useUnits();
  const lanes = listLanes(plan);
  if (lanes.length === 0) return null;

  const swims = plan.fields.legs.filter(({ sport }) => sport === 'swim');
  const laneAxis: Axis = {
    domain: [lanes.length - 0.5, -0.5],
    ticks: lanes.map(({ nutrient }, value) => ({
      value,
      label: t(`nutrition.timeline.lanes.${nutrient}`),
    })),
  };
  const caffeineSummary =
    plan.planned.caffeineMg > 0
      ? t('nutrition.timeline.caffeine', {
          total: formatNumber(plan.planned.caffeineMg),
          cap: plan.caffeineCapMg,
        })
      : t('nutrition.timeline.noCaffeine');
  const height = (lanes.length + 1) * LANE_HEIGHT;

  return (
    <Card
      accessibilityHint={t('nutrition.timeline.hint')}
      onPress={() => navigation.navigate('FuelSchedule', { raceId: plan.fields.plannedRaceId })}
    >
      <CardHeader title={t('nutrition.timeline.title')} detail={caffeineSummary} />
      <ChartFrame
        label={t('nutrition.timeline.label', { count: plan.entries.length })}
        height={height}
        xAxis={buildTimeAxis(plan, t('nutrition.start'))}
        yAxis={laneAxis}
        insets={{ top: 0 }}
      >
        {swims.map(({ startMin, endMin }) => (
          <ChartBand key={startMin} from={startMin} to={endMin} color={colors.sports.swim} />
        ))}
        {lanes.map((lane, laneIndex) => (
          <LaneMarks key={lane.nutrient} laneIndex={laneIndex} {...lane} />
        ))}
      </ChartFrame>
    </Card>
  );
}
