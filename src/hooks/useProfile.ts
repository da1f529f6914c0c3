import { applyFieldDefaults, PROFILE_ID, type FieldsOf } from '@taperline/domain/records';
import type { ZoneSettings } from '@taperline/domain/zones';
import { useMemo } from 'react';
import { useRecord, useRecords } from './useRecords';

const DEFAULT_PROFILE = applyFieldDefaults('profile', {});

/** The root gate loads the profile and the zones before it shows any screen. */
export function useProfile(): FieldsOf<'profile'> {
  return useRecord('profile', PROFILE_ID).data ?? DEFAULT_PROFILE;
}

export function useZoneSettings(): ZoneSettings {
  const { thresholdPaceSecPerKm, swimThresholdPaceSecPerKm, ftpW, thresholdHr } = useProfile();
  const customZones = useRecords('zone').data;
  return useMemo(
    () => ({ thresholdPaceSecPerKm, swimThresholdPaceSecPerKm, ftpW, thresholdHr, customZones }),
    [thresholdPaceSecPerKm, swimThresholdPaceSecPerKm, ftpW, thresholdHr, customZones],
  );
}
