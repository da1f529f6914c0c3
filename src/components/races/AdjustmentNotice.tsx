import { useNavigation } from '@react-navigation/native';
import type { AdjustmentReason } from '@taperline/domain/plans';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common';

/** Offers to adjust a plan that no longer fits. */
export function AdjustmentNotice({
  raceId,
  reason,
}: {
  raceId: string;
  reason: AdjustmentReason;
}): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const openAdjustment = (): void => navigate('AdjustPlan', { raceId });
  return (
    <Notice
      tone="warning"
      message={t(`plan.changes.${reason}`)}
      action={{ label: t('plan.changes.adjust'), onPress: openAdjustment }}
    />
  );
}
