export { RecordWriteError, type RecordEdit, type RecordEditOf, type RecordStore } from '@/db';
export { useClockValue, useIsPro, useToday } from './useClock';
export { useProfile, useZoneSettings } from './useProfile';
export {
  createRecordId,
  useRecord,
  useRecordQuery,
  useRecords,
  useRecordWriter,
} from './useRecords';
export { useAccount, useAppServices } from './useServices';
export { useIsOnline, usePullToRefresh } from './useSync';
