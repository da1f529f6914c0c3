import { PROFILE_ID, type PlannedRace, type TrainingBreak } from '@taperline/domain/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useProfile, useRecordWriter, useToday, useZoneSettings } from '@/hooks';
import { isConnectionError, RequestError } from '@/services/http';
import { draftPlans, type PlanDraft } from '@/services/planDrafts';
import { listDraftEdits } from '@/services/planEdits';
import { toPlanInputs, type PlanValues } from './planForm';

export type PlanDrafts = [PlanDraft, ...PlanDraft[]];

interface PlanDrafting {
  /** Why the latest request failed; null when it did not. */
  failureMessage: string | null;
  /** Resolves with null when the plan service fails. */
  requestDrafts: (values: PlanValues, breaks?: TrainingBreak[]) => Promise<PlanDrafts | null>;
  /** Stores the plans, their workouts and the athlete's answers in one transaction. */
  saveDrafts: (drafts: PlanDrafts) => Promise<void>;
}

function getFailureKey(error: RequestError): 'offline' | 'proRequired' | 'failed' {
  if (isConnectionError(error)) return 'offline';
  return error.code === 'pro_required' ? 'proRequired' : 'failed';
}

export function usePlanDrafting(race: PlannedRace): PlanDrafting {
  const { t } = useTranslation();
  const account = useAccount();
  const writeRecords = useRecordWriter();
  const today = useToday();
  const athlete = { ...useZoneSettings(), weightKg: useProfile().weightKg };
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  async function requestDrafts(
    values: PlanValues,
    breaks?: TrainingBreak[],
  ): Promise<PlanDrafts | null> {
    try {
      const drafts = await draftPlans(account, race, {
        ...toPlanInputs(values, race, athlete, today),
        breaks,
      });
      setFailureMessage(null);
      return drafts;
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      setFailureMessage(t(`plan.form.errors.${getFailureKey(error)}`));
      return null;
    }
  }

  function saveDrafts(drafts: PlanDrafts): Promise<void> {
    const createdAt = new Date().toISOString();
    const { experience, weeklyHours } = drafts[0].request.profile;
    return writeRecords([
      { action: 'update', kind: 'profile', id: PROFILE_ID, fields: { experience, weeklyHours } },
      ...drafts.flatMap((draft) => listDraftEdits(draft, createdAt)),
    ]);
  }

  return { failureMessage, requestDrafts, saveDrafts };
}
