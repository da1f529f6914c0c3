import type { DailyFitness } from '@taperline/domain/load';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  buildValueAxis,
  ChartDot,
  ChartFrame,
  ChartLabel,
  ChartLine,
  ChartRule,
} from '@/components/charts';
import { formatCalendarDate } from '@/i18n/dates';
import { SPACE, useTheme } from '@/theme';
import { formatMeasure, type FitnessMeasure } from './fitnessMeasures';

const AXIS_STEP = 5;

/** Returns the values that the axis must cover. For form they are centred on 0. */
function getAxisValues(days: readonly DailyFitness[], measure: FitnessMeasure): number[] {
  const values = days.map((day) => day[measure]);
  if (measure !== 'form') return values;
  const limit = Math.max(AXIS_STEP, ...values.map(Math.abs));
  return [-limit, limit];
}

interface FitnessChartProps {
  label: string;
  measure: FitnessMeasure;
  history: readonly DailyFitness[];
  /** Starts on the last day of `history`, and is drawn dashed. */
  projection: readonly DailyFitness[];
}

export function FitnessChart({
  label,
  measure,
  history,
  projection,
}: FitnessChartProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const days = [...history, ...projection.slice(1)];
  const points = days.map((day, index) => ({ x: index, y: day[measure] }));
  const todayIndex = history.length - 1;
  const lastIndex = days.length - 1;
  const yAxis = buildValueAxis(
    getAxisValues(days, measure),
    (value) => formatMeasure(measure, value),
    { step: AXIS_STEP },
  );
  const ticks = days.flatMap(({ date }, index) =>
    index === 0 || index === lastIndex
      ? { value: index, label: formatCalendarDate(date, 'dayMonth') }
      : [],
  );
  const markedPoints = points.filter(({ x }) => x === todayIndex || x === lastIndex);

  return (
    <ChartFrame
      label={label}
      height={128}
      xAxis={{ domain: [0, lastIndex], ticks }}
      yAxis={yAxis}
      insets={{ top: SPACE.gutter, right: SPACE.sm }}
      overlay={
        <ChartLabel isEmphasized text={t('load.trend.today')} x={todayIndex} y={yAxis.domain[1]} />
      }
    >
      <ChartRule x={todayIndex} />
      <ChartLine
        points={points.slice(0, history.length)}
        color={colors.brandStroke}
        hasFill={measure !== 'form'}
      />
      <ChartLine
        isDashed
        points={points.slice(todayIndex)}
        color={colors.brandStroke}
        hasFill={false}
      />
      {markedPoints.map((point) => (
        <ChartDot key={point.x} {...point} color={colors.brandStroke} />
      ))}
    </ChartFrame>
  );
}
