/** One value per sample; null where the sensor gave none. */
export type Series = (number | null)[];

export const SENSOR_CHANNELS = ['hr', 'speed', 'power', 'eleM'] as const;
export type SensorChannel = (typeof SENSOR_CHANNELS)[number];

/** An activity's samples as columns of equal length. A channel with no readings is absent. */
export interface Samples extends Partial<Record<SensorChannel, Series>> {
  /** Whole seconds of timer time, strictly ascending. */
  t: number[];
  /** Cumulative, and never decreasing. */
  distanceM?: number[];
}

type ColumnName = keyof Samples;

/** Each value is the scaled integer difference from the previous value that is not null. */
export type EncodedSamples = Partial<Record<ColumnName, Series>>;

/** Stored samples depend on these values, so they may not change. */
const COLUMN_SCALES: Record<ColumnName, number> = {
  t: 1,
  hr: 1,
  speed: 100,
  power: 1,
  eleM: 10,
  distanceM: 10,
};

const COLUMN_NAMES = Object.keys(COLUMN_SCALES) as ColumnName[];

function encodeColumn(values: Series, scale: number): Series {
  let previous = 0;
  return values.map((value) => {
    if (value === null) return null;
    const delta = Math.round(value * scale) - previous;
    previous += delta;
    return delta;
  });
}

function decodeColumn(deltas: Series, scale: number): Series {
  let total = 0;
  return deltas.map((delta) => {
    if (delta === null) return null;
    total += delta;
    return total / scale;
  });
}

function convertColumns(
  columns: EncodedSamples,
  convertColumn: (column: Series, scale: number) => Series,
): EncodedSamples {
  const entries = COLUMN_NAMES.flatMap((name) => {
    const column = columns[name];
    return column ? [[name, convertColumn(column, COLUMN_SCALES[name])]] : [];
  });
  return Object.fromEntries(entries);
}

export function encodeSamples(samples: Samples): EncodedSamples {
  return convertColumns(samples, encodeColumn);
}

export function decodeSamples(encoded: EncodedSamples): Samples {
  return convertColumns(encoded, decodeColumn) as Samples;
}

/** Returns one object per sample, without the channels that have no reading in it. */
export function listSampleRows(samples: Samples): Partial<Record<ColumnName, number>>[] {
  return samples.t.map((_, index) => {
    const row: Partial<Record<ColumnName, number>> = {};
    for (const name of COLUMN_NAMES) {
      const value = samples[name]?.[index];
      if (value != null) row[name] = value;
    }
    return row;
  });
}

export function isEncodedSamples(value: unknown): value is EncodedSamples {
  const columns = (value ?? {}) as EncodedSamples;
  const sampleCount = columns.t?.length ?? 0;
  const isColumn = (column: unknown): boolean =>
    Array.isArray(column) && column.length === sampleCount;
  return sampleCount > 0 && Object.values(columns).every(isColumn);
}
