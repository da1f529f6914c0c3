import {
  createSavedPlan,
  markAsSuggested,
  planRace,
  predictRace,
  type PacingSettings,
  type RacePrediction,
} from '@taperline/domain/pacing';
import { deriveRecordId } from '@taperline/domain/records';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useIsPro, useRecordWriter } from '@/hooks';
import type { RacePacing } from '@/hooks/useRacePrediction';

export interface PacingEditor extends RacePacing {
  prediction: RacePrediction;
  isReadOnly: boolean;
  /** Shows the change at once, and reverts it if the write rejects. */
  saveSettings: (changes: Partial<PacingSettings>) => Promise<void>;
}

/** Predicts the race and saves changes to its plan. A race with no plan gets the suggested one. */
export function usePacingEditor(pacing: RacePacing): PacingEditor {
  const { race, legs, athlete, savedPlan } = pacing;
  const isPro = useIsPro();
  const writeRecords = useRecordWriter();
  const [pendingSettings, setPendingSettings] = useState<PacingSettings | null>(null);
  const settings = pendingSettings ?? pacing.settings;
  const prediction = useMemo(() => predictRace(pacing, settings), [pacing, settings]);

  async function writePlan(
    action: 'create' | 'createDefault' | 'update',
    planSettings: PacingSettings,
  ): Promise<void> {
    const plan = createSavedPlan(
      legs,
      planSettings,
      planRace(legs, planSettings, athlete.weightKg),
    );
    const fields = action === 'createDefault' ? markAsSuggested(plan) : plan;
    const id = deriveRecordId('pacingPlan', race.id);
    await writeRecords([
      { action, kind: 'pacingPlan', id, fields: { ...fields, plannedRaceId: race.id } },
    ]);
  }

  async function saveSettings(changes: Partial<PacingSettings>): Promise<void> {
    const nextSettings = { ...settings, ...changes };
    setPendingSettings(nextSettings);
    try {
      await writePlan(savedPlan ? 'update' : 'create', nextSettings);
    } finally {
      // A later press may have replaced these settings with its own.
      setPendingSettings((current) => (current === nextSettings ? null : current));
    }
  }

  const saveSuggestedPlan = useEffectEvent(() =>
    writePlan('createDefault', settings).catch((error: unknown) =>
      console.warn(`Creating the pacing plan of race ${race.id} failed`, error),
    ),
  );
  const needsPlan = isPro && savedPlan === null;
  useEffect(() => {
    if (needsPlan) void saveSuggestedPlan();
  }, [needsPlan]);

  return { ...pacing, settings, prediction, isReadOnly: !isPro, saveSettings };
}
