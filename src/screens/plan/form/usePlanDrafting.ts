import type { PlannedRace } from '@taperline/domain/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useProfile, useToday, useZoneSettings } from '@/hooks';
import { isConnectionError, RequestError } from '@/services/http';
import { draftPlans, type PlanDrafts } from '@/services/planDrafts';
import { savePlanDrafts } from '@/services/planWrites';
import { buildPlanInputs, type PlanValues } from './planForm';

interface PlanDrafting {
  /** Why the latest request failed; null when it did not. */
  failureMessage: string | null;
  /** Resolves with null when the plan service fails. */
  requestDrafts: (values: PlanValues) => Promise<PlanDrafts | null>;
  saveDrafts: (drafts: PlanDrafts) => Promise<void>;
}

function getFailureKey(error: RequestError): 'offline' | 'proRequired' | 'failed' {
  if (isConnectionError(error)) return 'offline';
  return error.code === 'pro_required' ? 'proRequired' : 'failed';
}

export function usePlanDrafting(race: PlannedRace): PlanDrafting {
  const { t } = useTranslation();
  const account = useAccount();
  const today = useToday();
  const { weightKg, units } = useProfile();
  const athlete = { ...useZoneSettings(), weightKg, units };
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  async function requestDrafts(values: PlanValues): Promise<PlanDrafts | null> {
    try {
      const drafts = await draftPlans(account, race, buildPlanInputs(values, race, athlete, today));
      setFailureMessage(null);
      return drafts;
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      setFailureMessage(t(`plan.form.errors.${getFailureKey(error)}`));
      return null;
    }
  }

  return {
    failureMessage,
    requestDrafts,
    saveDrafts: (drafts) => savePlanDrafts(account.store, drafts),
  };
}
