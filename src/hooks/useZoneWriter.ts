import { deriveRecordId, type EnduranceSport, type ZoneMetric } from '@taperline/domain/records';
import { buildZoneRanges, ZONE_COUNT } from '@taperline/domain/zones';
import { range } from 'd3-array';
import { useRecordWriter } from './useRecords';

interface ZoneWriter {
  saveZones: (boundaries: readonly number[]) => Promise<void>;
  /** Returns to the zones that follow the threshold. */
  resetZones: () => Promise<void>;
}

/** All five zones are always written together, so that sync keeps one phone's whole set. */
export function useZoneWriter(sport: EnduranceSport, metric: ZoneMetric): ZoneWriter {
  const writeRecords = useRecordWriter();
  const getZoneId = (index: number): string => deriveRecordId('zone', sport, metric, index);
  return {
    saveZones: (boundaries) =>
      writeRecords(
        buildZoneRanges(boundaries).map((zone) => ({
          action: 'create',
          kind: 'zone',
          id: getZoneId(zone.index),
          fields: { sport, metric, ...zone },
        })),
      ),
    resetZones: () =>
      writeRecords(
        range(1, ZONE_COUNT + 1).map((index) => ({
          action: 'delete',
          kind: 'zone',
          id: getZoneId(index),
        })),
      ),
  };
}
