export { type RecordEdit } from '@/db';
export { useClockValue, useIsPro, useToday } from './useClock';
export { useProfile, useZoneSettings } from './useProfile';
export {
  createRecordId,
  useRaceRecord,
  useRecord,
  useRecordQuery,
  useRecords,
  useRecordWriter,
} from './useRecords';
export { useAccount, useAppServices } from './useServices';
export { useIsOnline, usePullToRefresh } from './useSync';
