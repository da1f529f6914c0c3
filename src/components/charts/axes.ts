import { extent, ticks, tickStep } from 'd3-array';

export interface AxisTick {
  value: number;
  label: string;
  isEmphasized?: boolean;
}

export interface Axis {
  /** From left to right, or from bottom to top. A descending domain inverts the axis. */
  domain: readonly [number, number];
  /** `ChartFrame` omits those whose labels would overlap. */
  ticks?: readonly AxisTick[];
}

interface ValueAxisOptions {
  includesZero?: boolean;
  /** Draws lower values higher, as pace charts do. */
  isInverted?: boolean;
  /** The smallest range shown, so that a nearly constant series looks flat. */
  minSpan?: number;
  /** Every tick is a multiple of this. By default it is derived from the range. */
  step?: number;
}

/** Returns a vertical axis that covers `values`, with ticks at its bottom, middle and top. */
export function buildValueAxis(
  values: Iterable<number | null | undefined>,
  formatLabel: (value: number) => string,
  { includesZero, isInverted, minSpan = 2, step }: ValueAxisOptions = {},
): Axis {
  const [minValue = 0, maxValue = 0] = extent(values, (value) => value);
  const start = includesZero ? Math.min(minValue, 0) : minValue;
  const end = Math.max(maxValue, start + minSpan);
  const unit = step ?? Math.max(tickStep(start, end, 10), 1);
  const bottom = Math.floor(start / unit) * unit;
  const interval = Math.ceil((end - bottom) / 2 / unit) * unit;
  const top = bottom + 2 * interval;
  return {
    domain: isInverted ? [top, bottom] : [bottom, top],
    ticks: [bottom, bottom + interval, top].map((value) => ({ value, label: formatLabel(value) })),
  };
}

/** Returns a horizontal axis from 0 to `end`, with round ticks and then `endLabel`. */
export function buildSpanAxis(
  end: number,
  formatLabel: (value: number) => string,
  endLabel: string,
): Axis {
  const roundTicks = ticks(0, end, 4)
    .filter((value) => value < end)
    .map((value) => ({ value, label: formatLabel(value) }));
  return { domain: [0, end], ticks: [...roundTicks, { value: end, label: endLabel }] };
}

/** Returns a horizontal axis for `barCount` bars whose `x` is their index. */
export function buildIndexAxis(barCount: number, indexTicks?: readonly AxisTick[]): Axis {
  return { domain: [-0.5, barCount - 0.5], ticks: indexTicks };
}

/** The start and end of a label along its axis, in dp. */
export type LabelRange = readonly [start: number, end: number];

/**
 * Returns the ticks whose labels do not overlap. An emphasized tick has priority, then the last,
 * then the others in order.
 */
export function omitOverlappingTicks(
  { ticks: axisTicks = [] }: Axis,
  getLabelRange: (tick: AxisTick) => LabelRange,
): AxisTick[] {
  const emphasizedTicks = axisTicks.filter((tick) => tick.isEmphasized);
  const ticksByPriority = new Set([...emphasizedTicks, ...axisTicks.slice(-1), ...axisTicks]);
  const keptTicks: AxisTick[] = [];
  for (const tick of ticksByPriority) {
    const [start, end] = getLabelRange(tick);
    const hasOverlap = keptTicks
      .map(getLabelRange)
      .some(([keptStart, keptEnd]) => start < keptEnd && keptStart < end);
    if (!hasOverlap) keptTicks.push(tick);
  }
  return axisTicks.filter((tick) => keptTicks.includes(tick));
}
