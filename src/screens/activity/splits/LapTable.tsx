import { computeAverageSpeed, type Interval } from '@taperline/domain/analysis';
import type { ActivitySport, Lap } from '@taperline/domain/records';
import {
  convertSpeed,
  convertToDisplay,
  formatClockTime,
  getSpeedQuantity,
  type Quantity,
  type UnitFormatter,
} from '@taperline/domain/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { TableHeader, TableRow, type TableColumn } from '@/components/common';
import { joinFacts } from '@/i18n/text';
import { useUnits } from '@/i18n/units';

type LapRow = Lap & Partial<Pick<Interval, 'isWork'>>;

interface LapColumn extends TableColumn {
  formatCell: (lap: Lap, index: number) => string | undefined;
}

/** Enough rows to fill the tallest phone. */
const INITIAL_ROW_COUNT = 24;
const EMPTY_CELL = '–';

/** Keeps trailing zeros, so that a column lines up. */
function formatFixedValue(
  quantity: Quantity,
  storedValue: number,
  decimals: number,
  units: UnitFormatter,
): string {
  const value = convertToDisplay(quantity, storedValue, units.system);
  return value.toFixed(decimals).replace('.', units.decimalSeparator);
}

function formatLapDistance(
  { distanceM }: Lap,
  sport: ActivitySport,
  units: UnitFormatter,
): string | undefined {
  if (distanceM === 0) return undefined;
  return sport === 'swim'
    ? units.formatValue('swimDistance', distanceM)
    : formatFixedValue('distance', distanceM / 1000, 2, units);
}

function formatLapSpeed(lap: Lap, sport: ActivitySport, units: UnitFormatter): string | undefined {
  const speedMps = computeAverageSpeed(lap);
  if (speedMps === null) return undefined;
  const quantity = getSpeedQuantity(sport);
  const value = convertSpeed(sport, speedMps);
  return quantity === 'speed'
    ? formatFixedValue(quantity, value, 1, units)
    : units.formatValue(quantity, value);
}

/** Returns the columns for which at least one of `laps` has a value. */
function useLapColumns(laps: readonly Lap[], sport: ActivitySport): LapColumn[] {
  const { t } = useTranslation();
  const units = useUnits();
  const formatReading = (value: number | null): string | undefined =>
    value === null ? undefined : units.formatNumber(value);
  const columns: LapColumn[] = [
    { title: t('activities.laps.number'), flex: 0.7, formatCell: (_, index) => String(index + 1) },
    {
      title: units.getSymbol(sport === 'swim' ? 'swimDistance' : 'distance'),
      formatCell: (lap) => formatLapDistance(lap, sport, units),
    },
    {
      title: t('activities.figures.time'),
      flex: 1.4,
      formatCell: (lap) => formatClockTime(lap.durationSec),
    },
    {
      title: units.getSymbol(getSpeedQuantity(sport)),
      flex: 1.2,
      formatCell: (lap) => formatLapSpeed(lap, sport, units),
    },
    { title: units.getSymbol('heartRate'), formatCell: (lap) => formatReading(lap.avgHr) },
    { title: units.getSymbol('power'), formatCell: (lap) => formatReading(lap.avgPowerW) },
  ];
  return columns.filter((column) => laps.some(column.formatCell));
}

export function LapTable({
  laps,
  sport,
}: {
  laps: readonly LapRow[];
  sport: ActivitySport;
}): ReactNode {
  const { t } = useTranslation();
  const columns = useLapColumns(laps, sport);
  return (
    <>
      <TableHeader columns={columns} />
      <FlatList
        tabIndex={0}
        data={laps}
        initialNumToRender={INITIAL_ROW_COUNT}
        renderItem={({ item: lap, index }) => {
          const cells = columns.map((column) => column.formatCell(lap, index) ?? EMPTY_CELL);
          const descriptions = columns.map(
            ({ title }, columnIndex) => `${title} ${cells[columnIndex]}`,
          );
          return (
            <TableRow
              columns={columns}
              cells={cells}
              label={joinFacts(lap.isWork && t('activities.laps.hardEffort'), ...descriptions)}
              variant={lap.isWork ? 'highlighted' : 'plain'}
            />
          );
        }}
      />
    </>
  );
}
